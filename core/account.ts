import { z } from 'zod';
import { idSchema, languageSchema, shopperSchema } from '@/core/model';

export const CODE_DIGITS = 6;

const emailSchema = z.string().trim().toLowerCase().max(254, 'invalid-email').pipe(z.email('invalid-email'));
const codeSchema = z
  .string()
  .overwrite((code) => code.replace(/\D/g, ''))
  .length(CODE_DIGITS, 'invalid-code');
const nothing = z.object({});

export const accountCalls = {
  requestCode: {
    request: z.object({ email: emailSchema, language: languageSchema }),
    reply: z.object({ resendAfterSeconds: z.int() }),
  },
  confirmCode: {
    request: z.object({ email: emailSchema, code: codeSchema }),
    reply: z.object({ token: z.string(), shopper: shopperSchema }),
  },
  linkCustomer: { request: nothing, reply: shopperSchema },
  deleteAccount: { request: nothing, reply: nothing },
  /** Firebase tells a phone only that its sign-in ended. This tells it whether to keep that shopper's data. */
  accountExists: { request: z.object({ id: idSchema }), reply: z.object({ exists: z.boolean() }) },
};
