import type { CollectionReference, DocumentSnapshot, Transaction } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import type { z } from 'zod';
import type { ListStore } from '@/core/lists/server/answer';
import { listDocumentSchema, listHeadSchema } from '@/core/lists/server/stored';

export function listStore(transaction: Transaction, lists: CollectionReference): ListStore {
  return {
    async headsAfter(revision) {
      const { docs } = await transaction.get(
        lists.where('revision', '>', revision).select('name', 'revision', 'deleted'),
      );
      return wellFormed(listHeadSchema, docs);
    },
    async read(ids) {
      if (ids.length === 0) return [];
      return wellFormed(listDocumentSchema, await transaction.getAll(...ids.map((id) => lists.doc(id))));
    },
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
