import { usePrefetchQuery } from '@tanstack/react-query';
import { TagIcon } from 'phosphor-react-native/src/icons/Tag';
import { useTranslation } from 'react-i18next';
import { listCurrenciesOptions, type Profile } from '@/api';
import { navigateToProfile } from '@/lib/navigation';
import { ListRow } from '@/ui';
import { itemList } from '../api/itemList';

export function ItemsRow({ profile }: { profile: Profile }) {
  const { t } = useTranslation();
  const { query, entries: items } = itemList.useEntries(profile.id);
  // Cached together with the items, so that their prices also show offline.
  usePrefetchQuery(listCurrenciesOptions());

  function describeItems() {
    if (!query.data) return t('items.rowUnknown');
    if (items.length === 0) return t('items.emptyTitle');
    const total = t('items.count', { count: items.length });
    const hiddenCount = items.filter(({ visible }) => !visible).length;
    return hiddenCount > 0 ? t('items.countWithHidden', { total, hiddenCount }) : total;
  }

  return (
    <ListRow
      icon={TagIcon}
      title={t('items.title')}
      subtitle={describeItems()}
      onPress={() => navigateToProfile(profile.id, 'items')}
    />
  );
}
