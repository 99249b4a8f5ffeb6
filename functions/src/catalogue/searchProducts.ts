import { lisbonDay } from '@/core/day';
import { search } from '@/core/search';
import type { Handler } from '../callable';
import { readStats } from '../purchases/storedHistory';
import { currentSearchIndex } from './currentCatalogue';

/** Writes nothing and must be quick, so it does not ask Firebase Auth whether the token was revoked. */
export const searchProducts: Handler<'searchProducts'> = async ({ terms }, { auth }) => {
  const [index, stats] = await Promise.all([currentSearchIndex(), auth ? readStats(auth.uid) : []]);
  return { sections: search(index, terms, stats, lisbonDay()) };
};
