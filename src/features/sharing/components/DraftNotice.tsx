import { EyeSlashIcon } from 'phosphor-react-native/src/icons/EyeSlash';
import { useTranslation } from 'react-i18next';
import type { Profile } from '@/api';
import { usePublishing } from '@/components/usePublishing';
import { useIsOnline } from '@/lib/useIsOnline';
import { Notice } from '@/ui';

export function DraftNotice({ profile }: { profile: Profile }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { setIsPublished, pendingStatus } = usePublishing(profile);
  return (
    <Notice
      icon={EyeSlashIcon}
      message={t('sharing.previewDraft')}
      action={{
        label: t('sharing.publish'),
        onPress: () => setIsPublished(true),
        isDisabled: !isOnline || !!pendingStatus,
      }}
    />
  );
}
