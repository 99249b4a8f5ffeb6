import { z } from 'zod';
import { idSchema, languageSchema, shopperSchema } from '@/core/model';
import { createSavedStore } from '@/src/stores/saved';

/** The one store that belongs to the device. Each of the others belongs to a shopper, or to the guest. */
export const useSessionStore = createSavedStore(
  'session',
  z.object({
    shopper: shopperSchema.nullable().default(null),
    isGuest: z.boolean().default(false),
    /** Shoppers whose sign-in expired here. Their data waits, unseen, until they sign in again. */
    expired: z.array(idSchema).default([]),
    /** The address that the retailer knows no customer by. */
    refusedEmail: z.string().nullable().default(null),
    /** Saved, since the phone may close the app while the shopper reads their mail. */
    signInKey: idSchema.nullable().default(null),
    /** Null follows the device. */
    language: languageSchema.nullable().default(null),
  }),
);

export function shopperId(): string | undefined {
  return useSessionStore.getState().shopper?.id;
}
