import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, type RefObject } from 'react';
import type { FlatList, FlatListProps } from 'react-native';
import type { ListItem } from '@/core/lists/schema';
import { useLastAddedStore } from '@/src/stores/lists';

/** Time for the rows that a step brought into reach to be measured. */
const STEP_MS = 60;

type Scrolling<List> = Pick<FlatListProps<ListItem>, 'onScrollToIndexFailed' | 'onScrollBeginDrag'> & {
  ref: RefObject<List | null>;
};

const stop = (): void => useLastAddedStore.setState({ lastAdded: null });

/** Props that make a list scroll to the item that was just added on this phone. */
export function useScrollToAdded<List extends FlatList<ListItem>>(listId: string, items: ListItem[]): Scrolling<List> {
  const ref = useRef<List>(null);
  const isOutOfReach = useRef(false);
  const itemId = useLastAddedStore(({ lastAdded }) => (lastAdded?.listId === listId ? lastAdded.itemId : null));
  const index = items.findIndex(({ id }) => id === itemId);

  useFocusEffect(
    useCallback(() => {
      if (index < 0) return undefined;
      const timer = setInterval(() => {
        isOutOfReach.current = false;
        ref.current?.scrollToIndex({ index, viewPosition: 0.5 });
        if (!isOutOfReach.current) stop();
      }, STEP_MS);
      return () => clearInterval(timer);
    }, [index]),
  );

  return {
    ref,
    onScrollBeginDrag: stop,
    // Rows differ in height, so a list cannot jump to one that it has never drawn. It goes as far as it can.
    onScrollToIndexFailed: ({ averageItemLength }) => {
      isOutOfReach.current = true;
      ref.current?.scrollToOffset({ offset: 2 * averageItemLength * index, animated: false });
    },
  };
}
