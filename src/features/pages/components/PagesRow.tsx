import { FileTextIcon } from 'phosphor-react-native/src/icons/FileText';
import { useTranslation } from 'react-i18next';
import type { Profile } from '@/api';
import { navigateToProfile } from '@/lib/navigation';
import { ListRow } from '@/ui';
import { pageList } from '../api/pageList';

export function PagesRow({ profile }: { profile: Profile }) {
  const { t } = useTranslation();
  const { query, entries: pages } = pageList.useEntries(profile.id);
  const titles = pages.map(({ title }) => title).join(', ');
  return (
    <ListRow
      icon={FileTextIcon}
      title={t('pages.heading')}
      subtitle={titles || t(query.data ? 'pages.rowEmpty' : 'pages.rowUnknown')}
      onPress={() => navigateToProfile(profile.id, 'pages')}
    />
  );
}
