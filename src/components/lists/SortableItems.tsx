import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';
import { space, TOUCH_TARGET } from '@/constants/theme';
import type { SortableItemsProps } from '@/src/components/lists/sortable';
import { pageScroll } from '@/src/components/ui/Page';

/** A drag starts only over the handles. Elsewhere it would win against scrolling. */
const HANDLES = { right: 0, width: space.lg + TOUCH_TARGET };

export function SortableItems({ items, header, empty, renderRow, onMove }: SortableItemsProps): ReactNode {
  return (
    <DraggableFlatList
      {...pageScroll}
      contentContainerStyle={[pageScroll.contentContainerStyle, styles.rows]}
      containerStyle={styles.list}
      data={items}
      keyExtractor={({ id }) => id}
      windowSize={5}
      activationDistance={5}
      dragHitSlop={HANDLES}
      onDragEnd={({ data, to }) => data[to] && onMove(data[to], to)}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.row}
      ListEmptyComponent={empty}
      renderItem={({ item, drag, isActive }) => (
        <View style={styles.row}>{renderRow(item, { isDragged: isActive, handle: { onTouchStart: drag } })}</View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  // Dragging shifts rows by their measured height, so the space between them is part of each row.
  rows: { gap: 0 },
  row: { marginBottom: space.sm },
});
