import { useMutation } from '@tanstack/react-query';
import {
  getLeaderboardPrefsOptions,
  getLocationOptions,
  updateLeaderboardPrefs,
  updateLocation,
  type LeaderboardPrefsUpdate,
  type LocationUpdate,
} from '@/api';
import { updateCachedQuery } from '@/api/queryClient';

// Mutations of one scope run in order, so their responses cannot overtake each other.

export function useUpdateLocation(profileId: string) {
  const path = { id: profileId };
  return useMutation({
    scope: { id: `location:${profileId}` },
    mutationFn: (body: LocationUpdate) => updateLocation({ path, body }),
    onSuccess: ({ data }) => updateCachedQuery(getLocationOptions({ path }).queryKey, () => data),
  });
}

export function useUpdateLeaderboardPrefs() {
  return useMutation({
    scope: { id: 'leaderboardPrefs' },
    mutationFn: (body: LeaderboardPrefsUpdate) => updateLeaderboardPrefs({ body }),
    onSuccess: ({ data }) => updateCachedQuery(getLeaderboardPrefsOptions().queryKey, () => data),
  });
}
