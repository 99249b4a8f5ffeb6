import { limitCaller } from '@/functions/src/account/callerLimit';
import { CODE_MINUTES, issueCode, RESEND_AFTER_MS } from '@/functions/src/account/signInCodes';
import type { Handler } from '@/functions/src/callable';
import { connectMailer } from '@/functions/src/connections';
import { codeMail } from '@/functions/src/mail/codeMail';

/** Answers alike whether or not the address has an account. */
export const requestCode: Handler<'requestCode'> = async ({ email, language }, { ipAddress }) => {
  await limitCaller(ipAddress);
  const requestedAt = await issueCode(email, (code) =>
    connectMailer().send({ to: email, ...codeMail[language](code, CODE_MINUTES) }),
  );
  return { resendAfterSeconds: Math.max(0, Math.ceil((requestedAt + RESEND_AFTER_MS - Date.now()) / 1000)) };
};
