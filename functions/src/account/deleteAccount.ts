import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import type { ShopperHandler } from '@/functions/src/callable';
import { emailRef, historyRef, signInCodeRef, userRef } from '@/functions/src/firestore';

/** The user document goes first, which stops all writes. The sign-in goes last, so a broken deletion can be retried. */
export const deleteAccount: ShopperHandler<'deleteAccount'> = async (_, shopperId) => {
  const db = getFirestore();
  await db.runTransaction(async (transaction) => {
    const user = await transaction.get(userRef(shopperId));
    if (!user.exists) return;
    const email: string = user.get('email');
    for (const ref of [user.ref, historyRef(shopperId), emailRef(email), signInCodeRef(email)]) transaction.delete(ref);
  });
  await db.recursiveDelete(userRef(shopperId));
  await getAuth().deleteUser(shopperId);
  return {};
};
