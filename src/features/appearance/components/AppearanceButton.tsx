import { PaletteIcon } from 'phosphor-react-native/src/icons/Palette';
import { useTranslation } from 'react-i18next';
import { navigateToProfile, useProfileId } from '@/lib/navigation';
import { IconButton } from '@/ui';

export function AppearanceButton() {
  const { t } = useTranslation();
  const profileId = useProfileId();
  return (
    <IconButton
      icon={PaletteIcon}
      label={t('appearance.title')}
      onPress={() => navigateToProfile(profileId, 'appearance')}
    />
  );
}
