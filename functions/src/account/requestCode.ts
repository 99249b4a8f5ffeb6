import { limitCaller } from '@/functions/src/account/callerLimit';
import { requesterOf } from '@/functions/src/account/requester';
import { CODE_MINUTES, issueCode, msUntilResend, withdrawCode } from '@/functions/src/account/signInCodes';
import type { Handler } from '@/functions/src/callable';
import { connectMailer } from '@/functions/src/connections';
import { codeMail } from '@/functions/src/mail/codeMail';

/** Answers alike whether or not the address has an account. */
export const requestCode: Handler<'requestCode'> = async ({ email, language, signInKey }, { ipAddress }) => {
  await limitCaller(ipAddress);
  const { code, secret } = await issueCode(email, requesterOf(signInKey, ipAddress));
  try {
    const delivery = secret && (await connectMailer().send({ to: email, ...codeMail(language, secret, CODE_MINUTES) }));
    return {
      resendAfterSeconds: Math.ceil(msUntilResend(code) / 1000),
      digits: code.digits,
      isDelayed: delivery === 'unconfirmed',
    };
  } catch (error) {
    await withdrawCode(email, code);
    throw error;
  }
};
