import type { Destination } from '@/core/destination';

export interface CommandContext {
  destination: Destination;
  /** The recogniser's other transcripts of the same words, the likeliest first. */
  alternatives?: readonly string[];
  /** The microphone has been open for a while, so these may be somebody else's words. */
  mayBeOverheard?: boolean;
  /** The phrase before this one was somebody's talk. */
  followsTalk?: boolean;
  /** A fault ended the sentence, so "leite" may have been "leite sem lactose". It only leaves requests. */
  isCutShort?: boolean;
}

/** A phrase of up to this many words is taken to be meant for the app, even if it finds nothing. */
const LONGEST_SURE_PHRASE = 3;

export function mayBeTalk(words: string, { mayBeOverheard = false }: CommandContext): boolean {
  return mayBeOverheard && words.trim().split(/\s+/).length > LONGEST_SURE_PHRASE;
}
