import { useMutation } from '@tanstack/react-query';
import { createProfile, type ProfileCreation } from '@/api';
import { updateCachedProfiles } from '@/api/profileCache';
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

export async function removeProfileFromDevice(profileId: string): Promise<void> {
  storeBioDraft(profileId, undefined);
  await updateCachedProfiles((profiles) => profiles.filter(({ id }) => id !== profileId));
}
