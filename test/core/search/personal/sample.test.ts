import { parseCommand } from '@/core/command/parse';
import { lisbonDay } from '@/core/day';
import { tallyOrders } from '@/core/purchases';
import { buildIndex, search } from '@/core/search';
import { explain } from '@/dev/explain/explain';
import { readSampleCatalogue } from '@/dev/sample/catalogue';
import { habitualOrders } from '@/dev/sample/orders';

const sample = readSampleCatalogue('');
const products = sample.map(({ product }) => product);
const context = {
  index: buildIndex(products),
  purchases: tallyOrders(habitualOrders(sample, products)),
  today: lisbonDay(),
};

/** The usual, or else the first card. */
function offer(command) {
  const [{ matches, usual }] = search(context.index, parseCommand(command).terms, context.purchases, context.today);
  const { product, note, usualQuantity } = matches.find((match) => match.product.sku === usual) ?? matches[0];
  return [product.name, usual !== null, note.kind, usualQuantity];
}

test.each([
  ['leite', 'Leite Meio Gordo Vale Claro', true, 'usual', 6],
  ['fraldas', 'Fraldas Tamanho 4 Miminho', true, 'usual', undefined],
  ['fraldas tamanho 5', 'Fraldas Extra Secas Tamanho 5 Miminho', false, 'brand', undefined],
  ['pizza', 'Pizza Margherita sem Glúten Raiz Viva', false, 'diet', undefined],
])('the habitual sample shopper says "%s" and gets %s', (command, ...expected) => {
  expect(offer(command)).toEqual(expected);
});

test.each([
  ['fraldas', /habit .*in 22 orders.* 2 of the kind's last 8 days, replaced\n/],
  ['pizza', /household +gluten-free\n[^]*taste +2\.00/],
  ['fraldas tamanho 5', /model +Fraldas Tamanho 4 Miminho/],
  ['3 ovos', /amount +3 units, 36 pieces in all, in doubt/],
])('`explain` gives her reasons for "%s"', (command, reason) => {
  expect(explain(command, context, 2).join('\n')).toMatch(reason);
});
