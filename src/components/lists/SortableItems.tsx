import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';
import type { FlatList } from 'react-native-gesture-handler';
import { space, TOUCH_TARGET } from '@/constants/theme';
import type { ListItem } from '@/core/lists/schema';
import type { SortableItemsProps } from '@/src/components/lists/sortable';
import { pageScroll } from '@/src/components/ui/Page';
import { useRowDrag } from '@/src/hooks/useRowDrag';
import { useScrollToAdded } from '@/src/hooks/useScrollToAdded';

/** A drag starts only over the handles. Elsewhere it would win against scrolling. */
const HANDLES = { right: 0, width: space.lg + TOUCH_TARGET };

export function SortableItems({ listId, items, header, empty, renderRow, onMove }: SortableItemsProps): ReactNode {
  const scrolling = useScrollToAdded<FlatList<ListItem>>(listId, items);
  const { listKey, listProps, noteTouch } = useRowDrag(items);
  const onAnyTouch = (): boolean => {
    noteTouch(null);
    return false;
  };
  return (
    <View style={styles.list} onStartShouldSetResponderCapture={onAnyTouch}>
      <DraggableFlatList
        key={listKey}
        {...pageScroll}
        {...scrolling}
        {...listProps}
        contentContainerStyle={[pageScroll.contentContainerStyle, styles.rows]}
        containerStyle={styles.list}
        data={items}
        keyExtractor={({ id }) => id}
        windowSize={5}
        activationDistance={5}
        dragHitSlop={HANDLES}
        onDragEnd={({ data, to }) => data[to] && onMove(data[to], to)}
        ListHeaderComponent={header}
        ListHeaderComponentStyle={styles.header}
        ListEmptyComponent={empty}
        renderItem={({ item, drag, isActive }) => (
          <View style={styles.row}>
            {renderRow(item, { isDragged: isActive, handle: { onTouchStart: () => noteTouch(drag) } })}
          </View>
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  // Dragging shifts rows by their measured height, so the space between them is part of each row.
  rows: { gap: 0 },
  header: { gap: space.sm, marginBottom: space.sm },
  row: { marginBottom: space.sm },
});
