import { z } from 'zod';
import { MAX_TERMS, termSchema } from '@/core/command/term';
import { handoffRequestSchema, handoffSchema } from '@/core/handoff/schema';
import { syncReplySchema, syncRequestSchema } from '@/core/lists/schema';
import { idSchema, languageSchema, productSchema, shopperSchema } from '@/core/model';
import { purchaseSchema } from '@/core/purchases';
import { sectionSchema } from '@/core/search/section';

export const REGION = 'europe-west1';
export const CALL_TIMEOUT_MS = 15_000;
export const CODE_DIGITS = 6;

const emailSchema = z.string().trim().toLowerCase().max(254, 'invalid-email').pipe(z.email('invalid-email'));
const codeSchema = z
  .string()
  .overwrite((code) => code.replace(/\D/g, ''))
  .length(CODE_DIGITS, 'invalid-code');
const nothing = z.object({});
/** `refresh` fetches the order history now, where otherwise a copy of some hours old will do. */
const historyCall = {
  request: z.object({ refresh: z.boolean() }),
  reply: z.object({ purchases: z.array(purchaseSchema) }),
};

/** Every function that the app calls, by name. Both sides take their types and their checks from here. */
export const calls = {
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
  searchProducts: {
    request: z.object({ terms: z.array(termSchema).min(1).max(MAX_TERMS, 'command-too-long') }),
    reply: z.object({ sections: z.array(sectionSchema) }),
  },
  lookupBarcode: {
    request: z.object({ ean: z.string().regex(/^\d{6,14}$/, 'invalid-barcode') }),
    reply: z.object({ product: productSchema.nullable() }),
  },
  getPurchases: historyCall,
  getPromotions: historyCall,
  handoff: { request: handoffRequestSchema, reply: handoffSchema },
  syncLists: { request: syncRequestSchema, reply: syncReplySchema },
};

export type CallName = keyof typeof calls;
export type CallRequest<Name extends CallName> = z.output<(typeof calls)[Name]['request']>;
export type CallReply<Name extends CallName> = z.output<(typeof calls)[Name]['reply']>;
