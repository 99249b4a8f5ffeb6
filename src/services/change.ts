import type { Choice, SentLine } from '@/core/model';

/** One step for the cart or a list, with one undo. A swap both takes and adds. */
export interface Change {
  add?: readonly Choice[];
  take?: readonly SentLine[];
}

export interface NamedUnits {
  name: string;
  quantity: number;
}

/** What came of a change to the cart or to a list. */
export interface Changed {
  kind: 'changed';
  /** Each line that grew, with the units that it gained. */
  added: NamedUnits[];
  /** Each line that shrank or went, with the units that it lost. */
  taken: NamedUnits[];
  /** Lines that stopped at the largest quantity. */
  capped: NamedUnits[];
  /** Lines for which there was no room. */
  unfit: NamedUnits[];
  limit?: 'cart-full' | 'cart-just-full' | 'list-full' | 'list-gone';
  /** Takes back what was added and is still there, and puts back what was taken. */
  undo: () => void;
}
