import { DAY_MS } from '@/core/durations';
import { finishDeletions } from '@/functions/src/account/finishDeletions';
import { emailRef, historyRef, signInCodeRef, userRef } from '@/functions/src/firestore';
import { outcome } from '@/test/functions/outcome';
import { bought, expect, freshEmail, test } from '@/test/support/stack';

const cart = { cartId: 'cart', revision: 1, cartSnapshot: [{ sku: 'any', quantity: 1 }] };
const SHOPPER_CALLS = {
  linkCustomer: {},
  getPurchases: { refresh: true },
  getPromotions: { refresh: true },
  syncPurchases: {},
  handoff: cart,
  deleteAccount: {},
};
const OPEN_CALLS = { searchProducts: { terms: [{ text: 'leite' }] }, lookupBarcode: { ean: '96385074' } };

async function expectAllRefused(stack, requests, token, reason) {
  for (const [name, request] of Object.entries(requests)) {
    expect(await outcome(stack.call(name, request, token)), name).toBe(reason);
  }
}

async function expectNothingLeft(stack, { id, email }) {
  expect(await stack.call('accountExists', { id })).toEqual({ exists: false });
  expect(await userRef(id).listCollections()).toEqual([]);
  for (const ref of [emailRef(email), signInCodeRef(email)]) expect((await ref.get()).exists).toBe(false);
  await expect(stack.auth.getUser(id)).rejects.toMatchObject({ code: 'auth/user-not-found' });
}

test.describe('linking', () => {
  test('finds the customer by the verified address, whatever the request says', async ({ stack }) => {
    const [customer, other] = [stack.newCustomer(), stack.newCustomer()];
    const { id, token } = await stack.signIn(customer.email);
    const shopper = await stack.call(
      'linkCustomer',
      { email: other.email, retailerCustomerId: other.customerId },
      token,
    );
    expect(shopper).toMatchObject({ id, email: customer.email, retailerCustomerId: customer.customerId });
    expect((await userRef(id).get()).get('retailerCustomerId')).toBe(customer.customerId);
  });

  test('when refused, leaves the shopper signed in and able to try again', async ({ stack, faults }) => {
    const { token } = await stack.signIn(stack.newCustomer().email);
    faults.retailer(async (c) => c.notFound(), '/lookup');
    expect(await outcome(stack.call('linkCustomer', {}, token))).toBe('link-refused');
    await expectAllRefused(stack, { handoff: cart, getPurchases: { refresh: false } }, token, 'not-linked');
    expect(await outcome(stack.call('searchProducts', OPEN_CALLS.searchProducts, token))).toBe('ok');

    faults.clear();
    expect(await outcome(stack.call('linkCustomer', {}, token))).toBe('ok');
  });

  for (const name of ['linkCustomer', 'getPurchases', 'handoff']) {
    test(`ends at ${name} once the retailer refuses the address, and its purchases go`, async ({ stack }) => {
      const shopper = await stack.newShopper(bought(stack.product('Leite Magro Vale Claro'), 5));
      const search = (token) => stack.call('searchProducts', OPEN_CALLS.searchProducts, token);
      expect(await search(shopper.token)).not.toEqual(await search(undefined));

      stack.shop.customers.find(({ id }) => id === shopper.customerId).email = freshEmail();
      expect(await outcome(stack.call(name, SHOPPER_CALLS[name], shopper.token))).toBe('link-refused');
      await expectAllRefused(stack, { handoff: cart, getPurchases: { refresh: false } }, shopper.token, 'not-linked');
      expect(await search(shopper.token)).toEqual(await search(undefined));
      expect(shopper.basket()).toEqual({});
    });
  }

  test('stands while the retailer cannot answer', async ({ stack, faults }) => {
    const { id, token, customerId } = await stack.newShopper();
    faults.retailer('rubbish');
    expect(await outcome(stack.call('linkCustomer', {}, token))).toBe('retailer-unavailable');
    expect((await userRef(id).get()).get('retailerCustomerId')).toBe(customerId);
  });
});

test('a guest is asked to sign in', async ({ stack }) => {
  await expectAllRefused(stack, SHOPPER_CALLS, undefined, 'sign-in-required');
});

test('a revoked sign-in is asked for again, and its account still exists', async ({ stack }) => {
  const { id, token } = await stack.newShopper();
  // Revoking spares tokens issued in the same second.
  await expect(async () => {
    await stack.auth.revokeRefreshTokens(id);
    await expect(stack.auth.verifyIdToken(token, true)).rejects.toThrow();
  }).toPass();
  await expectAllRefused(stack, SHOPPER_CALLS, token, 'sign-in-required');
  expect(await stack.call('accountExists', { id })).toEqual({ exists: true });
});

test('an address set in Firebase Auth does not capture its real owner', async ({ stack }) => {
  const [squatter, email] = [await stack.signIn(freshEmail()), freshEmail()];
  await stack.auth.updateUser(squatter.id, { email });
  expect((await stack.signIn(email)).id).not.toBe(squatter.id);
});

test.describe('deleting an account', () => {
  test("removes all of that shopper's data, and the old token brings none back", async ({ stack }) => {
    const orders = bought(stack.product('Leite Magro Vale Claro'), 2);
    const [shopper, neighbour] = [await stack.newShopper(orders), await stack.newShopper(orders)];
    await stack.call('handoff', cart, shopper.token);
    await userRef(shopper.id).collection('lists').add({ name: 'Semana' });
    await stack.call('requestCode', { email: shopper.email, language: 'pt-PT' });

    await stack.call('deleteAccount', {}, shopper.token);
    await expectAllRefused(stack, { ...SHOPPER_CALLS, ...OPEN_CALLS }, shopper.token, 'account-deleted');
    await expectNothingLeft(stack, shopper);

    expect((await stack.signIn(shopper.email)).id).not.toBe(shopper.id);
    expect((await stack.call('getPurchases', { refresh: false }, neighbour.token)).purchases).toHaveLength(1);
  });

  for (const name of ['linkCustomer', 'getPurchases', 'handoff']) {
    test(`while ${name} waits for the retailer leaves nothing behind`, async ({ stack, faults }) => {
      const shopper = await stack.newShopper();
      faults.retailer((_, next) => stack.call('deleteAccount', {}, shopper.token).then(next), '/customers');
      expect(await outcome(stack.call(name, SHOPPER_CALLS[name], shopper.token))).toBe('account-deleted');
      await expectNothingLeft(stack, shopper);
    });
  }

  const firstStep = ({ id, email }) =>
    Promise.all([userRef(id), historyRef(id), emailRef(email), signInCodeRef(email)].map((ref) => ref.delete()));

  test('can be finished after it broke halfway', async ({ stack }) => {
    const shopper = await stack.newShopper();
    await stack.call('handoff', cart, shopper.token);
    await firstStep(shopper);

    await stack.call('deleteAccount', {}, shopper.token);
    await expectNothingLeft(stack, shopper);
  });

  for (const [how, begin] of Object.entries({
    'that broke after its first step': firstStep,
    'that broke before its last step': (shopper, { db }) =>
      firstStep(shopper).then(() => db.recursiveDelete(userRef(shopper.id))),
    'in the Firebase console': ({ id }, { auth }) => auth.deleteUser(id),
  })) {
    test(`${how} is finished by the server, which touches no other`, async ({ stack }) => {
      const [shopper, neighbour] = [await stack.newShopper(), await stack.newShopper()];
      await stack.call('handoff', cart, shopper.token);
      await begin(shopper, stack);
      expect(await stack.call('accountExists', { id: shopper.id })).toEqual({ exists: false });

      await finishDeletions(Date.now() + DAY_MS);
      await expectNothingLeft(stack, shopper);
      expect(await outcome(stack.call('handoff', cart, neighbour.token))).toBe('ok');
    });
  }

  test('spares an Auth user whose account is being opened, and one who is no shopper', async ({ stack: { auth } }) => {
    const staff = await auth.createUser({ email: freshEmail(), password: 'password' });
    await finishDeletions(Date.now() + DAY_MS);
    const opening = await auth.createUser({});
    await finishDeletions();
    expect((await auth.getUsers([{ uid: staff.uid }, { uid: opening.uid }])).notFound).toEqual([]);
  });

  test('in the Firebase console is not undone by signing in before the server has finished it', async ({ stack }) => {
    const shopper = await stack.newShopper();
    await stack.auth.deleteUser(shopper.id);
    expect((await stack.signIn(shopper.email)).id).not.toBe(shopper.id);
    expect(await userRef(shopper.id).listCollections()).toEqual([]);
  });
});
