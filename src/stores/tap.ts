import { create } from 'zustand';

const DOUBLE_TAP_MS = 400;
/** How far, in points, the second half of a double tap may land from the first. */
export const DOUBLE_TAP_SLOP = 24;

export interface Tap {
  controlId: string;
  x: number;
  y: number;
  /** A second tap on that control is meant, as on "+". */
  repeats: boolean;
}

/** The last tap, for as long as another one would make it a double tap. */
export const useTapStore = create<{ tap: Tap | null }>(() => ({ tap: null }));

export function noteTap(tap: Tap): void {
  useTapStore.setState({ tap });
  const forget = (): void => useTapStore.setState((state) => (state.tap === tap ? { tap: null } : state));
  // The time starts once the tap's effect is drawn. Before that, nobody can aim at what it brings.
  requestAnimationFrame(() => setTimeout(forget, DOUBLE_TAP_MS));
}
