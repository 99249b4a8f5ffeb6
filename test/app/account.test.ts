import { openBrowserAsync } from 'expo-web-browser';
import { t } from '@/src/i18n';
import { call } from '@/src/services/backend';
import { setPolicyPages } from '@/src/services/policyPages';
import { disk } from '@/test/app/fakes/disk';
import { MILK, server, SHOPPER } from '@/test/app/fakes/server';
import { system } from '@/test/app/fakes/system';
import format1 from '@/test/app/format1.json';
import { button, enter, fill, happen, inAnotherApp, openApp, restartApp, tap, text } from '@/test/app/phone';
import { addedToast, goBack, openAsShopper, openTab, order, signIn } from '@/test/app/shopper';

/** By the last part of a request's path. Each gives the reply, or nothing to let the request through. */
let faults = {};

beforeEach(() => {
  faults = {};
  globalThis.fetch = async (address, options) =>
    faults[new URL(address).pathname.split('/').at(-1)]?.() ?? server.fetch(address, options);
});

const failure = (status, error) => () => Response.json({ error }, { status });
const refusal = (reason, status = 'FAILED_PRECONDITION') => failure(400, { status, details: { reason } });
const once = (fault) => jest.fn().mockImplementationOnce(fault);
const unverified = failure(401, { status: 'UNAUTHENTICATED', message: 'Unauthenticated' });
const openSettings = () => tap(t('settings.title'));

async function expectSignedIn() {
  await openTab('Purchases');
  expect(text(MILK.name)).toBeOnTheScreen();
}

test('the session that the first release stored opens whole', async () => {
  for (const [key, value] of Object.entries(format1)) {
    if (/^(device|firebase)/.test(key)) disk.entries.set(key, JSON.stringify(value));
  }
  await openApp();
  await expectSignedIn();
  await tap('Settings');
  expect(text(SHOPPER.email)).toBeOnTheScreen();
});

describe('the sign-in outlasts', () => {
  test.each([
    [503, 'The service is currently unavailable.'],
    [429, 'Quota exceeded for quota metric'],
    [400, 'QUOTA_EXCEEDED : Exceeded quota for account lookup.'],
  ])('a %i from Auth at start-up', async (status, message) => {
    await openAsShopper();
    faults = { 'accounts:lookup': failure(status, { message }), token: failure(status, { message }) };
    await restartApp();
    faults = {};
    await restartApp();
    await expectSignedIn();
  });

  test.each([
    ['could not be verified', unverified],
    ['ran out on its way', refusal('sign-in-required', 'UNAUTHENTICATED')],
  ])('a token that %s, and the call goes again with a new one', async (_, fault) => {
    await openAsShopper();
    server.requests = [];
    faults.searchProducts = once(fault);
    await order('leite');
    expect(addedToast(MILK)).toBeOnTheScreen();
    expect(server.requests.map(({ name }) => name)).toEqual(['token', 'searchProducts']);
  });

  test('a server that can verify no token', async () => {
    await openAsShopper();
    faults.searchProducts = jest.fn(unverified);
    await order('leite');
    expect(faults.searchProducts).toHaveBeenCalledTimes(2);
    faults = {};
    await restartApp();
    await expectSignedIn();
  });

  test("a guest's call that starts as it begins", async () => {
    await openApp();
    const { getAllKeys } = disk.nativeModule;
    const reading = jest.spyOn(disk.nativeModule, 'getAllKeys').mockImplementationOnce((callback) => {
      void call('accountExists', { id: 'rui' }).finally(() => getAllKeys(callback));
    });
    await signIn();
    reading.mockRestore();
    expect(server.callsOf('accountExists')).toEqual([{ id: 'rui' }]);
    await expectSignedIn();
  });
});

test('a sign-in ends when Auth will not renew its token', async () => {
  await openAsShopper();
  faults = { searchProducts: unverified, token: failure(400, { message: 'TOKEN_EXPIRED' }) };
  await order('leite');
  expect(text(t('signIn.expired'))).toBeOnTheScreen();
});

test('one key serves a whole sign-in, through a restart and a lost reply, and the next sign-in has another', async () => {
  await openApp();
  await enter(t('signIn.email'), SHOPPER.email);
  await restartApp();
  faults['accounts:signInWithCustomToken'] = once(failure(503, { message: 'UNAVAILABLE' }));
  await fill(t('signIn.email'), SHOPPER.email);
  await fill(t('signIn.code'), '123456');
  expect(text(t('reason.unreachable'))).toBeOnTheScreen();
  await tap(t('signIn.confirm'));
  await openSettings();
  await tap(t('settings.signOut'));
  await signIn();

  const [first, next] = server.callsOf('requestCode').map(({ signInKey }) => signInKey);
  expect(server.callsOf('confirmCode').map(({ signInKey }) => signInKey)).toEqual([first, first, next]);
  expect(next).not.toBe(first);
});

describe('a shopper whom the retailer refuses', () => {
  const why = () => text(new RegExp(t('account.refused', { email: SHOPPER.email })));

  beforeEach(async () => {
    faults.linkCustomer = refusal('link-refused');
    await openAsShopper();
  });

  test('still sees why, and for which address, after a restart with no network', async () => {
    system.isConnected = false;
    await restartApp();
    expect(why()).toBeOnTheScreen();
    expect(button(t('account.anotherAddress'))).toBeOnTheScreen();

    await happen(() => system.setConnected(true));
    expect(why()).not.toHaveTextContent(t('reason.offline'), { exact: false });
  });

  test('is linked on coming back from registering at the shop', async () => {
    await inAnotherApp(() => (faults = {}));
    expect(why()).toBeNull();
    await expectSignedIn();
  });
});

test('a retailer that finds the customer but not their orders is not asked without end', async () => {
  // It relents in the end, so that a circle fails this test and does not hang it.
  const noOrders = () => (server.callsOf('linkCustomer').length < 5 ? refusal('not-linked')() : undefined);
  faults = { getPurchases: noOrders, getPromotions: noOrders };
  await openAsShopper();
  await openTab('Purchases');
  await openTab('Purchases');
  expect(text(t('account.unlinked'))).toBeOnTheScreen();
  expect(server.callsOf('linkCustomer')).toHaveLength(2);
});

test('signing out asks first when only unanswered requests would be lost', async () => {
  await openAsShopper();
  await order('leite mais manteiga');
  await goBack();
  await openSettings();
  await tap(t('settings.signOut'));
  expect(text(t('settings.losesRequests'))).toBeOnTheScreen();
});

test("Sign-in and Settings open the publisher's pages", async () => {
  const pages = { privacy: 'https://example.com/privacidade', deletion: 'https://example.com/apagar' };
  setPolicyPages(pages);
  await openApp();
  for (const page of Object.keys(pages)) await tap(t(`account.${page}`));
  await tap(t('signIn.guest'));
  await openSettings();
  for (const page of Object.keys(pages)) await tap(t(`account.${page}`));
  expect(openBrowserAsync.mock.calls.flat()).toEqual([...Object.values(pages), ...Object.values(pages)]);
});
