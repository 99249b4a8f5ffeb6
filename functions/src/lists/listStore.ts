import type { ListStore } from '@/core/lists/answer';
import { listHeadSchema, storedListSchema } from '@/core/lists/stored';
import type { CollectionReference, DocumentSnapshot, Transaction } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import type { z } from 'zod';

export async function openListStore(transaction: Transaction, lists: CollectionReference): Promise<ListStore> {
  const live = await transaction.get(lists.where('deleted', '==', false).select('name', 'revision'));
  return {
    heads: wellFormed(listHeadSchema, live.docs),
    read: async (ids) =>
      ids.length === 0 ? [] : wellFormed(storedListSchema, await transaction.getAll(...ids.map((id) => lists.doc(id)))),
  };
}

/** An owner may write a list directly, and the security rules cannot check inside its arrays. */
function wellFormed<Value>(schema: z.ZodType<Value>, documents: readonly DocumentSnapshot[]): Value[] {
  return documents.flatMap((document) => {
    if (!document.exists) return [];
    const parsed = schema.safeParse({ ...document.data(), id: document.id });
    if (parsed.success) return [parsed.data];
    logger.warn('Skipped a malformed list', { path: document.ref.path });
    return [];
  });
}
