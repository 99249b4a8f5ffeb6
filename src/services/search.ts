import type { Term } from '@/core/command/term';
import type { Product } from '@/core/model';
import type { Section } from '@/core/search/section';
import { t } from '@/src/i18n';
import { goTo, screenInFront } from '@/src/navigation/navigator';
import { call } from '@/src/services/backend';
import { heldIn } from '@/src/services/destination';
import { newId } from '@/src/services/ids';
import { rememberProducts } from '@/src/stores/products';
import { useResultsStore, type Picked, type Results } from '@/src/stores/results';
import { showToast } from '@/src/stores/toast';
import type { Destination } from '@/src/types';

export async function searchFor(terms: Term[]): Promise<Section[]> {
  const { sections } = await call('searchProducts', { terms });
  rememberProducts(sections.flatMap(({ matches }) => matches.map(({ product }) => product)));
  return sections;
}

/** A shopper who left the screen `askedFrom` while the search ran is offered the results, and not taken to them. */
export function showResults(
  destination: Destination,
  results: Pick<Results, 'sections' | 'via'> & Partial<Results>,
  askedFrom: string | undefined = screenInFront(),
): void {
  const run = (): void => {
    useResultsStore.setState({ id: newId(), picks: [], ...results }, true);
    goTo('Results', { destination });
  };
  if (askedFrom === screenInFront()) run();
  else showToast('done', t('results.ready'), [{ label: t('results.view'), run }]);
}

/** To be called before the product is added. */
export function pickOf(destination: Destination, section: Section, { sku }: Product): Picked {
  return { section, sku, heldBefore: heldIn(destination).get(sku) ?? 0 };
}

export function notePicks(picked: Picked[]): void {
  useResultsStore.setState(({ picks }) => ({ picks: [...picks, ...picked] }));
}

export function replaceSection(old: Section, found: Section[]): void {
  useResultsStore.setState(({ sections }) => ({ sections: sections.flatMap((each) => (each === old ? found : each)) }));
}

/** For waiting terms that ran without bringing new results, as when the last one was added with no tap. */
export function stopWaiting(done: Results['waiting']): void {
  useResultsStore.setState(({ waiting }) => ({ waiting: waiting === done ? undefined : waiting }));
}
