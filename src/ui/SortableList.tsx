import { use } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import Sortable from 'react-native-sortables';
import { useIsOnline } from '@/lib/useIsOnline';
import { MOTION_DURATION_MS } from '@/theme';
import { Card } from './Card';
import { playLightHaptic } from './haptics';
import { ScreenScrollContext } from './Screen';
import { SortableRow, type SortableRowContent } from './SortableRow';

interface SortableListProps<Entry> {
  entries: Entry[];
  getRowContent: (entry: Entry) => SortableRowContent;
  /** Receives the ids of all `entries`. The list shows `entries`, so the caller updates them. */
  onReorder: (orderedIds: string[]) => unknown;
}

const getEntryId = (entry: { id: string }) => entry.id;

/** A card of rows with drag handles, inside a scrolling `Screen`. Offline, the order is fixed. */
export function SortableList<Entry extends { id: string }>(props: SortableListProps<Entry>) {
  const { entries, getRowContent, onReorder } = props;
  const { t } = useTranslation();
  const scrollRef = use(ScreenScrollContext);
  const isDraggable = useIsOnline() && entries.length > 1;

  function moveEntry(id: string, targetIndex: number) {
    const orderedIds = entries.map(getEntryId).filter((otherId) => otherId !== id);
    orderedIds.splice(targetIndex, 0, id);
    playLightHaptic();
    AccessibilityInfo.announceForAccessibility(
      t('lists.moved', { position: targetIndex + 1, total: entries.length }),
    );
    onReorder(orderedIds);
  }

  function listMoveActions(index: number) {
    if (!isDraggable) return [];
    return [
      ...(index > 0 ? [{ name: 'moveUp', label: t('lists.moveUp') }] : []),
      ...(index < entries.length - 1 ? [{ name: 'moveDown', label: t('lists.moveDown') }] : []),
    ];
  }

  return (
    <Card isFlush>
      <Sortable.Grid
        data={entries}
        keyExtractor={getEntryId}
        renderItem={({ item, index }) => (
          <SortableRow
            {...getRowContent(item)}
            hasDivider={index > 0}
            isDraggable={isDraggable}
            accessibilityActions={listMoveActions(index)}
            onAccessibilityAction={({ nativeEvent: { actionName } }) =>
              moveEntry(item.id, actionName === 'moveUp' ? index - 1 : index + 1)
            }
          />
        )}
        onDragStart={playLightHaptic}
        onDragEnd={({ key, fromIndex, toIndex }) => {
          if (toIndex !== fromIndex) moveEntry(key, toIndex);
        }}
        sortEnabled={isDraggable}
        scrollableRef={scrollRef}
        customHandle
        dragActivationDelay={0}
        dragActivationFailOffset={20}
        overDrag="none"
        enableActiveItemSnap={false}
        // The row can reach the first and last index although it cannot leave the card.
        reorderTriggerOrigin="touch"
        activeItemScale={1}
        activeItemShadowOpacity={0}
        inactiveItemOpacity={1}
        activationAnimationDuration={MOTION_DURATION_MS}
        dropAnimationDuration={MOTION_DURATION_MS}
        itemEntering={null}
        itemExiting={null}
      />
    </Card>
  );
}
