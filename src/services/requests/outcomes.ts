import type { Destination } from '@/core/destination';
import type { Reason } from '@/core/refusal';
import type { Origin, Request } from '@/core/requests/schema';
import type { Card } from '@/core/requests/steps';
import type { Changed, NamedUnits } from '@/src/services/change';
import type { PayOutcome } from '@/src/services/handoff';
import type { Undo } from '@/src/types';

/** Cards were added, by a tap or with none. */
export interface Answered {
  kind: 'answered';
  changed: Changed;
  cards: readonly Card[];
  /** How many of the destination's requests are still unanswered. */
  remaining: number;
}

/** A command's terms were searched, and wait for the shopper's choice. */
export interface Searched {
  kind: 'searched';
  origin: Origin;
  requests: readonly Request[];
  /** On a list, what became of the terms that found nothing. */
  keptAsText?: Changed;
  undo: Undo;
}

export interface KeptAsText {
  kind: 'kept-as-text';
  changed: Changed;
}

/** A command could not be searched now, and waits. */
export interface Queued {
  kind: 'queued';
  reason: Reason;
  requests: readonly Request[];
  undo: Undo;
}

export interface Dismissed {
  kind: 'dismissed';
  names: readonly string[];
  undo: () => void;
}

export interface Removed {
  kind: 'removed';
  /** Each line with the units that it lost. */
  lines: readonly NamedUnits[];
  undo: () => void;
}

export interface Recounted {
  kind: 'recounted';
  /** Each line with the quantity that it now has. */
  lines: readonly NamedUnits[];
  undo: Undo;
}

/** A term was asked again with a qualifier or another quantity, and has no usual now. */
export interface Reasked extends Omit<Searched, 'kind' | 'keptAsText'> {
  kind: 'reasked';
}

export interface Undone {
  kind: 'undone';
  description: string;
  redo: ReturnType<Undo> | void;
}

/** The command did nothing, for a cause that the shopper is told. */
export interface Declined {
  kind: 'declined';
  why:
    | 'too-long'
    | 'too-many'
    | 'no-product'
    | 'not-a-request'
    | 'pay-hint'
    | 'pay-in-list'
    | 'nothing-recent'
    | 'no-such-card'
    | 'no-usuals'
    | `${'none' | 'several'}-in-${Destination['kind']}`;
  names?: readonly string[];
}

export interface Failed {
  kind: 'failed';
  reason: Reason;
}

/** Only the microphone has anything to do about these: others' talk, and "é tudo". */
export interface ForMicrophone {
  kind: 'overheard' | 'done';
}

export type CommandOutcome =
  | Answered
  | Declined
  | Dismissed
  | Failed
  | ForMicrophone
  | KeptAsText
  | PayOutcome
  | Queued
  | Reasked
  | Recounted
  | Removed
  | Searched
  | Undone;

export const declined = (why: Declined['why'], names?: string[]): Declined => ({ kind: 'declined', why, names });
