import { conjugate, decline } from '@/core/command/grammar/inflect';
import {
  isConnective,
  isContent,
  isDeterminer,
  isNumber,
  isPreposition,
  isTalk,
  tagged,
  wordAt,
  type Tag,
  type Tagged,
  type Words,
} from '@/core/command/grammar/tags';
import { COMMON_VERBS } from '@/core/command/lexicon/common';
import { STAINS } from '@/core/command/lexicon/followUps';
import { DENIED_QUALITIES, HOMONYMS } from '@/core/command/lexicon/talk';
import { CHORES } from '@/core/command/lexicon/verbs';
import { entriesOf, isAnyOf } from '@/core/command/pattern';

/** A word, the two before it and the two after it. */
interface Window extends Tagged {
  earlier?: Tagged;
  before?: Tagged;
  after?: Tagged;
  later?: Tagged;
}

const NAME_PARTS = new Set(entriesOf(HOMONYMS));
const CHORE_FORMS = new Set(conjugate(CHORES, 'present'));
const VERB_STEMS = new Set(entriesOf(COMMON_VERBS).map((verb) => verb.slice(0, -2)));
const isStain = isAnyOf(STAINS);
const isDeniedQuality = isAnyOf(decline(DENIED_QUALITIES).join());
const takesInfinitive = tagged('auxiliary', 'state', 'want', 'need');

const isCommonVerb = ({ word, tag }: Tagged): boolean =>
  tag === 'noun' && VERB_STEMS.has(word.replace(/(?:o|[ae][sm]?)$/, ''));
const followsVerb = ({ before, earlier }: Window): boolean => takesInfinitive(isConnective(before) ? earlier : before);
const followsNoun = ({ before, earlier }: Window): boolean => isContent(isPreposition(before) ? earlier : before);

function isInName(window: Window): boolean {
  const { word, tag, before, after } = window;
  if (!NAME_PARTS.has(word)) return false;
  if (tag === 'do' && (isDeterminer(before) || (before?.tag === 'of' && followsNoun(window)))) return true;
  const opensClause =
    isDeterminer(after) ||
    isNumber(after) ||
    (tag === 'be' && after?.tag !== 'noun') ||
    (isTalk(after) && !tagged('comma', 'stop', 'line', 'plus', 'filler')(after));
  return (
    !opensClause && (followsNoun(window) || isNumber(before) || (tag === 'do' && after?.tag === 'noun' && !before))
  );
}

function isChore(window: Window): boolean {
  const { word, before, after } = window;
  if (word.endsWith('r')) return CHORE_FORMS.has(word) && followsVerb(window);
  if (before && !isTalk(before)) return false;
  if (CHORE_FORMS.has(word)) return isDeterminer(after) || /^n[oa]$/.test(after?.word ?? '');
  // "mexe o arroz"
  return after?.tag === 'article' && isCommonVerb(window);
}

/** Each rule gives a word another class where its neighbours call for it. The first that holds applies. */
const RULES: [Tag, (window: Window) => boolean][] = [
  ['noun', isInName],
  // "tira nódoas", "uma tira de entrecosto"
  [
    'noun',
    ({ word, tag, after }) =>
      tag === 'remove' && (isStain(after?.word ?? '') || `${word} ${after?.word}` === 'tira de'),
  ],
  // "pá de porco"
  [
    'noun',
    ({ word, before, after }) => word === 'pá' && ((!before && !after) || isNumber(before) || after?.tag === 'of'),
  ],
  ['preposition', ({ tag, after }) => tag === 'not' && isDeniedQuality(after?.word ?? '')],
  // "uma lista"
  ['determiner', ({ word, after }) => (word === 'um' || word === 'uma') && tagged('app', 'occasion')(after)],
  // "com pouco sal"
  ['adjective', (window) => window.tag === 'few' && followsNoun(window)],
  // "das mais pequenas"
  ['hesitation', ({ word, before }) => word === 'mais' && /^d?[oa]s?$/.test(before?.word ?? '')],
  // "leite vezes seis"
  ['comma', ({ word, before, after }) => word === 'vezes' && isContent(before) && isNumber(after)],
  // "que marca é esta"
  ['question', ({ word, before, after }) => word === 'que' && !before && isContent(after)],
  // A recogniser writes "é" for "e", and "por" for "pôr".
  [
    'and',
    ({ word, earlier, before, after }) =>
      word === 'é' && isContent(before) && after?.tag === 'noun' && !isDeterminer(earlier),
  ],
  ['get', (window) => window.word === 'por' && followsVerb(window)],
  // "reserva-me leite", but not "passa-me o sal"
  ['get', ({ word, tag, after }) => tag === 'do' && /[ae]s?-(?:me|nos)$/.test(word) && after?.tag !== 'article'],
  // "antes que me esqueça"
  ['forget', ({ word, before }) => word.startsWith('esque') && before?.tag === 'pronoun'],
  // "já está no carrinho"
  [
    'state',
    ({ word, after }) =>
      /^j[áa] est[áa]$/.test(word) && tagged('at', 'adjective', 'vague')(after) && after?.word !== 'tudo',
  ],
  // "estamos outra vez sem café"
  [
    'lack',
    ({ word, earlier, before }) =>
      word === 'sem' && (before?.tag === 'state' || (earlier?.tag === 'state' && !isContent(before))),
  ],
  // "deixa lá ver"
  ['discourse', ({ word, after }) => word.startsWith('deix') && after?.tag === 'discourse'],
  // "não interessa" corrects nothing.
  ['discourse', (window) => window.before?.tag === 'not' && isCommonVerb(window)],
  ['do', isChore],
  // "ele detesta"
  [
    'do',
    ({ tag, earlier, before }) =>
      tag === 'noun' && /^(?:tu|el[ea]s?)$/.test(before?.word ?? '') && !isPreposition(earlier),
  ],
  // "umas seis", "ó Maria, põe"
  ['filler', ({ word, after }) => (word === 'uns' || word === 'umas') && isNumber(after)],
  [
    'filler',
    ({ tag, before, later, after }) => tag === 'noun' && before?.word === 'ó' && isTalk(after) && later !== undefined,
  ],
];

/** The word with the class that it has among its neighbours. */
export function inContext(each: Tagged, at: number, words: Words): Tagged {
  const { word, tag } = each;
  const before = wordAt(words, at - 1);
  if (isContent(each) && !isTalk(before) && !CHORE_FORMS.has(word) && words[at + 1]?.tag !== 'article') return each;
  const window = {
    word,
    tag,
    earlier: wordAt(words, at - 2),
    before,
    after: words[at + 1],
    later: words[at + 2],
  };
  return { word, tag: RULES.find(([, holds]) => holds(window))?.[0] ?? tag };
}
