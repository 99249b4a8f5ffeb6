import { findByBarcode, indexBarcodes } from '@/core/barcode';
import { fold } from '@/core/text';
import { system } from '@/test/app/fakes/system';
import { Account } from '@/test/core/lists/account';

const PLAIN = { brand: 'Serra', size: '1 un', price: 2, promoPrice: null, promoEnds: null, imageUrl: '', category: '' };

export const MILK = { ...PLAIN, sku: 'milk', name: 'Leite Meio-Gordo', ean: ['5601234567892'] };
/** Its code is the UPC-A 036000291452, as a catalogue writes it. */
export const BUTTER = { ...PLAIN, sku: 'butter', name: 'Manteiga com Sal', ean: ['0036000291452'], promoPrice: 1.5 };
const PRODUCTS = [MILK, BUTTER];

const CREATED_AT = '2027-01-01T10:00:00.000Z';
export const SHOPPER = { id: 'ana', email: 'ana@example.com', retailerCustomerId: 'c1', createdAt: CREATED_AT };
export const BASKET = { appUrl: 'loja://cesto', webUrl: 'https://loja.example/cesto' };

const ID_TOKEN = `header.${btoa(JSON.stringify({ sub: SHOPPER.id, iat: 0, exp: 3600 }))}.signature`;
const bought = (product) => ({ sku: product.sku, name: product.name, count: 3, lastPurchased: '2027-01-01', product });

const AUTH = {
  'accounts:signInWithCustomToken': { idToken: ID_TOKEN, refreshToken: 'refresh', expiresIn: '3600' },
  'accounts:lookup': { users: [{ localId: SHOPPER.id }] },
  token: { access_token: ID_TOKEN, refresh_token: 'refresh', expires_in: '3600' },
};

const FUNCTIONS = {
  requestCode: () => ({ resendAfterSeconds: 30 }),
  confirmCode: () => ({ token: 'custom', shopper: SHOPPER }),
  linkCustomer: () => SHOPPER,
  accountExists: () => ({ exists: true }),
  searchProducts: ({ terms }) => ({
    sections: terms.map((term, termIndex) => {
      const found = PRODUCTS.filter(({ name }) => fold(name).startsWith(fold(term.text)));
      const match = { score: 1, bought: 0, units: term.quantity, isAmountInDoubt: false };
      return {
        termIndex,
        term,
        matches: found.map((product) => ({ product, ...match })),
        usual: found[0]?.sku ?? null,
      };
    }),
  }),
  lookupBarcode: ({ ean }) => ({ product: findByBarcode(indexBarcodes(PRODUCTS), ean) }),
  getPurchases: () => ({ purchases: PRODUCTS.map(bought) }),
  getPromotions: () => ({ purchases: [bought(BUTTER)], count: 1 }),
  syncPurchases: () => ({ hasChanged: false }),
  handoff: ({ cartSnapshot }) => {
    const accepted = cartSnapshot.map(({ sku }) => sku);
    return { id: 'h1', cartSnapshot, accepted, rejected: [], status: 'ok', createdAt: CREATED_AT, ...BASKET };
  },
  syncLists: (request) => server.lists.call(request),
};

/** Answers the Firebase SDK's requests in memory. */
export const server = {
  requests: [],
  lists: new Account(),
  isHung: false,
  /** Functions that answer in place of the usual ones, until the test ends. */
  functions: {},

  reset() {
    Object.assign(server, { requests: [], lists: new Account(), isHung: false, functions: {} });
  },

  /** What each call of one function sent. */
  callsOf: (name) => server.requests.filter((call) => call.name === name).map(({ body }) => JSON.parse(body).data),

  async fetch(address, { body }) {
    if (!system.isConnected) throw new TypeError('Network request failed');
    const name = new URL(address).pathname.split('/').at(-1);
    server.requests.push({ name, body });
    if (server.isHung) await new Promise(() => {});
    const reply = AUTH[name] ?? { result: await (server.functions[name] ?? FUNCTIONS[name])(JSON.parse(body).data) };
    return { ok: true, status: 200, json: async () => reply };
  },
};
