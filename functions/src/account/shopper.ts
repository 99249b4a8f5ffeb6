import { FirebaseAuthError, getAuth } from 'firebase-admin/auth';
import { type DocumentSnapshot, getFirestore, type Transaction } from 'firebase-admin/firestore';
import { type Shopper, shopperSchema } from '@/core/model';
import { Refusal } from '@/core/refusal';
import { userRef } from '@/functions/src/firestore';

export function shopperIn(user: DocumentSnapshot): Shopper {
  if (!user.exists) throw new Refusal('account-deleted');
  return shopperSchema.parse({ ...user.data(), id: user.id });
}

export async function readShopper(shopperId: string): Promise<Shopper> {
  return shopperIn(await userRef(shopperId).get());
}

/** For the `catch` of a call to Firebase Auth. */
export function nullIfNoUser(error: unknown): null {
  if (error instanceof FirebaseAuthError && error.code === 'auth/user-not-found') return null;
  throw error;
}

/** An account stands while it has both its user document and its Auth user. */
export async function findShopper(shopperId: string): Promise<Shopper | null> {
  const [user, inAuth] = await Promise.all([
    userRef(shopperId).get(),
    getAuth().getUser(shopperId).catch(nullIfNoUser),
  ]);
  return user.exists && inAuth ? shopperIn(user) : null;
}

/**
 * Runs `work` in a transaction that has read the shopper's user document. Deleting an account removes that document
 * first, so a racing write either lands before the sweep or is refused, and nothing is left behind.
 */
export function whileShopperExists<Result>(
  shopperId: string,
  work: (transaction: Transaction, shopper: Shopper) => Result | Promise<Result>,
): Promise<Result> {
  return getFirestore().runTransaction(async (transaction) =>
    work(transaction, shopperIn(await transaction.get(userRef(shopperId)))),
  );
}
