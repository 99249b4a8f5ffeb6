import { useEffect, useRef, useState } from 'react';
import type { DraggableFlatListProps } from 'react-native-draggable-flatlist';
import { State } from 'react-native-gesture-handler';
import { useAnimatedReaction, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

/** Time for the library to report that it has let go of a row. */
const RELEASE_MS = 200;

interface RowDrag {
  listKey: number;
  listProps: Pick<DraggableFlatListProps<unknown>, 'onAnimValInit' | 'onRelease'>;
  /** Takes the `drag` of the row whose handle was touched, and null for a touch anywhere else. */
  noteTouch: (drag: (() => void) | null) => void;
}

/**
 * Starts a row's drag only once the finger pulls. react-native-draggable-flatlist locks the whole list during a drag,
 * and is sure to unlock it only at the end of a pull: a touch that is cancelled before then would leave it locked.
 */
export function useRowDrag(rows: readonly unknown[]): RowDrag {
  const [listKey, setListKey] = useState(0);
  const [panState, setPanState] = useState<SharedValue<State>>();
  const touchedDrag = useRef<(() => void) | null>(null);
  const isHeld = useRef(false);

  const { ACTIVE } = State;

  // The library misses the end of a pull that comes in the very frame in which the drag begins. A new list is unlocked.
  const replaceIfLocked = (): void => {
    if (!isHeld.current || panState?.get() === ACTIVE) return;
    isHeld.current = false;
    setListKey((key) => key + 1);
  };
  const onPullChange = (isPulling: boolean): void => {
    if (!isPulling) setTimeout(replaceIfLocked, RELEASE_MS);
    else if (touchedDrag.current && panState?.get() === ACTIVE) {
      isHeld.current = true;
      touchedDrag.current();
    }
  };
  useAnimatedReaction(
    () => panState?.get() === ACTIVE,
    (isPulling, wasPulling) => {
      if (wasPulling !== null && isPulling !== wasPulling) scheduleOnRN(onPullChange, isPulling);
    },
  );

  // The library lets go by itself when the rows change.
  useEffect(() => {
    isHeld.current = false;
  }, [rows]);

  return {
    listKey,
    listProps: {
      onAnimValInit: ({ panGestureState }) => setPanState(panGestureState),
      onRelease: () => (isHeld.current = false),
    },
    noteTouch: (drag) => (touchedDrag.current = drag),
  };
}
