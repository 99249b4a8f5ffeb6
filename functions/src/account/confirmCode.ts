import type { Shopper } from '@/core/model';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore, type Transaction } from 'firebase-admin/firestore';
import { shopperIn } from '@/functions/src/account/shopper';
import { redeemCode } from '@/functions/src/account/signInCodes';
import type { Handler } from '@/functions/src/callable';
import { emailRef, userRef, usersRef } from '@/functions/src/firestore';
import { NO_HISTORY, writeHistory } from '@/functions/src/purchases/storedHistory';

function openAccount(transaction: Transaction, email: string): Shopper {
  const user = usersRef().doc();
  const fields = { email, retailerCustomerId: null, createdAt: new Date().toISOString() };
  transaction.create(user, { format: 1, ...fields });
  transaction.set(emailRef(email), { format: 1, shopperId: user.id });
  writeHistory(transaction, user.id, NO_HISTORY);
  return { id: user.id, ...fields };
}

export const confirmCode: Handler<'confirmCode'> = async ({ email, code }) => {
  await redeemCode(email, code);
  const shopper = await getFirestore().runTransaction(async (transaction) => {
    // Not looked up in Firebase Auth, where a client can give its own user an address that it has not proved.
    const shopperId: string | undefined = (await transaction.get(emailRef(email))).get('shopperId');
    const user = shopperId ? await transaction.get(userRef(shopperId)) : null;
    return user?.exists ? shopperIn(user) : openAccount(transaction, email);
  });
  return { token: await getAuth().createCustomToken(shopper.id), shopper };
};
