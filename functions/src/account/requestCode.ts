import type { Handler } from '../callable';
import { connectMailer } from '../connections';
import { codeMail } from '../mail/codeMail';
import { limitCaller } from './callerLimit';
import { CODE_MINUTES, issueCode, RESEND_AFTER_MS } from './signInCodes';

/** Answers alike whether or not the address has an account. */
export const requestCode: Handler<'requestCode'> = async ({ email, language }, { ipAddress }) => {
  await limitCaller(ipAddress);
  const requestedAt = await issueCode(email, (code) =>
    connectMailer().send({ to: email, ...codeMail[language](code, CODE_MINUTES) }),
  );
  return { resendAfterSeconds: Math.max(0, Math.ceil((requestedAt + RESEND_AFTER_MS - Date.now()) / 1000)) };
};
