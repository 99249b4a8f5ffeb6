import { z } from 'zod';
import { purchaseSchema } from '@/core/purchases';

/** `refresh` fetches the orders from the retailer now, where otherwise the server's copy answers. */
const request = z.object({ refresh: z.boolean() });
const reply = z.object({ purchases: z.array(purchaseSchema) });

export const purchaseCalls = {
  getPurchases: { request, reply },
  getPromotions: {
    /** `countOnly` leaves the purchases themselves out of the reply. */
    request: request.extend({ countOnly: z.boolean().optional() }),
    reply: reply.extend({ count: z.int() }),
  },
  /** Fetches the orders again if the server's copy is some hours old, or a hand-off may have become an order. */
  syncPurchases: { request: z.object({}), reply: z.object({ hasChanged: z.boolean() }) },
};
