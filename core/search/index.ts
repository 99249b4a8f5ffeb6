import type { Term } from '@/core/command/term';
import type { PurchaseStat } from '@/core/purchases';
import type { SearchIndex } from '@/core/search/indexing/buildIndex';
import { answer, readShopper, type Shopper } from '@/core/search/personal';
import type { Section } from '@/core/search/section';
import { segment } from '@/core/search/segmentation';
import { budgetFor } from '@/core/search/segmentation/budget';
import type { Part } from '@/core/search/segmentation/parts';

export { buildIndex, type SearchIndex } from '@/core/search/indexing/buildIndex';

function sectionOf(
  index: SearchIndex,
  { term, relevant, leftOut }: Part,
  termIndex: number,
  shopper: Shopper,
): Section {
  const { matches, usual, isContested } = answer(index, term, shopper, { relevant, isGuess: leftOut !== undefined });
  const section = { termIndex, term, matches, usual, isContested };
  return leftOut ? { ...section, leftOut } : section;
}

/** A section for each thing that the terms ask for, ranked for a shopper with these purchases. A guest has none. */
export function search(
  index: SearchIndex,
  terms: readonly Term[],
  purchases: readonly PurchaseStat[],
  today: string,
): Section[] {
  const shopper = readShopper(index, purchases, today);
  const budget = budgetFor(terms);
  const sections: Section[] = [];
  terms.forEach((asked, termIndex) => {
    if (asked.replaces) sections.push({ termIndex, term: asked, ...answer(index, asked, shopper) });
    else for (const part of segment(index, asked, budget)) sections.push(sectionOf(index, part, termIndex, shopper));
  });
  return sections;
}
