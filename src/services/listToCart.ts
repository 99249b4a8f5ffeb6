import { MAX_TERMS, termOfText, type Term } from '@/core/command/term';
import type { ListItem } from '@/core/lists/schema';
import type { Choice } from '@/core/model';
import { t } from '@/src/i18n';
import { goTo, screenInFront } from '@/src/navigation/navigator';
import { announceAddition } from '@/src/services/addition';
import { putInCart } from '@/src/services/cart';
import { searchFor, showResults } from '@/src/services/search';
import { useProductsStore } from '@/src/stores/products';
import { showFailure } from '@/src/stores/toast';
import { CART } from '@/src/types';

async function searchInTurns(terms: Term[]): Promise<void> {
  const later = terms.slice(MAX_TERMS);
  const waiting = { message: t('list.waiting', { count: later.length }), search: () => searchInTurns(later) };
  const askedFrom = screenInFront();
  const sections = await searchFor(terms.slice(0, MAX_TERMS));
  showResults(CART, { sections, via: 'list', waiting: later.length > 0 ? waiting : undefined }, askedFrom);
}

/** Adds the unticked products, and opens the cart, or Results for free text. Returns what was left out. */
export async function addListToCart(items: readonly ListItem[]): Promise<string[]> {
  const choices: Choice[] = [];
  const terms: Term[] = [];
  const leftOut: string[] = [];
  for (const { sku, name, quantity } of items.filter(({ checked }) => !checked)) {
    const product = sku === null ? undefined : useProductsStore.getState()[sku];
    if (product) choices.push({ product, quantity });
    else if (product === null) leftOut.push(name);
    else terms.push(termOfText(name, quantity));
  }

  if (choices.length > 0) {
    const report = putInCart(choices, 'list');
    announceAddition(report);
    leftOut.push(...report.unfit.map(({ name }) => name));
  }
  if (terms.length > 0) {
    await searchInTurns(terms).catch((error: unknown) => {
      showFailure(error);
      leftOut.push(...terms.map(({ text }) => text));
    });
  } else if (leftOut.length === 0) {
    goTo('Tabs', { screen: 'Cart' });
  }
  return leftOut;
}
