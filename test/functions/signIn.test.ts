import { HOUR_MS, MINUTE_MS } from '@/core/durations';
import { callerRef, signInCodeRef } from '@/functions/src/firestore';
import { outcome } from '@/test/functions/outcome';
import { test as base, expect, freshEmail } from '@/test/support/stack';

const test = base.extend({
  /** Someone at the sign-in screen, with an address of their own. */
  async visitor({ stack }, provide) {
    const email = freshEmail();
    const code = () => stack.inbox.codeFor(email);
    const confirm = (digits) => outcome(stack.call('confirmCode', { email, code: digits }));
    await provide({
      email,
      code,
      confirm,
      guess: () => confirm(code() === '000000' ? '111111' : '000000'),
      ask: (language = 'pt-PT') => outcome(stack.call('requestCode', { email, language })),
      mails: () => stack.inbox.mails.filter(({ to }) => to === email),
      /** Moves the stored times back, since the emulator's clock cannot be moved forward. */
      async wait(minutes) {
        const stored = (await signInCodeRef(email).get()).data();
        const earlier = (time) => time - minutes * MINUTE_MS;
        await signInCodeRef(email).update({
          requests: stored.requests.map(earlier),
          'code.requestedAt': earlier(stored.code.requestedAt),
        });
      },
    });
  },
});

const atOnce = async (times, call) => (await Promise.all(Array.from({ length: times }, () => call()))).sort();

test('an address and a code, however typed, lead to the same account again at once', async ({ stack, visitor }) => {
  const { id } = await stack.signIn(visitor.email);

  const email = ` ${visitor.email.toUpperCase()} `;
  await stack.call('requestCode', { email, language: 'pt-PT' });
  const { shopper } = await stack.call('confirmCode', { email, code: visitor.code().replace(/.../, ' $& ') });
  expect(shopper).toEqual({ id, email: visitor.email, retailerCustomerId: null, createdAt: expect.any(String) });
});

test('codes that were used never count against the address', async ({ visitor }) => {
  for (let time = 0; time < 7; time++) {
    await visitor.ask();
    expect(await visitor.confirm(visitor.code())).toBe('ok');
  }
});

for (const [language, subject] of [
  ['pt-PT', 'é o seu código Dito e Cesto'],
  ['en-GB', 'is your Dito e Cesto code'],
]) {
  test(`the mail can be in ${language}`, async ({ visitor }) => {
    await visitor.ask(language);
    expect(visitor.mails()).toMatchObject([{ subject: `${visitor.code()} ${subject}` }]);
  });
}

test('a malformed address or code is named', async ({ stack, visitor }) => {
  for (const email of ['', 'ana', 'a@example.com, b@example.com', `${'a'.repeat(300)}@example.com`]) {
    expect(await outcome(stack.call('requestCode', { email, language: 'pt-PT' }))).toBe('invalid-email');
  }
  expect(await visitor.confirm('12345')).toBe('invalid-code');
  expect(await outcome(stack.call('confirmCode', null))).toBe('invalid-request');
});

test('the right code works after four wrong ones, and only once', async ({ visitor }) => {
  await visitor.ask();
  for (let time = 0; time < 4; time++) expect(await visitor.guess()).toBe('wrong-code');
  expect(await visitor.confirm(visitor.code())).toBe('ok');
  expect(await visitor.confirm(visitor.code())).toBe('expired-code');
});

test('a code sent twice at once signs in once', async ({ visitor }) => {
  await visitor.ask();
  expect(await atOnce(2, () => visitor.confirm(visitor.code()))).toEqual(['expired-code', 'ok']);
});

test('five wrong tries kill a code, also in parallel, and a new code starts afresh', async ({ visitor }) => {
  await visitor.ask();
  for (let time = 0; time < 3; time++) await visitor.guess();
  expect(await atOnce(4, visitor.guess)).toEqual(['too-many-tries', 'too-many-tries', 'wrong-code', 'wrong-code']);
  expect(await visitor.confirm(visitor.code())).toBe('too-many-tries');

  await visitor.wait(1);
  await visitor.ask();
  expect(await visitor.confirm(visitor.code())).toBe('ok');
});

test('a code lasts ten minutes', async ({ visitor }) => {
  await visitor.ask();
  await visitor.wait(9);
  expect(await visitor.guess()).toBe('wrong-code');
  await visitor.wait(1);
  expect(await visitor.confirm(visitor.code())).toBe('expired-code');
});

test('a new code replaces the last', async ({ visitor }) => {
  await visitor.ask();
  const first = visitor.code();
  await visitor.wait(1);
  await visitor.ask();
  expect(await visitor.confirm(first)).toBe('wrong-code');
});

test('asking again straight away sends no second mail, and the first code stands', async ({ visitor }) => {
  expect([await visitor.ask(), await visitor.ask()]).toEqual(['ok', 'ok']);
  expect(visitor.mails()).toHaveLength(1);
  expect(await visitor.confirm(visitor.code())).toBe('ok');
});

test('an address gets five unused codes an hour, and fifteen a day', async ({ visitor }) => {
  for (let hour = 0; hour < 3; hour++) {
    for (let time = 0; time < 5; time++) {
      expect(await visitor.ask()).toBe('ok');
      await visitor.wait(1);
    }
    expect(await visitor.ask()).toBe('too-many-requests');
    await visitor.wait(60);
  }
  expect(await visitor.ask()).toBe('too-many-requests');
  await visitor.wait(24 * 60);
  expect(await visitor.ask()).toBe('ok');
});

for (const { kind, network, addresses, neighbour } of [
  { kind: 'IPv4', network: '192.0.2.1', addresses: ['192.0.2.1', '::ffff:192.0.2.1'], neighbour: '192.0.2.2' },
  {
    kind: 'IPv6',
    network: '32.1.13.184.0.0.0.0',
    addresses: ['2001:db8::1', '2001:db8::2'],
    neighbour: '2001:db8:0:1::1',
  },
]) {
  test(`an ${kind} caller gets 1,000 codes an hour, whatever address it claims`, async ({ stack }) => {
    const ask = (forwardedFor) =>
      outcome(
        stack.call('requestCode', { email: freshEmail(), language: 'pt-PT' }, undefined, {
          'X-Forwarded-For': forwardedFor,
        }),
      );
    // The next hour's counter too, in case this one ends meanwhile.
    const hour = Math.floor(Date.now() / HOUR_MS);
    const count = (requests) => Promise.all([hour, hour + 1].map((at) => callerRef(network, at).set({ requests })));

    await count(999);
    expect(await ask(addresses[0])).toBe('ok');
    await count(1_000);
    expect(await ask(`${neighbour}, ${addresses[1]}`)).toBe('too-many-requests');
    expect(await ask(neighbour)).toBe('ok');
  });
}

test('mail being down costs neither the allowance nor the earlier code', async ({ visitor, faults }) => {
  faults.mailDown();
  for (let time = 0; time < 6; time++) expect(await visitor.ask()).toBe('mail-unavailable');
  faults.clear();
  expect(await visitor.ask()).toBe('ok');

  await visitor.wait(1);
  faults.mailDown();
  expect(await visitor.ask()).toBe('mail-unavailable');
  expect(await visitor.confirm(visitor.code())).toBe('ok');
});

test('neither the stored code nor the logs hold the code or the address', async ({ stack, visitor, faults }) => {
  const { token } = await stack.signIn(visitor.email);
  await visitor.ask();
  await visitor.guess();
  faults.retailer(async (c) => c.text(`${visitor.email} is unknown`));
  await outcome(stack.call('linkCustomer', {}, token));
  await expect.poll(stack.log).toContain('A request to the retailer failed');

  const stored = await signInCodeRef(visitor.email).get();
  for (const text of [stack.log(), stored.id, JSON.stringify(stored.data())]) {
    expect(text).not.toMatch(new RegExp(`\\b${visitor.code()}\\b|cliente-|@example`));
  }
});
