import type { Profile } from '@/api';

/** A new draft has no display name yet. */
export function getProfileName(profile: Pick<Profile, 'displayName' | 'handle'>): string {
  return profile.displayName || profile.handle;
}

export function removeUrlScheme(url: string): string {
  return url.replace(/^https?:\/\//, '');
}
