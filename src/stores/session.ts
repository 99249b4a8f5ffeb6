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
    /** Null follows the device. */
    language: languageSchema.nullable().default(null),
  }),
);

export function shopperId(): string | undefined {
  return useSessionStore.getState().shopper?.id;
}

/** For when the retailer no longer knows the customer. The screens then offer to link again. */
export function forgetLink(): void {
  useSessionStore.setState(({ shopper }) => ({ shopper: shopper && { ...shopper, retailerCustomerId: null } }));
}
