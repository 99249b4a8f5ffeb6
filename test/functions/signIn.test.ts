import { HOUR_MS } from '@/core/durations';
import { callerRef, signInCodeRef } from '@/functions/src/firestore';
import { outcome } from '@/test/functions/outcome';
import { test } from '@/test/functions/visitor';
import { expect, freshEmail } from '@/test/support/stack';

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

test('the right code works after four wrong ones, and for one sign-in only', async ({ visitor }) => {
  await visitor.ask();
  for (let time = 0; time < 4; time++) expect(await visitor.guess()).toBe('wrong-code');
  expect(await visitor.confirm(visitor.code())).toBe('ok');
  expect(await visitor.another().confirm(visitor.code())).toBe('expired-code');
});

test('a phone that lost the reply to the right code can send it again, and gets the same account', async ({
  stack,
}) => {
  const request = { email: freshEmail(), signInKey: 'key' };
  await stack.call('requestCode', { ...request, language: 'pt-PT' });
  const confirm = async () =>
    (await stack.call('confirmCode', { ...request, code: stack.inbox.codeFor(request.email) })).shopper.id;
  expect(new Set([...(await atOnce(2, confirm)), await confirm()]).size).toBe(1);
});

test('with no key, a code sent twice at once signs in once', async ({ visitor }) => {
  const keyless = visitor.another({ signInKey: undefined });
  await keyless.ask();
  expect(await atOnce(2, () => keyless.confirm(keyless.code()))).toEqual(['expired-code', 'ok']);
});

test('five wrong tries kill a code, also in parallel, and a new code starts afresh', async ({ visitor }) => {
  await visitor.ask();
  for (let time = 0; time < 3; time++) await visitor.guess();
  expect(await atOnce(4, visitor.guess)).toEqual(['too-many-tries', 'too-many-tries', 'wrong-code', 'wrong-code']);
  expect(await visitor.confirm(visitor.code())).toBe('too-many-tries');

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

test('a code that comes late still works after another was asked for, and signing in ends both', async ({
  visitor,
}) => {
  await visitor.ask();
  const first = visitor.code();
  await visitor.wait(1);
  await visitor.ask();
  expect(await visitor.confirm(first)).toBe('ok');
  expect(await visitor.confirm(visitor.code())).toBe('wrong-code');
});

test('a wrong try counts against every code that it could have matched', async ({ visitor }) => {
  await visitor.ask();
  const first = visitor.code();
  await visitor.wait(1);
  await visitor.ask();
  for (let time = 0; time < 5; time++) await visitor.guess();
  for (const code of [first, visitor.code()]) expect(await visitor.confirm(code)).toBe('too-many-tries');
});

test('asking again straight away sends no second mail, and the first code stands', async ({ visitor }) => {
  expect([await visitor.ask(), await visitor.ask()]).toEqual(['ok', 'ok']);
  expect(visitor.mails()).toHaveLength(1);
  expect(await visitor.confirm(visitor.code())).toBe('ok');
});

test('a network gets five unused codes an hour for an address, and fifteen a day', async ({ visitor }) => {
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

test.describe('a stranger', () => {
  test('who asks for all the codes that they can does not shut the owner out', async ({ visitor: owner }) => {
    const stranger = owner.another({ ipAddress: '198.51.100.1' });
    for (let time = 0; time < 15; time++) await stranger.ask().then(() => owner.wait(15));
    expect(await stranger.ask()).toBe('too-many-requests');

    expect(await owner.ask()).toBe('ok');
    expect(owner.code()).toHaveLength(6);
    expect(await owner.confirm(owner.code())).toBe('ok');
  });

  test("can neither try nor kill the owner's code, even on the owner's network", async ({ visitor: owner }) => {
    await owner.ask();
    const code = owner.code();
    const stranger = owner.another();
    await stranger.ask();
    for (let time = 0; time < 5; time++) expect(await stranger.confirm(code)).toBe('wrong-code');
    expect(await owner.confirm(code)).toBe('ok');
  });

  test('gets no new allowance when the owner signs in', async ({ visitor: owner }) => {
    const ask = () => owner.another({ ipAddress: '198.51.100.1' }).ask();
    for (let time = 0; time < 5; time++) await ask();
    await owner.ask();
    await owner.confirm(owner.code());
    expect(await ask()).toBe('too-many-requests');
  });

  test('with many networks gets twenty short codes a day, and the owner signs in with a long one', async ({
    visitor: owner,
  }) => {
    const strangers = Array.from({ length: 30 }, (_, host) => owner.another({ ipAddress: `198.51.100.${host}` }));
    for (const stranger of strangers) await stranger.ask();
    for (const stranger of strangers) expect(await stranger.confirm('0'.repeat(16))).toBe('wrong-code');

    expect(await owner.request()).toMatchObject({ digits: 16 });
    expect(owner.mails()).toHaveLength(21);
    expect(owner.mails()[0].subject).toMatch(/^(\d{4} ){4}é o seu código/);
    expect(await owner.confirm(owner.code())).toBe('ok');
    expect(await strangers[29].confirm(owner.code())).toBe('expired-code');
  });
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

test('a code that could not be mailed still counts once it was guessed at', async ({ visitor, faults }) => {
  for (let time = 0; time < 5; time++) {
    const stranger = visitor.another();
    faults.mail(() => stranger.confirm('000000').then(() => Promise.reject(new Error('No such mailbox'))));
    expect(await stranger.ask()).toBe('mail-unavailable');
  }
  expect(await visitor.ask()).toBe('too-many-requests');
});

test('a code works when the mail server takes it only after the call has ended', async ({ visitor, faults }) => {
  let deliver;
  faults.mail((keep) => new Promise((resolve) => (deliver = () => resolve(keep()))));
  expect(await visitor.request()).toMatchObject({ isDelayed: true });
  deliver();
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
