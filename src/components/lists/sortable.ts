import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import type { ListItem } from '@/core/lists/schema';

export interface Grip {
  isDragged: boolean;
  /** For the view that a row is dragged by. */
  handle: ViewProps;
}

export interface SortableItemsProps {
  listId: string;
  items: ListItem[];
  header: ReactElement;
  empty: ReactElement;
  renderRow: (item: ListItem, grip: Grip) => ReactElement;
  onMove: (item: ListItem, index: number) => void;
}
