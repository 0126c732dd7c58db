// The profile list is the only cached copy of a profile; every screen selects from it.
import { useMutation, useQuery } from '@tanstack/react-query';
import { useProfileId } from '@/lib/navigation';
import { updateProfile, type Profile, type ProfileUpdate } from './generated';
import { listProfilesOptions } from './generated/@tanstack/react-query.gen';
import { updateCachedQuery } from './queryClient';

/** The profile of the current route; `data` is null when the account has no such profile. */
export function useProfileQuery() {
  const profileId = useProfileId();
  return useQuery({
    ...listProfilesOptions(),
    select: (profiles) => profiles.find(({ id }) => id === profileId) ?? null,
  });
}

export function updateCachedProfiles(update: (profiles: Profile[]) => Profile[]): Promise<void> {
  return updateCachedQuery(listProfilesOptions().queryKey, update);
}

/** Applies the fields that a write changed. A response that arrives late never reverts the bio. */
export function patchCachedProfile(profileId: string, fields: Partial<Profile>): Promise<void> {
  return updateCachedProfiles((profiles) =>
    profiles.map((profile) => {
      if (profile.id !== profileId) return profile;
      const patched = { ...profile, ...fields };
      const { bio, bioVersion } = profile.bioVersion > patched.bioVersion ? profile : patched;
      return { ...patched, bio, bioVersion };
    }),
  );
}

export function useUpdateProfile(profileId: string) {
  return useMutation({
    // Mutations of one scope run in order, so their responses cannot overtake each other.
    scope: { id: `profile:${profileId}` },
    mutationFn: (body: ProfileUpdate) => updateProfile({ path: { id: profileId }, body }),
    onSuccess: ({ data }) => patchCachedProfile(profileId, data),
  });
}
