import type { Term } from '@/core/command/term';
import type { Section } from '@/core/search/section';
import { goTo } from '../navigation/navigator';
import { rememberProducts } from '../stores/products';
import { useResultsStore, type Results } from '../stores/results';
import type { Destination } from '../types';
import { call } from './backend';
import { heldIn } from './destination';
import { newId } from './ids';

export async function searchFor(terms: Term[]): Promise<Section[]> {
  const { sections } = await call('searchProducts', { terms });
  rememberProducts(sections.flatMap(({ matches }) => matches.map(({ product }) => product)));
  return sections;
}

export function showResults(
  destination: Destination,
  results: Pick<Results, 'sections' | 'via'> & Partial<Results>,
): void {
  useResultsStore.setState({ id: newId(), heldBefore: heldIn(destination), ...results }, true);
  goTo('Results', { destination });
}

export function replaceSection(old: Section, found: Section[]): void {
  useResultsStore.setState(({ sections }) => ({ sections: sections.flatMap((each) => (each === old ? found : each)) }));
}
