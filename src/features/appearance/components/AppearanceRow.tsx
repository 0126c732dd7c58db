import { useQuery } from '@tanstack/react-query';
import { PaletteIcon } from 'phosphor-react-native/src/icons/Palette';
import { useTranslation } from 'react-i18next';
import { getAppearanceOptionsOptions, type Profile } from '@/api';
import { navigateToProfile } from '@/lib/navigation';
import { ListRow } from '@/ui';
import { describeAppearance } from '../describeAppearance';

export function AppearanceRow({ profile }: { profile: Profile }) {
  const { t } = useTranslation();
  const { data: options } = useQuery(getAppearanceOptionsOptions());
  return (
    <ListRow
      icon={PaletteIcon}
      title={t('appearance.title')}
      subtitle={describeAppearance(profile, options)}
      onPress={() => navigateToProfile(profile.id, 'appearance')}
    />
  );
}
