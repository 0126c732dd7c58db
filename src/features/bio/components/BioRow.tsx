import { LinkIcon } from 'phosphor-react-native/src/icons/Link';
import { useTranslation } from 'react-i18next';
import type { Profile } from '@/api';
import { navigateToProfile } from '@/lib/navigation';
import { normalizeText } from '@/lib/text';
import { useHasBioDraft } from '@/store/bioDrafts';
import { ListRow } from '@/ui';

export function BioRow({ profile }: { profile: Profile }) {
  const { t } = useTranslation();
  const hasBioDraft = useHasBioDraft(profile);
  const savedSummary = normalizeText(profile.bio, { multiline: false }) || t('bio.rowEmpty');
  return (
    <ListRow
      icon={LinkIcon}
      title={t('bio.screenTitle')}
      subtitle={hasBioDraft ? t('bio.rowDraft') : savedSummary}
      subtitleColor={hasBioDraft ? 'warning' : undefined}
      onPress={() => navigateToProfile(profile.id, 'bio')}
    />
  );
}
