import * as fc from 'fast-check';
import { CART } from '@/core/destination';
import { Refusal } from '@/core/refusal';
import * as backend from '@/src/services/backend';
import { runCommand } from '@/src/services/command';
import { addCards, dismissRequests } from '@/src/services/requests/answer';
import { unansweredIn } from '@/src/services/requests/record';
import { resume, resumeDue } from '@/src/services/requests/resume';
import { scan } from '@/src/services/requests/scans';
import { restoreSavedData } from '@/src/services/startup';
import { currentCart } from '@/src/stores/cart';
import { usePendingStore } from '@/src/stores/requests';
import { disk } from '@/test/app/fakes/disk';
import { MILK } from '@/test/app/fakes/server';

/** Every word and code is asked for once, and has products of its own, whose skus start with it. */
class Shopping {
  asked = new Map();
  dismissed = new Set();
  network = 'fine';
  underWay = [];
  lastChange = null;

  constructor() {
    const product = (sku) => ({ ...MILK, sku, name: sku });
    const reply = async (work) => {
      if (this.network === 'slow') await new Promise((resolve, reject) => this.underWay.push({ resolve, reject }));
      else if (this.network !== 'fine') throw new Refusal(this.network);
      return work();
    };
    const section = (term, termIndex) => {
      const { finds } = this.asked.get(term.text);
      const match = { score: 1, bought: 0, units: term.quantity, isAmountInDoubt: false };
      const matches =
        finds === 'nothing' ? [] : ['a', 'b'].map((end) => ({ ...match, product: product(`${term.text}-${end}`) }));
      return { termIndex, term, matches, usual: finds === 'usual' ? `${term.text}-b` : null };
    };
    const functions = {
      searchProducts: ({ terms }) => reply(() => ({ sections: terms.map(section) })),
      lookupBarcode: ({ ean }) =>
        reply(() => ({ product: this.asked.get(ean).finds === 'nothing' ? null : product(`${ean}-a`) })),
    };
    jest.spyOn(backend, 'call').mockImplementation((name, request) => functions[name](request));
  }

  /** Whatever was under way dies with the process. */
  async restart() {
    Object.assign(this, { underWay: [], lastChange: null });
    usePendingStore.setState({ ids: [] });
    await Promise.all([restoreSavedData(), jest.advanceTimersByTimeAsync(10)]);
    this.catchUp();
  }

  catchUp() {
    void resumeDue().then(([outcome]) => this.noteScans(outcome));
  }

  /** Undoing a command or a scan dismisses what it asked for. */
  noteAsking(words, undo) {
    if (undo) this.lastChange = () => [undo(), words.forEach((word) => this.dismissed.add(word))];
  }

  noteScans(outcome) {
    this.noteAsking(
      outcome?.added?.map(({ name }) => name.split('-')[0]),
      outcome?.undo,
    );
  }

  newWord(thing, spell) {
    const word = spell(this.asked.size);
    this.asked.set(word, thing);
    return word;
  }

  async step([action, value]) {
    const unanswered = unansweredIn(CART);
    if (action === 'command') {
      const inLetters = (count) => `xq${String(count).replace(/\d/g, (digit) => 'bcdfghjklm'[digit])}z`;
      const words = value.map((thing) => this.newWord(thing, inLetters));
      const raw = words.map((word, index) => `${value[index].quantity} ${word}`).join(' mais ');
      void runCommand({ raw, source: 'text', createdAt: new Date().toISOString() }, { destination: CART }).then(
        (outcome) => {
          // The shopper may have dealt with some of them while the search ran.
          const own = (outcome.requests ?? outcome.cards?.map(({ request }) => request))?.map(({ term }) => term.text);
          this.noteAsking(own, outcome.undo ?? outcome.changed?.undo);
        },
      );
    } else if (action === 'scan') {
      const code = this.newWord({ ...value, quantity: 1 }, (count) => String(5_600_000_000_000 + count));
      void scan(code, CART).then((outcome) => this.noteScans(outcome));
    } else if (action === 'choose') {
      const open = unanswered.filter(({ state, matches }) => state === 'open' && matches.length > 0).slice(0, value);
      const outcome = addCards(open.map((request) => ({ request, match: request.matches[0] })));
      if (outcome) this.lastChange = outcome.changed.undo;
    } else if (action === 'dismiss' && unanswered.length > 0) {
      const { names, undo } = dismissRequests(unanswered.slice(-value));
      names.forEach((name) => this.dismissed.add(name));
      this.lastChange = () => [undo(), names.forEach((name) => this.dismissed.delete(name))];
    } else if (action === 'undo') {
      this.lastChange?.();
      this.lastChange = null;
    } else if (action === 'retry') {
      void resume(unanswered.filter(({ state }) => state === 'waiting')).then(([outcome]) => this.noteScans(outcome));
    } else if (action === 'network') {
      this.network = value;
      this.catchUp();
    } else if (action === 'reply') {
      this.underWay
        .splice(-value)
        .reverse()
        .forEach(({ resolve }) => resolve());
    } else if (action === 'time out') {
      this.underWay.shift()?.reject(new Refusal('timeout'));
    } else if (action === 'restart') {
      await this.restart();
    }
    await jest.advanceTimersByTimeAsync(0);
  }

  expectNothingLost() {
    const shown = unansweredIn(CART).map(({ term }) => term.text);
    const wrong = [];
    for (const [word, { quantity }] of this.asked) {
      const lines = currentCart().lines.filter(({ sku }) => sku.startsWith(`${word}-`));
      const fates = [
        ...lines.map((line) => `added ${line.quantity}`),
        ...shown.filter((text) => text === word).map(() => 'shown'),
        ...(this.dismissed.has(word) ? ['dismissed'] : []),
      ];
      if (![`added ${quantity}`, 'shown', 'dismissed'].includes(fates.join())) wrong.push({ word, quantity, fates });
    }
    expect(wrong).toEqual([]);
  }
}

const thing = fc.record({
  finds: fc.constantFrom('usual', 'several', 'nothing'),
  quantity: fc.integer({ min: 1, max: 6 }),
});
const few = fc.integer({ min: 1, max: 12 });
const action = fc.oneof(
  ...[
    ['command', fc.array(thing, { minLength: 1, maxLength: 1 })],
    ['command', fc.array(thing, { minLength: 2, maxLength: 13, size: 'max' })],
    ['scan', thing],
    ['choose', few],
    ['dismiss', few],
    ['network', fc.constantFrom('fine', 'slow', 'slow', 'unreachable', 'offline')],
    ['reply', few],
    ['time out'],
    ['undo'],
    ['retry'],
    ['restart'],
  ].map(([name, value = fc.constant(null)]) => fc.tuple(fc.constant(name), value)),
);

test('all that is asked for is added once, still shown, or dismissed by the shopper', async () => {
  const property = fc.asyncProperty(fc.array(action, { maxLength: 25, size: 'max' }), async (actions) => {
    disk.reset();
    const shopping = new Shopping();
    for (const next of [['restart'], ...actions, ['network', 'fine'], ['retry'], ['reply', Infinity]]) {
      await shopping.step(next);
      shopping.expectNothingLost();
    }
    expect(unansweredIn(CART).filter(({ state }) => state === 'waiting')).toEqual([]);
  });
  await fc.assert(property, { seed: 9, numRuns: 150 });
});
