import { termsOf } from '@/core/command/parse';
import { lisbonDay } from '@/core/day';
import { search } from '@/core/search';
import type { Handler } from '@/functions/src/callable';
import { currentSearchIndex } from '@/functions/src/catalogue/currentCatalogue';
import { NO_HISTORY, readHistory } from '@/functions/src/purchases/storedHistory';

/** Takes the search's main paths: an amount, a typo, and two products in one term. */
const REHEARSAL = '2 leites meio gordo mais iogurtse mais arroz e ovos';

/** Writes nothing and must be quick, so it does not ask Firebase Auth whether the token was revoked. */
export const searchProducts: Handler<'searchProducts'> = async ({ terms }, { auth }) => {
  const [index, { stats }] = await Promise.all([currentSearchIndex(), auth ? readHistory(auth.uid) : NO_HISTORY]);
  // The app sends no terms as it opens. Code is slow the first time that it runs, so let that be now.
  if (terms.length === 0) search(index, termsOf(REHEARSAL), stats, lisbonDay());
  return { sections: search(index, terms, stats, lisbonDay()) };
};
