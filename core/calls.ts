import { z } from 'zod';
import { accountCalls } from '@/core/account';
import { MAX_TERMS, termSchema } from '@/core/command/term';
import { handoffRequestSchema, handoffSchema } from '@/core/handoff/schema';
import { syncReplySchema, syncRequestSchema } from '@/core/lists/schema';
import { productSchema } from '@/core/model';
import { purchaseCalls } from '@/core/purchaseCalls';
import { sectionSchema } from '@/core/search/section';

export const REGION = 'europe-west1';
export const CALL_TIMEOUT_MS = 15_000;

/** Every function that the app calls, by name. Both sides take their types and their checks from here. */
export const calls = {
  ...accountCalls,
  ...purchaseCalls,
  /** With no terms, it only has an instance load its index. */
  searchProducts: {
    request: z.object({ terms: z.array(termSchema).max(MAX_TERMS, 'command-too-long') }),
    reply: z.object({ sections: z.array(sectionSchema) }),
  },
  lookupBarcode: {
    request: z.object({ ean: z.string().regex(/^\d{6,14}$/, 'invalid-barcode') }),
    reply: z.object({ product: productSchema.nullable() }),
  },
  handoff: { request: handoffRequestSchema, reply: handoffSchema },
  syncLists: { request: syncRequestSchema, reply: syncReplySchema },
};

export type CallName = keyof typeof calls;
export type CallRequest<Name extends CallName> = z.output<(typeof calls)[Name]['request']>;
export type CallReply<Name extends CallName> = z.output<(typeof calls)[Name]['reply']>;
