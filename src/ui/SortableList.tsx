import { use, useCallback, useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';
import Sortable, { type SortableGridRenderItem } from 'react-native-sortables';
import { i18n } from '@/i18n';
import { useIsOnline } from '@/lib/useIsOnline';
import { MOTION_DURATION_MS } from '@/theme';
import { Card } from './Card';
import { playLightHaptic } from './haptics';
import { ScreenScrollContext } from './Screen';
import { SortableRow, type SortableRowContent } from './SortableRow';

interface SortableListProps<Entry> {
  entries: Entry[];
  /** With a stable function, a change re-renders only the rows whose entry or index changed. */
  getRowContent: (entry: Entry) => SortableRowContent;
  /** Receives the ids of all `entries`. The list shows `entries`, so the caller updates them. */
  onReorder: (orderedIds: string[]) => unknown;
}

const getEntryId = (entry: { id: string }) => entry.id;

function listMoveActions(index: number, lastIndex: number) {
  return [
    ...(index > 0 ? [{ name: 'moveUp', label: i18n.t('lists.moveUp') }] : []),
    ...(index < lastIndex ? [{ name: 'moveDown', label: i18n.t('lists.moveDown') }] : []),
  ];
}

/** A card of rows with drag handles, inside a scrolling `Screen`. Offline, the order is fixed. */
export function SortableList<Entry extends { id: string }>(props: SortableListProps<Entry>) {
  const { entries, getRowContent, onReorder } = props;
  const scrollRef = use(ScreenScrollContext);
  const isDraggable = useIsOnline() && entries.length > 1;

  function moveEntry(id: string, targetIndex: number) {
    const orderedIds = entries.map(getEntryId).filter((otherId) => otherId !== id);
    orderedIds.splice(targetIndex, 0, id);
    playLightHaptic();
    AccessibilityInfo.announceForAccessibility(
      i18n.t('lists.moved', { position: targetIndex + 1, total: entries.length }),
    );
    onReorder(orderedIds);
  }

  // The grid re-renders every row when `renderRow` changes, so it must not depend on `entries`.
  const moveEntryRef = useRef(moveEntry);
  useEffect(() => {
    moveEntryRef.current = moveEntry;
  });
  const lastIndex = entries.length - 1;
  const renderRow = useCallback<SortableGridRenderItem<Entry>>(
    ({ item, index }) => (
      <SortableRow
        {...getRowContent(item)}
        hasDivider={index > 0}
        isDraggable={isDraggable}
        accessibilityActions={isDraggable ? listMoveActions(index, lastIndex) : []}
        onAccessibilityAction={({ nativeEvent: { actionName } }) =>
          moveEntryRef.current(item.id, actionName === 'moveUp' ? index - 1 : index + 1)
        }
      />
    ),
    [getRowContent, isDraggable, lastIndex],
  );

  return (
    <Card isFlush>
      <Sortable.Grid
        data={entries}
        keyExtractor={getEntryId}
        renderItem={renderRow}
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
