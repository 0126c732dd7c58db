import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { TagIcon } from 'phosphor-react-native/src/icons/Tag';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { limits, type Currency, type Item } from '@/api';
import { AddEntryButton } from '@/components/AddEntryButton';
import { DataScreen } from '@/components/DataScreen';
import { i18n } from '@/i18n';
import { navigateToProfile, useProfileId } from '@/lib/navigation';
import { useIsOnline } from '@/lib/useIsOnline';
import { radii } from '@/theme';
import { StateView } from '@/ui';
import { SortableList } from '@/ui/SortableList';
import type { SortableRowContent } from '@/ui/SortableRow';
import { SortableSkeleton } from '@/ui/SortableSkeleton';
import { findCurrency } from '../api/currencies';
import { itemList } from '../api/itemList';
import { ItemsGate } from '../components/ItemsGate';
import { ItemThumbnail, THUMBNAIL_SIZE } from '../components/ItemThumbnail';
import { formatPrice } from '../price/formatPrice';

interface ItemListProps {
  items: Item[];
  currencies: Currency[];
  cachedAt: number;
}

function describeItem({ kind, priceMinor, currency: currencyCode }: Item, currencies: Currency[]) {
  const currency = findCurrency(currencies, currencyCode);
  const kindLabel = i18n.t(`items.kinds.${kind}`);
  if (!currency || priceMinor === null) return kindLabel;
  return `${kindLabel} · ${formatPrice(priceMinor, currency)}`;
}

function buildRowContent(item: Item, currencies: Currency[]): SortableRowContent {
  return {
    title: item.name,
    subtitle: describeItem(item, currencies),
    subtitleLineCount: 3,
    leading: <ItemThumbnail item={item} />,
    badge: item.visible ? undefined : { label: i18n.t('items.hiddenBadge') },
    onPress: () => navigateToProfile(item.profileId, `items/${item.id}`),
  };
}

function ItemList({ items, currencies, cachedAt }: ItemListProps) {
  const { t } = useTranslation();
  const profileId = useProfileId();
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
        <AddEntryButton
          {...addAction}
          listName="items"
          entryCount={items.length}
          limit={limits.itemsPerProfile}
        />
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

const skeleton = (
  <SortableSkeleton rowCount={5} leadingSize={THUMBNAIL_SIZE} leadingRadius={radii.small} />
);

export function ItemListScreen() {
  const { t } = useTranslation();
  return (
    <ItemsGate title={t('items.title')} skeleton={skeleton}>
      {(data) => <ItemList {...data} />}
    </ItemsGate>
  );
}
