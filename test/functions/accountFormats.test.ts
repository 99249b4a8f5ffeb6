import { readFileSync } from 'node:fs';
import { HOUR_MS } from '@/core/durations';
import { idTokenFor } from '@/dev/stack/authEmulator';
import { finishDeletions } from '@/functions/src/account/finishDeletions';
import { callerRef, signInCodeRef } from '@/functions/src/firestore';
import { outcome } from '@/test/functions/outcome';
import { expect, test } from '@/test/support/stack';

const SHOPPER = {
  id: '5o4OTUh1HIlymRURWnaH',
  email: 'primeira@example.com',
  retailerCustomerId: 'f4c7c0522edb',
  createdAt: '2027-01-09T04:17:20.618Z',
};
/** It was asked for from 192.0.2.77, and has had one wrong try. */
const CODE = '195066';
const confirm = (stack, code) => stack.call('confirmCode', { email: SHOPPER.email, code, signInKey: 'key' });

// Servers hold this data today. Never edit account.format1.json: when these fail, the functions need to migrate it.
test.describe('an account as the first release stored it', () => {
  test.beforeEach(async ({ stack }) => {
    const documents = JSON.parse(readFileSync(`${__dirname}/account.format1.json`, 'utf8'), (_, value) => {
      if (value.base64) return Buffer.from(value.base64, 'base64');
      return value.timestamp ? new Date(value.timestamp) : value;
    });
    for (const [path, data] of Object.entries(documents)) await stack.db.doc(path).set(data);
    await stack.auth.createUser({ uid: SHOPPER.id });
    const now = Date.now();
    await signInCodeRef(SHOPPER.email).update({ requests: [now], 'code.requestedAt': now });
  });

  test.afterEach(({ stack }) => stack.auth.deleteUser(SHOPPER.id));

  test('opens whole, with the code that was on its way', async ({ stack, faults }) => {
    await finishDeletions();
    const { shopper, token } = await confirm(stack, CODE);
    expect(shopper).toEqual(SHOPPER);

    faults.retailer('rubbish');
    const { purchases } = await stack.call('getPurchases', { refresh: false }, await idTokenFor(stack.ports, token));
    expect(purchases).toMatchObject([{ name: 'Leite Magro Vale Claro', count: 2 }]);
  });

  test("keeps its wrong tries, and its network's count", async ({ stack }) => {
    for (let time = 0; time < 4; time++) expect(await outcome(confirm(stack, '000000'))).toBe('wrong-code');
    expect(await outcome(confirm(stack, CODE))).toBe('too-many-tries');

    const hour = Math.floor(Date.parse(SHOPPER.createdAt) / HOUR_MS);
    expect((await callerRef('192.0.2.77', hour).get()).get('requests')).toBe(1);
  });
});
