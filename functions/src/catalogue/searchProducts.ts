import { lisbonDay } from '@/core/day';
import { search } from '@/core/search';
import { rehearse } from '@/core/search/rehearsal';
import type { Handler } from '@/functions/src/callable';
import { currentSearchIndex } from '@/functions/src/catalogue/currentCatalogue';
import { NO_HISTORY, readHistory } from '@/functions/src/purchases/storedHistory';

/** Writes nothing and must be quick, so it does not ask Firebase Auth whether the token was revoked. */
export const searchProducts: Handler<'searchProducts'> = async ({ terms }, { auth }) => {
  const [index, { stats }] = await Promise.all([currentSearchIndex(), auth ? readHistory(auth.uid) : NO_HISTORY]);
  // The app sends no terms as it opens.
  if (terms.length === 0) rehearse(index, stats, lisbonDay());
  return { sections: search(index, terms, stats, lisbonDay()) };
};
