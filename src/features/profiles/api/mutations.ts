import { useMutation } from '@tanstack/react-query';
import { createProfile, deleteProfile, ignoreNotFound, type ProfileCreation } from '@/api';
import { updateCachedProfiles } from '@/api/profileCache';
import { queryClient } from '@/api/queryClient';
import { storeBioDraft } from '@/store/bioDrafts';

export function useCreateProfile() {
  return useMutation({
    mutationFn: async (body: ProfileCreation) => (await createProfile({ body })).data,
    onSuccess: (profile) =>
      updateCachedProfiles((profiles) => [
        ...profiles.filter(({ id }) => id !== profile.id),
        profile,
      ]),
  });
}

async function removeProfileFromDevice(profileId: string): Promise<void> {
  storeBioDraft(profileId, undefined);
  await updateCachedProfiles((profiles) => profiles.filter(({ id }) => id !== profileId));
  // A partial key: it matches every operation whose path has this profile's id.
  queryClient.removeQueries({ queryKey: [{ path: { id: profileId } }] });
}

/** `onDeleted` runs while the profile is still cached. */
export function useDeleteProfile(profileId: string, onDeleted: () => void) {
  return useMutation({
    mutationFn: () => deleteProfile({ path: { id: profileId } }).catch(ignoreNotFound),
    onSuccess: () => {
      onDeleted();
      return removeProfileFromDevice(profileId);
    },
  });
}
