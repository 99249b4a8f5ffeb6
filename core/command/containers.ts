import { COUNTED_FORMS, PACKAGING as PACKAGING_WORDS } from '@/core/search/lexicon/packaging';
import { SPELLINGS } from '@/core/search/lexicon/spellings';
import { fold } from '@/core/text';

/** What a count can be a count of. */
export type Container = keyof typeof PACKAGING_WORDS;

const pluralOf = (word: string): string => `${word.replace(/ão$/, 'õe').replace(/m$/, 'n').replace(/r$/, 're')}s`;

/** Each word of the list in all its spellings, singular and plural, with and without accents. */
function formsOf(list: string): string[] {
  const spellings = list.split(', ').flatMap((word) => [word, ...(SPELLINGS[word]?.split(', ') ?? [])]);
  const forms = spellings.flatMap((word) => [pluralOf(word), word]);
  return [...new Set([...forms, ...forms.map(fold)])];
}

const FORMS: Record<Container, string[]> = {
  pack: formsOf(PACKAGING_WORDS.pack),
  vessel: formsOf(PACKAGING_WORDS.vessel),
  piece: formsOf(`${PACKAGING_WORDS.piece}, ${COUNTED_FORMS}`),
};

/** The source of a pattern for the packs and vessels. */
export const PACKAGING = `(?:${[...FORMS.pack, ...FORMS.vessel].join('|')})`;

/** In "sacos do lixo" the bags are the goods, and hold nothing yet. */
const EMPTY_BAGS = /^sacos? (?:d[eo] |para (?:o )?)?(?:lixo|congela|pl[áa]stico|aspirador)/;

/** The container that a term's text opens with, as "latas de atum" does. */
export function containerOf(text: string): Container | undefined {
  if (EMPTY_BAGS.test(text)) return 'piece';
  const [, word = ''] = /^(\S+?)\.? /.exec(text) ?? [];
  return (['pack', 'vessel', 'piece'] as const).find((container) => FORMS[container].includes(word));
}
