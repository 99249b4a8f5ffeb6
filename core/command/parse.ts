import { MAX_QUANTITY } from '../model';
import { MAX_TERMS, type Term } from './term';

export const MAX_COMMAND_LENGTH = 4000;

export interface ParsedCommand {
  intent: 'add' | 'pay';
  terms: Term[];
  /** The terms past the tenth, as the shopper wrote them. */
  rest: string;
  /** "pagar" was said among other words, which does not pay. */
  mentionsPay: boolean;
}

function readTerm(piece: string): Term {
  const [, count = '1', text = '', promo] =
    /^(?:(\d+) )?(.*?) ?(em promo[cç][aã]o)?[.!?]*$/.exec(piece.toLowerCase().trim().replace(/\s+/g, ' ')) ?? [];
  return { text, quantity: Math.min(MAX_QUANTITY, Math.max(1, Number(count))), promoOnly: promo !== undefined };
}

export function parseCommand(raw: string): ParsedCommand {
  if (/^\W*pagar\W*$/i.test(raw)) return { intent: 'pay', terms: [], rest: '', mentionsPay: false };
  const pieces = raw.split(/\bmais\b|[\n;]|, | \+ /i).filter((piece) => readTerm(piece).text);
  return {
    intent: 'add',
    terms: pieces.slice(0, MAX_TERMS).map(readTerm),
    rest: pieces.slice(MAX_TERMS).join('\n'),
    mentionsPay: /\bpagar\b/i.test(raw),
  };
}
