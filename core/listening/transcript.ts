import { continues, outgrows, spellingOf, wordsAfter } from '@/core/listening/revision';

/** After so long with no new word, an iPhone may start its transcript afresh. */
const PAUSE_MS = 1_000;

/** One report of a recogniser: all the words of its present segment, in one or more readings, the likeliest first. */
export interface SpeechResult {
  readings: string[];
  isFinal: boolean;
}

export interface Phrase {
  words: string;
  alternatives: string[];
}

/** Each reading as its words. */
type Readings = string[][];

/** What a recogniser has reported, and how much of that has been taken as phrases. */
export interface Transcript {
  /** True where each segment ends with one final result. On iOS only the words tell. */
  marksSegments: boolean;
  /** What is not yet taken of the segments that are over. */
  ended: Readings[];
  segment: Readings;
  isFinal: boolean;
  /** The start of the present segment that is already taken. */
  taken: string[];
  /** When the last new word came. */
  heardAt: number;
}

export function emptyTranscript(marksSegments: boolean): Transcript {
  return { marksSegments, ended: [], segment: [], isFinal: false, taken: [], heardAt: 0 };
}

const untaken = ({ ended, segment, taken }: Transcript): Readings[] =>
  [...ended, segment.map((words) => wordsAfter(taken, words))].filter(([best = []]) => best.length > 0);

function startsSegment(transcript: Transcript, words: string[], isFinal: boolean, now: number): boolean {
  const [earlier = []] = transcript.segment;
  const { marksSegments, taken, heardAt } = transcript;
  if (transcript.isFinal) return marksSegments || !(isFinal ? continues(earlier, words) : outgrows(earlier, words));
  // Even where segments are marked, other words in place of those that have run are yet to run.
  const mayBeFresh = !isFinal && now - heardAt >= PAUSE_MS && (!marksSegments || taken.length > 0);
  return mayBeFresh && !continues(earlier, words);
}

/** The words that are heard and not yet taken. */
export function phraseOf(transcript: Transcript): Phrase {
  const parts = untaken(transcript);
  const ranks = Math.max(0, ...parts.map((readings) => readings.length));
  const reading = (rank: number): string => parts.flatMap((readings) => readings[rank] ?? readings[0]).join(' ');
  const [words = '', ...alternatives] = new Set(Array.from({ length: ranks }, (_, rank) => reading(rank)));
  return { words, alternatives: alternatives.filter(Boolean) };
}

export function withResult(transcript: Transcript, { readings, isFinal }: SpeechResult, now: number): Transcript {
  const segment = readings.slice(0, isFinal ? undefined : 1).map((text): string[] => text.match(/\S+/g) ?? []);
  const [words = []] = segment;
  // A final result with no words ends the segment, but does not take back what was heard.
  if (words.length === 0) return { ...transcript, isFinal: transcript.isFinal || isFinal };

  const next = startsSegment(transcript, words, isFinal, now)
    ? { ...transcript, segment, isFinal, ended: untaken(transcript), taken: [] }
    : { ...transcript, segment, isFinal };
  const isNews = spellingOf([phraseOf(next).words]) !== spellingOf([phraseOf(transcript).words]);
  return isNews ? { ...next, heardAt: now } : next;
}

export function withPhraseTaken(transcript: Transcript): Transcript {
  return { ...transcript, ended: [], taken: transcript.segment[0] ?? [] };
}
