import { useId, useLayoutEffect } from 'react';
import type { GestureResponderEvent, ViewStyle } from 'react-native';
import { DOUBLE_TAP_SLOP, noteTap, useTapStore, type Tap } from '@/src/stores/tap';

/** On a busy phone, the second tap can reach its control before the shield is drawn. */
function isSecondHalf({ controlId, x, y }: Tap): boolean {
  const first = useTapStore.getState().tap;
  return first?.controlId === controlId && !first.repeats && Math.hypot(x - first.x, y - first.y) < DOUBLE_TAP_SLOP;
}

/** The taps meant for a control that has gone are not for the one that takes its place. */
function stopRepeating(controlId: string): void {
  const { tap } = useTapStore.getState();
  if (tap?.controlId === controlId && tap.repeats) noteTap({ ...tap, repeats: false });
}

/** A control's `onPress`, for which a double tap is one tap. With `repeats`, every tap counts. */
export function useTap(run: () => void, repeats = false): (event?: Partial<GestureResponderEvent>) => void {
  const controlId = useId();
  useLayoutEffect(() => () => stopRepeating(controlId), [controlId]);

  return (event) => {
    // A keyboard or a screen reader presses at no point.
    if (event?.nativeEvent?.pageX !== undefined) {
      const tap = { controlId, x: event.nativeEvent.pageX, y: event.nativeEvent.pageY, repeats };
      if (isSecondHalf(tap)) return;
      noteTap(tap);
    }
    run();
  };
}

/** The part of the window where a tap would now be the second half of a double tap, or miss its aim. */
export function useDoubleTapArea(): ViewStyle | null {
  const { tap, shift } = useTapStore();
  if (shift) return { left: 0, top: 0, right: 0, bottom: 0 };
  if (!tap || tap.repeats) return null;
  const side = 2 * DOUBLE_TAP_SLOP;
  return { left: tap.x - DOUBLE_TAP_SLOP, top: tap.y - DOUBLE_TAP_SLOP, width: side, height: side };
}

/** Whether the shopper may be in the middle of several quick taps on a "+" or a stepper. */
export function useIsRepeating(): boolean {
  return useTapStore(({ tap }) => tap?.repeats ?? false);
}
