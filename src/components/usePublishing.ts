import { useTranslation } from 'react-i18next';
import { describeError, type Profile } from '@/api';
import { useUpdateProfile } from '@/api/profileCache';
import { navigateToProfile } from '@/lib/navigation';
import { playLightHaptic, showToast } from '@/ui';

export function usePublishing(profile: Profile) {
  const { t } = useTranslation();
  const update = useUpdateProfile(profile.id);

  /** Publishing a profile without a display name leads to that field instead. */
  async function setIsPublished(isPublished: boolean): Promise<void> {
    if (isPublished && !profile.displayName) {
      return navigateToProfile(profile.id, 'identity?intent=publish');
    }
    try {
      await update.mutateAsync({ status: isPublished ? 'live' : 'draft' });
      playLightHaptic();
      showToast(
        t(
          isPublished ? 'profiles.dashboard.publishedToast' : 'profiles.dashboard.unpublishedToast',
        ),
      );
    } catch (error) {
      showToast(describeError(error), 'error');
    }
  }

  return { setIsPublished, pendingStatus: update.isPending ? update.variables.status : undefined };
}
