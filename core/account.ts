import { z } from 'zod';
import { idSchema, languageSchema, shopperSchema } from '@/core/model';

export const CODE_DIGITS = 6;
/** For an address that has had so many codes that more short ones could be guessed. */
export const LONG_CODE_DIGITS = 16;

const emailSchema = z.string().trim().toLowerCase().max(254, 'invalid-email').pipe(z.email('invalid-email'));
const codeSchema = z
  .string()
  .overwrite((code) => code.replace(/\D/g, ''))
  .refine(({ length }) => length === CODE_DIGITS || length === LONG_CODE_DIGITS, 'invalid-code');
/** A secret that a phone makes up for one sign-in. It tells that phone's codes and tries from a stranger's. */
const signInKey = idSchema.optional();
const nothing = z.object({});

export const accountCalls = {
  requestCode: {
    request: z.object({ email: emailSchema, language: languageSchema, signInKey }),
    reply: z.object({
      resendAfterSeconds: z.int(),
      digits: z.int().default(CODE_DIGITS),
      /** The mail server has not said that it took the mail, which may still arrive. */
      isDelayed: z.boolean().default(false),
    }),
  },
  confirmCode: {
    request: z.object({ email: emailSchema, code: codeSchema, signInKey }),
    reply: z.object({ token: z.string(), shopper: shopperSchema }),
  },
  linkCustomer: { request: nothing, reply: shopperSchema },
  deleteAccount: { request: nothing, reply: nothing },
  /** Firebase tells a phone only that its sign-in ended. This tells it whether to keep that shopper's data. */
  accountExists: { request: z.object({ id: idSchema }), reply: z.object({ exists: z.boolean() }) },
};
