import { termsOf } from '@/core/command/parse';
import type { PurchaseStat } from '@/core/purchases';
import { search, type SearchIndex } from '@/core/search';

/** Takes the search's main paths: an amount, a typo, and two products in one term. */
const REHEARSAL = '2 leites meio gordo mais iogurtse mais arroz e ovos';

/** Code is slow the first time that it runs, so this runs the search once before anybody waits for it. */
export function rehearse(index: SearchIndex, purchases: readonly PurchaseStat[], today: string): void {
  search(index, termsOf(REHEARSAL), purchases, today);
}
