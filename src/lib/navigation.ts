import { router, useLocalSearchParams } from 'expo-router';

export function useProfileId(): string {
  return useLocalSearchParams<{ profileId: string }>().profileId;
}

/** A screen opened by a deep link has no previous screen, and returns to the profile list. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** Opens a screen of a profile, such as `bio` or `links/new`; by default its dashboard. */
export function navigateToProfile(profileId: string, subpath?: string): void {
  // Unlike `push`, `navigate` does not open the screen twice on a double tap.
  router.navigate(subpath ? `/profiles/${profileId}/${subpath}` : `/profiles/${profileId}`);
}
