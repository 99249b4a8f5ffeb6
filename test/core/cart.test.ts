import * as fc from 'fast-check';
import { emptyCart, withLines, withoutUnits, withProducts } from '@/core/cart';
import { answered, cleared, failed, kept, reopened, sending } from '@/core/handoff/states';

let lastId = 0;
const line = (sku, quantity = 1) => ({ id: `line${++lastId}`, sku, quantity, product: { sku, price: 1 } });
const cartOf = (...lines) => withLines(emptyCart('first'), lines).cart;
const contents = (cart) => cart.lines.map(({ sku, quantity }) => `${quantity} ${sku}`);
const sent = (cart, status, accepted) =>
  answered(sending(cart), { lines: cart.lines, handoff: { status, accepted, rejected: [] } });

describe('adding', () => {
  test('a product that is there gains the quantity', () => {
    expect(contents(cartOf(line('milk', 2), line('bread'), line('milk', 3)))).toEqual(['5 milk', '1 bread']);
  });

  test('a line stops at 99, and reports what it gained', () => {
    const { cart, added, capped } = withLines(cartOf(line('milk', 97)), [line('milk', 5)]);
    expect(contents(cart)).toEqual(['99 milk']);
    expect(added).toMatchObject([{ quantity: 2 }]);
    expect(capped).toHaveLength(1);
  });

  test('a full cart refuses a new product, and still raises an old one', () => {
    const full = cartOf(...Array.from({ length: 150 }, (_, index) => line(`p${index}`)));
    const { cart, added, unfit } = withLines(full, [line('milk'), line('p0')]);
    expect(cart.lines).toHaveLength(150);
    expect(added).toMatchObject([{ sku: 'p0' }]);
    expect(unfit).toMatchObject([{ sku: 'milk' }]);
  });

  test('undo takes back exactly what was added', () => {
    const lines = fc.array(
      fc.tuple(fc.constantFrom(...'abcde'), fc.integer({ min: 1, max: 99 })).map((pair) => line(...pair)),
    );
    const undoes = fc.property(lines, lines, (held, more) => {
      const before = cartOf(...held);
      const { cart, added } = withLines(before, more);
      expect(withoutUnits(cart, added).lines).toEqual(before.lines);
    });
    fc.assert(undoes, { seed: 1 });
  });
});

describe('the hand-off', () => {
  const cart = cartOf(line('milk', 6), line('bread'));

  test('with nothing accepted, it has failed', () => {
    expect(sent(cart, 'error', [])).toMatchObject({ state: 'failed', lines: cart.lines });
  });

  test('found unanswered at start-up, it has failed', () => {
    expect(reopened(sending(cart))).toMatchObject({ state: 'failed', failure: 'interrupted', lines: cart.lines });
  });

  test('an edit makes a sent or failed cart building again, but a new price does not', () => {
    for (const settled of [sent(cart, 'partial', ['milk']), failed(cart, 'timeout')]) {
      expect(withLines(settled, [line('eggs')]).cart.state).toBe('building');
      const repriced = withProducts(settled, [{ sku: 'milk', price: 2 }]);
      expect([repriced.state, repriced.lines[0].product.price]).toEqual([settled.state, 2]);
    }
  });

  test('a cart edited on its way does not count as sent', () => {
    const edited = withLines(sending(cart), [line('eggs')]).cart;
    expect(answered(edited, { lines: cart.lines, handoff: { status: 'ok', rejected: [] } }).state).toBe('building');
  });

  test('Keep leaves the lines under the same id, and they can be cleared later', () => {
    const next = kept(sent(cart, 'partial', ['milk']));
    expect(next).toMatchObject({ id: 'first', lines: cart.lines });
    expect(contents(cleared(next, 'second'))).toEqual(['1 bread']);
  });

  test('Clear leaves what was rejected or added since, under a new id', () => {
    const edited = withLines(sent(cart, 'partial', ['milk']), [line('milk', 2), line('eggs')]).cart;
    const next = cleared(edited, 'second');
    expect([next.id, ...contents(next)]).toEqual(['second', '2 milk', '1 bread', '1 eggs']);
  });

  test('Clear leaves a product that was deleted and added again', () => {
    const emptied = withoutUnits(sent(cart, 'ok', ['milk', 'bread']), cart.lines);
    expect(contents(cleared(withLines(emptied, [line('milk', 2)]).cart, 'second'))).toEqual(['2 milk']);
  });
});
