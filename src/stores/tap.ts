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

interface Recent {
  tap: Tap | null;
  /** When the screen's content moved by itself. */
  shift: number | null;
}

/** Holds each for as long as a new tap may still be aimed at the screen as it was before. */
export const useTapStore = create<Recent>(() => ({ tap: null, shift: null }));

function note<Key extends keyof Recent>(key: Key, value: Recent[Key]): void {
  useTapStore.setState({ [key]: value });
  const forget = (): void => useTapStore.setState((recent) => (recent[key] === value ? { [key]: null } : recent));
  // The time starts once the change is drawn. Before that, nobody can aim at what it brings.
  requestAnimationFrame(() => setTimeout(forget, DOUBLE_TAP_MS));
}

export const noteTap = (tap: Tap): void => note('tap', tap);

/** A finger may be on its way to any spot, so the whole window is covered. */
export const noteShift = (): void => note('shift', Date.now());
