import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@/core/durations';
import { signInCodeRef } from '@/functions/src/firestore';
import { outcome } from '@/test/functions/outcome';
import { test as base, freshEmail } from '@/test/support/stack';

function visitorWith(stack, email, phone = {}) {
  const { signInKey, ipAddress } = { signInKey: randomUUID(), ipAddress: '203.0.113.1', ...phone };
  const call = (name, data) =>
    stack.call(name, { email, signInKey, ...data }, undefined, { 'X-Forwarded-For': ipAddress });
  const request = (language = 'pt-PT') => call('requestCode', { language });
  const code = () => stack.inbox.codeFor(email);
  const confirm = (digits) => outcome(call('confirmCode', { code: digits }));
  return {
    email,
    request,
    code,
    confirm,
    ask: (language?) => outcome(request(language)),
    guess: () => confirm(code() === '000000' ? '111111' : '000000'),
    mails: () => stack.inbox.mails.filter(({ to }) => to === email),
    /** Someone who types the same address on another phone. */
    another: (otherPhone?) => visitorWith(stack, email, otherPhone),
    /** Moves the stored times back, since the emulator's clock cannot be moved forward. */
    async wait(minutes) {
      const { codes } = (await signInCodeRef(email).get()).data();
      for (const stored of codes) stored.requestedAt -= minutes * MINUTE_MS;
      await signInCodeRef(email).update({ codes });
    },
  };
}

export const test = base.extend({
  /** Someone at the sign-in screen, with an address of their own. */
  visitor: ({ stack }, provide) => provide(visitorWith(stack, freshEmail())),
});
