import { tally } from '@/core/search/collections';
import type { Label } from '@/core/search/indexing/label';
import { familyOf, PLANTS } from '@/core/search/language/families';
import { differsByALetter } from '@/core/search/language/speller';
import { LEXICON_WORDS } from '@/core/search/language/synonyms';

/** What the products of one shelf are, going by the words that open their names. */
export interface Neighbours {
  /** The families of which it holds more than one member. */
  families: Set<string>;
  areProduce: boolean;
}

/** Shorter words are a letter apart by chance: "salsa" and "salva". */
const SHORTEST_MENDED = 6;
/** A name opens with a slip when a word a letter away opens this many times more, and this share of the shelf. */
const SLIP_RATIO = 5;
const COMMON_SHARE = 1 / 5;

const openingOf = ({ words }: Label): string => words[0]?.key ?? '';
const opensWithBrand = (label: Label): boolean => label.brand.includes(openingOf(label));
const says = ({ words }: Label, key: string): boolean => words.some((word) => word.key === key);
const holdsForMost = (labels: readonly Label[], holds: (label: Label) => boolean): boolean =>
  2 * labels.filter(holds).length > labels.length;

/** Where a shelf's names open with the brand, their noun is the category's: "Pera Doce Reserva Vinho Tinto". */
function frontNouns(labels: readonly Label[]): void {
  if (!holdsForMost(labels, opensWithBrand)) return;
  const noun = [...(labels[0]?.shelf.words ?? [])].find((key) =>
    holdsForMost(labels, (label) => says(label, key) && !label.brand.includes(key)),
  );
  if (!noun) return;
  for (const label of labels) {
    if (opensWithBrand(label) || says(label, noun)) label.words = [{ key: noun, link: 'none' }, ...label.words];
  }
}

/** Labels have slips too: one "Bolacjas" among the "Bolachas". */
function mendNouns(labels: readonly Label[]): void {
  const openings = tally(labels.map(openingOf));
  const common = [...openings].filter(
    ([key, uses]) => uses >= COMMON_SHARE * labels.length && key.length >= SHORTEST_MENDED,
  );
  for (const label of labels) {
    const [first] = label.words;
    if (!first || LEXICON_WORDS.has(first.key) || opensWithBrand(label)) continue;
    const enough = SLIP_RATIO * (openings.get(first.key) ?? 0);
    first.key = common.find(([key, uses]) => uses >= enough && differsByALetter(key, first.key))?.[0] ?? first.key;
  }
}

/** Reads the names of one shelf in the light of each other, so that each opens with its noun. */
export function compareNeighbours(labels: readonly Label[]): void {
  frontNouns(labels);
  mendNouns(labels);
  const members = tally([...new Set(labels.map(openingOf))].map((key) => familyOf(key) ?? key));
  const neighbours = {
    families: new Set([...members].filter(([, count]) => count > 1).map(([family]) => family)),
    areProduce: holdsForMost(labels, (label) => PLANTS.has(openingOf(label))),
  };
  for (const label of labels) label.neighbours = neighbours;
}
