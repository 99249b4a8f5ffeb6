import { z } from 'zod';
import { purchaseSchema } from '@/core/purchases';

/** `refresh` fetches the order history now, where otherwise a copy of some hours old will do. */
const historyCall = {
  request: z.object({ refresh: z.boolean() }),
  reply: z.object({ purchases: z.array(purchaseSchema) }),
};

export const purchaseCalls = { getPurchases: historyCall, getPromotions: historyCall };
