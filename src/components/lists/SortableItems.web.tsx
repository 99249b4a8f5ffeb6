import { closestCenter, DndContext, PointerSensor, useDndContext, useSensor, useSensors } from '@dnd-kit/core';
import { SortableContext, useSortable, verticalListSortingStrategy } from '@dnd-kit/sortable';
import type { ReactNode } from 'react';
import { FlatList, View, type CellRendererProps } from 'react-native';
import { space } from '@/constants/theme';
import type { ListItem } from '@/core/lists/schema';
import type { Grip, SortableItemsProps } from '@/src/components/lists/sortable';
import { pageScroll } from '@/src/components/ui/Page';
import { useScrollToAdded } from '@/src/hooks/useScrollToAdded';

interface RowProps extends Pick<SortableItemsProps, 'renderRow'> {
  item: ListItem;
}

const AFTER_A_SHORT_PULL = { activationConstraint: { distance: 5 } };
const NO_SCROLLING = { touchAction: 'none' };

/** In a browser, react-native-draggable-flatlist misplaces the rows of a scrolled list. */
export function SortableItems({ listId, items, header, empty, renderRow, onMove }: SortableItemsProps): ReactNode {
  const scrolling = useScrollToAdded(listId, items);
  const sensors = useSensors(useSensor(PointerSensor, AFTER_A_SHORT_PULL));
  return (
    <DndContext
      sensors={sensors}
      collisionDetection={closestCenter}
      autoScroll={{ threshold: { x: 0, y: 0.1 } }}
      onDragEnd={({ active, over }) => {
        const item = items.find(({ id }) => id === active.id);
        const index = items.findIndex(({ id }) => id === over?.id);
        if (item && index >= 0) onMove(item, index);
      }}
    >
      <SortableContext items={items} strategy={verticalListSortingStrategy}>
        <FlatList
          {...pageScroll}
          {...scrolling}
          contentContainerStyle={[pageScroll.contentContainerStyle, { gap: space.sm }]}
          data={items}
          windowSize={5}
          ListHeaderComponent={header}
          ListHeaderComponentStyle={{ gap: space.sm }}
          ListEmptyComponent={empty}
          CellRendererComponent={Cell}
          renderItem={({ item }) => <Row item={item} renderRow={renderRow} />}
        />
      </SortableContext>
    </DndContext>
  );
}

function Cell({ item, onLayout, children }: CellRendererProps<ListItem>): ReactNode {
  const isDragged = useDndContext().active?.id === item.id;
  return (
    <View onLayout={onLayout} style={{ zIndex: isDragged ? 1 : 0 }}>
      {children}
    </View>
  );
}

function Row({ item, renderRow }: RowProps): ReactNode {
  const { setNodeRef, listeners, transform, transition, isDragging } = useSortable({ id: item.id });
  const handle = { ...listeners, style: NO_SCROLLING } as Grip['handle'];
  return (
    <div ref={setNodeRef} style={{ transform: `translateY(${transform?.y ?? 0}px)`, transition }}>
      {renderRow(item, { isDragged: isDragging, handle })}
    </div>
  );
}
