import { CART } from '@/core/destination';
import { edited, inverse, nextAskedAt, repeatedBy } from '@/core/requests/collection';
import { opened, replacementOf, waiting, withAnswer } from '@/core/requests/states';
import { choose, keepAsText, swap } from '@/core/requests/steps';
import { bulkChoice, checklistOf, shownMatches, topSection } from '@/core/requests/visit';

const term = (text, quantity = 1) => ({ text, quantity, promoOnly: false });
const match = (sku, more = {}) => ({
  product: { sku },
  score: 1,
  bought: 0,
  units: 1,
  isAmountInDoubt: false,
  ...more,
});
const section = (text, more = {}) => ({ termIndex: 0, term: term(text), matches: [match(text)], usual: null, ...more });
const asked = (text, askedAt = 1, position = 0) =>
  waiting(term(text), { destination: CART, via: 'text', askedAt }, position, text);
const open = (text, more?, askedAt?) => opened(asked(text, askedAt), [section(text, more)], '2027-01-09', () => '')[0];

const VISIT = { destination: CART, since: 0, unfolded: [], expanded: [], swapping: null };
const checklist = (put, visit = {}) => checklistOf(edited({}, { put }), { ...VISIT, ...visit });
const texts = (requests) => requests.map((request) => request.term.text);
const skus = (matches) => matches.map(({ product }) => product.sku);

describe('the checklist', () => {
  test('has the newest command first, and the parts of a divided term in its place', () => {
    const parts = opened(asked('leite ovos', 2), [section('leite'), section('ovos')], '2027-01-09', () => 'new');
    expect(texts(checklist([asked('sal', 2, 1), open('arroz'), ...parts]).sections)).toEqual([
      'leite',
      'ovos',
      'sal',
      'arroz',
    ]);
  });

  test("keeps earlier visits' requests apart, and leaves out their answers and other destinations", () => {
    const onList = { ...open('chá', {}, 5), destination: { kind: 'list', listId: 'a' } };
    const requests = [open('arroz'), withAnswer(open('sal'), 'sal', 1), open('mel', {}, 5), onList];
    const { sections, earlier, answers } = checklist(requests, { since: 5 });
    expect([texts(sections), texts(earlier), answers]).toEqual([['mel'], ['arroz'], []]);
  });

  test('counts positions in the first section that still needs a card', () => {
    const visit = { ...VISIT, unfolded: ['sal'] };
    const requests = [
      withAnswer(open('sal', {}, 4), 'sal', 1),
      open('wasabi', { matches: [] }, 3),
      asked('chá', 2),
      open('mel'),
    ];
    expect(topSection(checklist(requests, visit), visit).id).toBe('mel');
  });

  test("always shows the usual's card", () => {
    const request = open('leite', { matches: ['a', 'b', 'c', 'd'].map((sku) => match(sku)), usual: 'd' });
    expect(skus(shownMatches(request, 2))).toEqual(['a', 'd']);
    expect(skus(shownMatches(request, Infinity))).toEqual(['a', 'b', 'c', 'd']);
  });
});

describe('the one button', () => {
  const offer = (...requests) => {
    const bulk = bulkChoice(checklist(requests));
    return bulk && [bulk.of, ...skus(bulk.cards.map((card) => card.match))];
  };

  test('adds the usuals first, also one that is not the first card', () => {
    const milk = open('leite', { matches: [match('old', { bought: 30 }), match('new', { bought: 5 })], usual: 'new' });
    expect(offer(milk, open('sal'), open('mel'))).toEqual(['usuals', 'new']);
  });

  test('then offers the first cards of several sections, but none that is in doubt', () => {
    const doubtful = [
      open('iogurtes', { matches: [match('iogurtes', { isAmountInDoubt: true })] }),
      open('café', { isContested: true }),
      open('bananas verdinhas', { leftOut: 'verdinhas' }),
    ];
    expect(offer(open('sal'), ...doubtful, open('mel', { usual: 'mel' }))).toEqual(['firsts', 'sal', 'mel']);
    expect(offer(open('sal'))).toBeNull();
  });
});

describe('a step', () => {
  const [dozen, half] = [match('dozen'), match('half', { units: 2 })];
  const eggs = open('ovos', { matches: [dozen, half] });

  test.each([
    [1, 2],
    [3, 3],
  ])('swaps %i boxes of a dozen for %i of half a dozen', (had, gets) => {
    const old = { sku: 'dozen', quantity: had };
    expect(swap({ request: withAnswer(eggs, 'dozen', had), match: half }, old)).toMatchObject({
      take: [old],
      add: [{ product: half.product, quantity: gets }],
      put: [{ answers: [{ sku: 'half', quantity: gets }] }],
    });
  });

  test('takes the whole of the line that its request replaces', () => {
    const request = { ...eggs, term: replacementOf({ sku: 'gone', name: 'Ovos L' }, 2) };
    expect(choose({ request, match: half })).toMatchObject({
      take: [{ sku: 'gone', quantity: 99 }],
      add: [{ quantity: 2 }],
    });
  });

  test('keeps words as text with their quantity apart', () => {
    const request = { ...eggs, term: { text: 'café', quantity: 2, numeral: 'dois', promoOnly: true } };
    expect(keepAsText(request).texts).toEqual([{ name: 'café em promoção', quantity: 2 }]);
  });

  test('has an inverse that restores what it changed, dropped or made', () => {
    const before = edited({}, { put: [eggs, open('sal')] });
    const edit = { put: [withAnswer(eggs, 'half', 2), open('mel')], drop: [open('sal')] };
    expect(edited(edited(before, edit), inverse(before, edit))).toEqual(before);
  });
});

test('a command is the newest also after the clock was set back', () => {
  expect(nextAskedAt({ sal: asked('sal', 900) }, 5)).toBe(901);
});

test('only the same words in the same quantity repeat a request', () => {
  const requests = edited({}, { put: [open('pão'), open('leite')] });
  expect(texts(repeatedBy(requests, CART, [term('pao'), term('leite', 2)]))).toEqual(['pão']);
});
