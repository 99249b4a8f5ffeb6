import { tagWords } from '@/core/command/grammar/tagger';
import { isTalk, tagged, textOf, type Tagged, type Words } from '@/core/command/grammar/tags';
import { SWAPPING } from '@/core/command/lexicon/followUps';
import { parseCommand, termsOf, type ParsedCommand } from '@/core/command/parse';
import { anyOf } from '@/core/command/pattern';
import { wordsOf } from '@/core/command/term';
import { normalise } from '@/core/command/written/normalise';

/** Three words or more, on one line and short enough to be said. A pasted text holds no follow-up. */
const MAY_HAVE_CLAUSES = /^(?=.* .* ).{0,400}$/;
const SWAP = new RegExp(`\\b${anyOf(SWAPPING)} ((?:l[áa] )?[oa]s? .+?) (?:por|pel[oa]s?) `);

const isJoiner = (word: Tagged): boolean => word.word === 'e' || tagged('comma', 'stop')(word);
const withoutJoiners = (words: Words): Words => words.slice(words.findIndex((word) => !isJoiner(word)));
const opensWithAnd = (words: Words): boolean => words.slice(0, 2).some(tagged('and', 'plus'));
const askedBy = (words: Words): string => termsOf(textOf(words)).map(wordsOf).join();

/** What the words do by themselves, if that is sure among others. "primeiro" and "quero dois" may open a list. */
function intentOf(words: Words): ParsedCommand['intent'] | undefined {
  const command = parseCommand(textOf(withoutJoiners(words)));
  switch (command.intent) {
    case 'add':
      return command.terms.length > 0 ? 'add' : undefined;
    case 'pick':
      return withoutJoiners(words).length > 1 ? 'pick' : undefined;
    case 'set-quantity':
      return words.some(tagged('rather', 'do')) ? 'set-quantity' : undefined;
    case 'refine':
    case 'pay':
    case 'pay-hint':
    case 'other':
      return undefined;
    default:
      return command.intent;
  }
}

/** The shortest runs of words that each do something. What does nothing goes with the next run, or else with the last. */
function piecesOf(words: Words): Words[] {
  const starts = [0];
  words.forEach((word, at) => {
    const next = words[at + 1];
    const mayEnd = !next || isJoiner(next) || next.tag === 'plus' || (isTalk(next) && !isTalk(word));
    if (mayEnd && intentOf(words.slice(starts.at(-1), at + 1))) starts.push(at + 1);
  });
  return starts.slice(0, -1).map((start, at, kept) => words.slice(start, kept[at + 1]));
}

function opensClause(before: Words, piece: Words, isLast: boolean): boolean {
  const [earlier, intent] = [intentOf(before), intentOf(piece)];
  const both = [...before, ...piece];
  // In the middle of a list, "pronto" only fills a pause.
  if (!earlier || !intent || earlier === 'done' || (intent === 'done' && !isLast)) return false;
  // "mais um, hum, leite"
  if (earlier.endsWith('quantity')) return opensWithAnd(piece);
  // "tira o leite e os ovos"
  if (earlier === 'remove') return !['add', 'remove'].includes(intent) || intentOf(both) === 'add';
  if (earlier !== 'add') return intent !== earlier || intent === 'pick';

  // "leite, o do costume" and "massa, não quero arroz" only say more of what is wanted.
  const isMeant = intent === 'done' || opensWithAnd(piece) || piece.some(tagged('remove', 'cancel', 'still'));
  // "leite e ovos, tira o leite" corrects itself.
  return intent !== 'add' && isMeant && askedBy(both) === askedBy(before);
}

/**
 * The commands to run one after another where a follow-up or a removal is joined to something else: "tira o leite e põe
 * ovos". Any other command comes back as it is. None of the clauses pays.
 */
export function clausesOf(raw: string): string[] {
  if (!MAY_HAVE_CLAUSES.test(raw) || !['add', 'remove', 'refine', 'other'].includes(parseCommand(raw).intent))
    return [raw];
  const clauses: Tagged[][] = [];
  piecesOf(tagWords(normalise(raw).replace(SWAP, 'tira $1 e põe '))).forEach((piece, at, pieces) => {
    const last = clauses.at(-1);
    if (last && !opensClause(last, piece, at === pieces.length - 1)) last.push(...piece);
    else clauses.push([...piece]);
  });
  return clauses.length > 1 ? clauses.map((words) => textOf(withoutJoiners(words))) : [raw];
}
