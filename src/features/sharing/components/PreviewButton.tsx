import { EyeIcon } from 'phosphor-react-native/src/icons/Eye';
import { useTranslation } from 'react-i18next';
import type { Profile } from '@/api';
import { navigateToProfile } from '@/lib/navigation';
import { IconButton } from '@/ui';

export function PreviewButton({ profile }: { profile: Profile }) {
  const { t } = useTranslation();
  return (
    <IconButton
      icon={EyeIcon}
      label={t('sharing.previewButton')}
      onPress={() => navigateToProfile(profile.id, 'preview')}
    />
  );
}
