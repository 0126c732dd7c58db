import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { TagIcon } from 'phosphor-react-native/src/icons/Tag';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { limits, type Currency, type Item } from '@/api';
import { AddEntryButton } from '@/components/AddEntryButton';
import { DataScreen } from '@/components/DataScreen';
import { QueryGate } from '@/components/QueryGate';
import { i18n } from '@/i18n';
import { navigateToProfile, useProfileId } from '@/lib/navigation';
import { useIsOnline } from '@/lib/useIsOnline';
import { SkeletonRows, StateView } from '@/ui';
import { SortableList } from '@/ui/SortableList';
import type { SortableRowContent } from '@/ui/SortableRow';
import { findCurrency, useCurrenciesQuery } from '../api/currencies';
import { itemList } from '../api/itemList';
import { ItemThumbnail } from '../components/ItemThumbnail';
import { formatPrice } from '../price/formatPrice';

interface ItemListProps {
  profileId: string;
  items: Item[];
  currencies: Currency[];
  cachedAt: number;
}

function buildRowContent(item: Item, currencies: Currency[]): SortableRowContent {
  const currency = findCurrency(currencies, item.currency);
  const kindLabel = i18n.t(`items.kinds.${item.kind}`);
  return {
    title: item.name,
    subtitle:
      currency && item.priceMinor !== null ? formatPrice(item.priceMinor, currency) : kindLabel,
    leading: <ItemThumbnail item={item} />,
    badge: item.visible ? undefined : { label: i18n.t('items.hiddenBadge') },
    onPress: () => navigateToProfile(item.profileId, `items/${item.id}`),
  };
}

function ItemList({ profileId, items, currencies, cachedAt }: ItemListProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const getRowContent = useCallback(
    (item: Item) => buildRowContent(item, currencies),
    [currencies],
  );
  const screenProps = { title: t('items.title'), cachedAt };
  const addAction = {
    label: t('items.add'),
    onPress: () => navigateToProfile(profileId, 'items/new'),
  };
  if (items.length === 0) {
    return (
      <DataScreen {...screenProps}>
        <StateView
          icon={TagIcon}
          title={t('items.emptyTitle')}
          message={t('items.emptyMessage')}
          action={{ ...addAction, icon: PlusIcon, isDisabled: !isOnline }}
        />
      </DataScreen>
    );
  }
  return (
    <DataScreen
      {...screenProps}
      footer={
        <AddEntryButton {...addAction} entryCount={items.length} limit={limits.itemsPerProfile} />
      }
    >
      <SortableList
        entries={items}
        getRowContent={getRowContent}
        onReorder={(orderedIds) => itemList.reorderOptimistically(profileId, orderedIds)}
      />
    </DataScreen>
  );
}

export function ItemListScreen() {
  const { t } = useTranslation();
  const profileId = useProfileId();
  const { query, entries: items } = itemList.useEntries(profileId);
  const currenciesQuery = useCurrenciesQuery();
  const gateProps = { title: t('items.title'), skeleton: <SkeletonRows rowCount={5} /> };
  return (
    <QueryGate query={query} {...gateProps}>
      {() => (
        <QueryGate query={currenciesQuery} {...gateProps}>
          {(currencies) => (
            <ItemList {...{ profileId, items, currencies }} cachedAt={query.dataUpdatedAt} />
          )}
        </QueryGate>
      )}
    </QueryGate>
  );
}
