import { isMeasure } from '@/core/command/grammar/chunks';
import { isContent, isDeterminer, isNumber, tagged, textOf, type Words } from '@/core/command/grammar/tags';
import { bareWords } from '@/core/command/pattern';
import { splitAmount } from '@/core/command/quantity';
import { docAt, type SearchIndex } from '@/core/search/indexing/buildIndex';
import { familyOf, FOODS, PERISHABLES, THINGS } from '@/core/search/language/families';
import { stem } from '@/core/search/language/stem';
import { SYNONYMS, withoutDiminutive } from '@/core/search/language/synonyms';
import { keysOf } from '@/core/search/language/tokens';
import { goTogether } from '@/core/search/matching/joined';
import { nounKeyOf, standsAlone } from '@/core/search/segmentation/nouns';
import type { Span } from '@/core/search/segmentation/spans';

// Some product has all the words of "pão leite" and of "iogurtes 4 bananas". These rules tell whether that is chance.

/** How well a noun phrase goes on with the one before it. */
export type Join = 'sure' | 'doubtful' | 'never';

/** How many of a span's products are read to see how names write its words. */
const SAMPLE = 6;

/** Whether a noun phrase begins another product, whatever the shop sells: "e ovos", "os ovos", "4 bananas". */
export function beginsProduct(index: SearchIndex, before: Words, phrase: Words): boolean {
  const [opening] = phrase;
  if (isNumber(opening)) {
    const text = textOf(phrase);
    if (isMeasure(phrase) || index.numberedNames.has(keysOf(text).slice(0, 2).join(' '))) return false;
    return phrase.some(tagged('of')) || index.heads.has(withoutDiminutive(keysOf(splitAmount(text).goods)[0] ?? ''));
  }
  const [noun, key] = [nounKeyOf(before), nounKeyOf(phrase)];
  if (!standsAlone(index, key)) return false;
  if (isDeterminer(opening) || (opening?.tag === 'and' && before[0]?.tag === 'and' && before.length === 2)) return true;
  // Spares most neighbours in a list a search together.
  return (
    FOODS.has(noun) &&
    !before.some(tagged('of', 'for')) &&
    !SYNONYMS.has(noun) &&
    !SYNONYMS.has(key) &&
    !goTogether(index, [noun, key])
  );
}

/** The share of the span's products whose names have any of these phrases, word for word. */
function shareNamed(index: SearchIndex, { answers }: Span, phrases: readonly string[]): number {
  const sample = answers.flatMap(({ hit }) => hit.docIds.slice(0, SAMPLE / 2)).slice(0, SAMPLE);
  const names = sample.map((docId) => bareWords(docAt(index, docId).product.name).split(' ').map(stem).join(' '));
  return names.filter((name) => phrases.some((phrase) => ` ${name} `.includes(` ${phrase} `))).length / names.length;
}

function joinOf(index: SearchIndex, span: Span, before: Words, phrase: Words): Join {
  const [opening] = phrase;
  const key = nounKeyOf(phrase);
  const { clauses } = span.relevant.query;
  const missed = span.answers[0]?.hit.missed.map((clause) => clause.key) ?? [];
  if (beginsProduct(index, before, phrase) || (THINGS.has(key) && missed.includes(key))) return 'never';
  if (opening?.tag === 'vague' && span.relevant.query.isCorrected) return 'never';
  // A word that is on no label was misheard or mistyped, and could be any product.
  const mayBeProduct = index.brands.has(key) || (key !== '' && !index.postings.has(key) && !isMeasure(phrase));
  // The number of "fraldas 4 dodot" is the product's, and that of "cerveja 2 sagres" is not.
  if (isNumber(opening)) return mayBeProduct && missed.length > 0 ? 'never' : 'sure';
  if (!standsAlone(index, key) && !(opening?.tag === 'and' && mayBeProduct)) return 'sure';

  const last = keysOf(textOf(before)).at(-1);
  if (opening?.tag === 'and') {
    // "bolachas de água e sal"
    const pairs = [' e ', ' '].flatMap((joint) => [`${last}${joint}${key}`, `${key}${joint}${last}`]);
    return ![last, key].includes(clauses[0]?.key) && shareNamed(index, span, pairs) > 0 ? 'sure' : 'never';
  }

  const isFruit = familyOf(key) === 'fruta';
  // A flavour is in the singular: "sumo laranja".
  if (isFruit && opening?.word.endsWith('s')) return 'doubtful';
  const isFlavour = isFruit && isContent(before.at(-1)) && !PERISHABLES.has(last ?? '') && !before.some(tagged('of'));
  const isSetPhrase = clauses.some((clause) => clause.key.includes(`${last} ${key}`));
  if (isFlavour || isSetPhrase || (index.brands.has(last ?? '') && last === clauses[0]?.key)) return 'sure';
  // "feijão manteiga", but not "bolachas manteiga", which names write with "de".
  return shareNamed(index, span, [`${last} ${key}`]) >= 1 / 2 ? 'sure' : 'doubtful';
}

/** How each of an answered span's noun phrases joins the one before it. */
export function joinsIn(index: SearchIndex, span: Span, phrases: readonly Words[]): Join[] {
  return phrases.slice(1).map((phrase, at) => joinOf(index, span, phrases[at] ?? [], phrase));
}
