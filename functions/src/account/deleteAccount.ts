import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { nullIfNoUser } from '@/functions/src/account/shopper';
import type { ShopperHandler } from '@/functions/src/callable';
import { emailRef, historyRef, signInCodeRef, userRef } from '@/functions/src/firestore';

/** Removes whatever is left of an account. The user document goes first, which stops all writes. */
export async function eraseAccount(shopperId: string): Promise<void> {
  const db = getFirestore();
  await db.runTransaction(async (transaction) => {
    const user = await transaction.get(userRef(shopperId));
    if (!user.exists) return;
    const email: string = user.get('email');
    for (const ref of [user.ref, historyRef(shopperId), emailRef(email), signInCodeRef(email)]) transaction.delete(ref);
  });
  await db.recursiveDelete(userRef(shopperId));
  await getAuth().deleteUser(shopperId).catch(nullIfNoUser);
}

export const deleteAccount: ShopperHandler<'deleteAccount'> = async (_, shopperId) => {
  await eraseAccount(shopperId);
  return {};
};
