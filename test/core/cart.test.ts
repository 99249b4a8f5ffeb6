import * as fc from 'fast-check';
import { emptyCart, rejectionOf, surplus, undone, withChange, withProducts } from '@/core/cart';
import { answered, cleared, failed, kept, removalsOf, reopened, sending } from '@/core/handoff/states';

let lastId = 0;
const newId = () => `id${++lastId}`;
const line = (sku, quantity = 1) => ({ id: newId(), sku, quantity, product: { sku, name: sku, price: 1 } });
const change = (cart, step) => withChange(cart, step, newId());
const plus = (cart, ...add) => change(cart, { add }).cart;
const minus = (cart, ...take) => change(cart, { take }).cart;
const cartOf = (...lines) => plus(emptyCart('first'), ...lines);
const undo = (cart, before, after = cart) => undone(cart, before, after, newId());
const counted = (lines) => lines.map(({ sku, quantity }) => `${quantity} ${sku}`);
const contents = (cart) => counted(cart.lines);
const fullCart = () => cartOf(...Array.from({ length: 150 }, (_, index) => line(`p${index}`, 2)));

function resultOf({ lines }, reasons = {}) {
  const rejected = Object.entries(reasons).map(([sku, reason]) => ({ sku, reason }));
  const accepted = lines.map(({ sku }) => sku).filter((sku) => !reasons[sku]);
  const status = accepted.length === 0 ? 'error' : rejected.length === 0 ? 'ok' : 'partial';
  return { lines, handoff: { status, accepted, rejected } };
}
const sent = (cart, reasons?) => answered(sending(cart, 1), resultOf(cart, reasons));
const NO_BREAD = { bread: 'out-of-stock' };

const someLines = fc.array(
  fc.tuple(fc.constantFrom(...'abcde'), fc.integer({ min: 1, max: 99 })).map((pair) => line(...pair)),
);
const someChange = fc.record({ add: someLines, take: someLines }, { requiredKeys: [] });

describe('a change', () => {
  test('raises a product that is there', () => {
    expect(contents(cartOf(line('milk', 2), line('bread'), line('milk', 3)))).toEqual(['5 milk', '1 bread']);
  });

  test('stops a line at 99, and reports what it gained', () => {
    const { cart, added, capped } = change(cartOf(line('milk', 97)), { add: [line('milk', 5)] });
    expect(contents(cart)).toEqual(['99 milk']);
    expect(added).toMatchObject([{ quantity: 2 }]);
    expect(capped).toHaveLength(1);
  });

  test('to a full cart refuses a new product, and still raises an old one', () => {
    const { cart, added, unfit } = change(fullCart(), { add: [line('milk'), line('p0')] });
    expect(cart.lines).toHaveLength(150);
    expect(added).toMatchObject([{ sku: 'p0' }]);
    expect(unfit).toMatchObject([{ sku: 'milk' }]);
  });

  test('that swaps a whole line keeps its position, also in a full cart', () => {
    const { cart, added, taken } = change(fullCart(), { take: [line('p1', 99)], add: [line('milk', 6)] });
    expect(contents(cart).slice(0, 3)).toEqual(['2 p0', '6 milk', '2 p2']);
    expect([counted(added), counted(taken)]).toEqual([['6 milk'], ['2 p1']]);
  });

  test('that has no room for its new product keeps the old one', () => {
    const full = fullCart();
    expect(change(full, { take: [line('p1')], add: [line('milk')] })).toMatchObject({ cart: full, taken: [] });
  });
});

describe('undo', () => {
  test('reverses any change exactly', () => {
    const undoes = fc.property(someLines, someChange, (held, step) => {
      const before = cartOf(...held);
      expect(undo(change(before, step).cart, before).lines).toEqual(before.lines);
    });
    fc.assert(undoes, { seed: 1 });
  });

  test.each([
    ['two were taken', (cart) => minus(cart, line('milk', 2)), ['2 milk']],
    ['four were taken', (cart) => minus(cart, line('milk', 4)), ['1 milk']],
    ['one more was added', (cart) => plus(cart, line('milk')), ['3 milk']],
    ['the line was deleted', (cart) => minus(cart, line('milk', 5)), []],
  ])('of 3 milks added to 2 takes what is still there when %s', (_, edit, expected) => {
    const before = cartOf(line('milk', 2));
    const after = plus(before, line('milk', 3));
    expect(contents(undo(edit(after), before, after))).toEqual(expected);
  });

  test('never makes a 151st line', () => {
    const before = fullCart();
    const after = minus(before, line('p0', 2));
    expect(undo(plus(after, line('milk')), before, after).lines).toHaveLength(150);
  });
});

describe('the hand-off', () => {
  const cart = cartOf(line('milk', 6), line('bread'));

  test('with nothing accepted, it has failed', () => {
    expect(sent(cart, { ...NO_BREAD, milk: 'other' })).toMatchObject({ state: 'failed', lines: cart.lines });
  });

  test('found unanswered at start-up, it has failed', () => {
    expect(reopened(sending(cart, 1))).toMatchObject({ state: 'failed', failure: 'interrupted', lines: cart.lines });
  });

  test('found failed at start-up, it gives no reason that may have passed', () => {
    expect(reopened(failed(cart, 'retailer-unavailable'))).toMatchObject({ state: 'failed', failure: null });
  });

  test('revisions rise when the clock goes back, and when the last one was not saved', () => {
    const first = sending(cart, 5000);
    expect(sending(first, 1000).revision).toBeGreaterThan(first.revision);
    expect(sending(cart, 6000).revision).toBeGreaterThan(first.revision);
  });

  test('an edit makes a sent or failed cart building again, but a new price does not', () => {
    for (const ended of [sent(cart, NO_BREAD), failed(cart, 'timeout')]) {
      expect(plus(ended, line('eggs')).state).toBe('building');
      const repriced = withProducts(ended, [{ sku: 'milk', price: 2 }]);
      expect([repriced.state, repriced.lines[0].product.price]).toEqual([ended.state, 2]);
    }
  });

  test('a cart edited on its way does not count as sent', () => {
    expect(answered(plus(sending(cart, 1), line('eggs')), resultOf(cart)).state).toBe('building');
  });

  test('Keep leaves the lines under the same id, and they can be cleared later', () => {
    const next = kept(sent(cart, NO_BREAD));
    expect(next).toMatchObject({ id: 'first', lines: cart.lines });
    expect(contents(cleared(next, 'second'))).toEqual(['1 bread']);
  });

  test('Clear leaves what was rejected or added since, under a new id', () => {
    const next = cleared(plus(sent(cart, NO_BREAD), line('milk', 2), line('eggs')), 'second');
    expect([next.id, ...contents(next)]).toEqual(['second', '2 milk', '1 bread', '1 eggs']);
    expect(rejectionOf(next, 'bread')).toBe('out-of-stock');
  });

  test('Clear leaves a product that was deleted and added again', () => {
    const edited = plus(minus(sent(cart), line('milk', 6)), line('milk', 2));
    expect(contents(cleared(edited, 'second'))).toEqual(['2 milk']);
  });

  test.each([
    ['Clear', (before) => cleared(before, 'second')],
    ['emptying by hand', (before) => minus(before, ...before.lines)],
  ])('%s starts a new id, and an undo brings the old one back', (_, end) => {
    const before = kept(sent(cart));
    const after = end(before);
    expect(after.id).not.toBe('first');
    expect(removalsOf(plus(after, line('coffee')))).toEqual([]);
    expect(undo(after, before)).toEqual(before);
  });

  test('a cart that was emptied on its way comes back ready to be sent', () => {
    const before = sending(cart, 1);
    expect(undo(minus(before, ...cart.lines), before)).toMatchObject({ id: 'first', state: 'building' });
  });

  test('a swap of the only line keeps the id', () => {
    const swapped = change(sent(cartOf(line('milk', 6))), { take: [line('milk', 6)], add: [line('soya', 6)] }).cart;
    expect([swapped.id, ...counted(removalsOf(swapped))]).toEqual(['first', '6 milk']);
  });

  test('a rejection outlasts its line, until the product is accepted or the cart is cleared', () => {
    const without = minus(sent(cart, NO_BREAD), line('bread'));
    expect(rejectionOf(minus(without, line('milk', 6)), 'bread')).toBe('out-of-stock');
    expect(rejectionOf(sent(without), 'bread')).toBe('out-of-stock');
    expect(rejectionOf(sent(plus(without, line('bread'))), 'bread')).toBeUndefined();
    expect(rejectionOf(cleared(without, 'second'), 'bread')).toBeUndefined();
  });

  test('a rejection of the quantity ends when the line is lowered', () => {
    const rejected = sent(cart, { milk: 'quantity-limit' });
    expect(rejectionOf(plus(rejected, line('milk')), 'milk')).toBe('quantity-limit');
    expect(rejectionOf(minus(rejected, line('milk')), 'milk')).toBeUndefined();
  });

  test('whatever a send removes at the retailer, the cart knew it before', () => {
    const steps = fc.array(
      fc.oneof(someChange, fc.constantFrom('answer', 'lost request', 'lost reply', 'clear', 'undo')),
      { size: 'medium' },
    );
    const foretells = fc.property(steps, (script) => {
      const atRetailer = new Map();
      let now = emptyCart('first');
      let last = [now, now];
      for (const step of script) {
        if (step === 'undo') now = undo(now, ...last);
        else if (step === 'clear' || typeof step === 'object') {
          last = [now, step === 'clear' ? cleared(now, newId()) : change(now, step).cart];
          now = last[1];
        } else if (now.lines.length > 0) {
          expect(surplus(surplus(atRetailer.get(now.id) ?? [], now.lines), removalsOf(now))).toEqual([]);
          if (step !== 'lost request') atRetailer.set(now.id, now.lines);
          now = step === 'answer' ? sent(now) : failed(sending(now, 1), 'timeout');
        }
      }
    });
    fc.assert(foretells, { seed: 1 });
  });
});
