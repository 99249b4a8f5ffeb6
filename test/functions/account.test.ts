import { emailRef, signInCodeRef, userRef } from '@/functions/src/firestore';
import { outcome } from '@/test/functions/outcome';
import { bought, expect, freshEmail, test } from '@/test/support/stack';

const cart = { cartId: 'cart', cartSnapshot: [{ sku: 'any', quantity: 1 }] };
const SHOPPER_CALLS = {
  linkCustomer: {},
  getPurchases: { refresh: true },
  getPromotions: { refresh: true },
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

  test('can be finished after it broke halfway', async ({ stack }) => {
    const shopper = await stack.newShopper();
    await stack.call('handoff', cart, shopper.token);
    await Promise.all([userRef(shopper.id).delete(), emailRef(shopper.email).delete()]);

    await stack.call('deleteAccount', {}, shopper.token);
    await expectNothingLeft(stack, shopper);
  });
});
