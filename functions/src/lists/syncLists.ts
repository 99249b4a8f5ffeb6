import * as logger from 'firebase-functions/logger';
import type { SyncReply } from '@/core/lists/schema';
import { answerSync } from '@/core/lists/server/answer';
import { whileShopperExists } from '@/functions/src/account/shopper';
import type { ShopperHandler } from '@/functions/src/callable';
import { currentProductsBySku } from '@/functions/src/catalogue/currentCatalogue';
import { listsRef } from '@/functions/src/firestore';
import { listStore } from '@/functions/src/lists/listStore';

export const syncLists: ShopperHandler<'syncLists'> = async (request, shopperId) => {
  // Read before any waiting, since it stands for the same moment as the phone's `sentAt`.
  const now = Date.now();
  const lists = listsRef(shopperId);
  const reply = await whileShopperExists(shopperId, async (transaction) => {
    const { writes, ...answer } = await answerSync(request, listStore(transaction, lists), now);
    for (const list of writes) transaction.set(lists.doc(list.id), list);
    return answer;
  });
  return { ...reply, ...(await lookUp(request.skus)) };
};

async function lookUp(skus: readonly string[]): Promise<Pick<SyncReply, 'products' | 'droppedSkus'>> {
  const nothing = { products: [], droppedSkus: [] };
  if (skus.length === 0) return nothing;
  try {
    const sold = await currentProductsBySku();
    return { products: skus.flatMap((sku) => sold.get(sku) ?? []), droppedSkus: skus.filter((sku) => !sold.has(sku)) };
  } catch (error) {
    logger.warn('Synced lists without the catalogue', error);
    return nothing;
  }
}
