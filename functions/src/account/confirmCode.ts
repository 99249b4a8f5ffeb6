import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import type { Shopper } from '@/core/model';
import { eraseAccount } from '@/functions/src/account/deleteAccount';
import { requesterOf } from '@/functions/src/account/requester';
import { findShopper, shopperIn } from '@/functions/src/account/shopper';
import { redeemCode } from '@/functions/src/account/signInCodes';
import type { Handler } from '@/functions/src/callable';
import { emailRef, userRef } from '@/functions/src/firestore';
import { NO_HISTORY, writeHistory } from '@/functions/src/purchases/storedHistory';

/** The Auth user comes first, so a user document without one always means a deleted account. */
async function openAccount(email: string): Promise<Shopper> {
  const { uid: id } = await getAuth().createUser({});
  return getFirestore().runTransaction(async (transaction) => {
    const openedMeanwhile: string | undefined = (await transaction.get(emailRef(email))).get('shopperId');
    const user = openedMeanwhile ? await transaction.get(userRef(openedMeanwhile)) : null;
    if (user?.exists) return shopperIn(user);

    const fields = { email, retailerCustomerId: null, createdAt: new Date().toISOString() };
    transaction.create(userRef(id), { format: 1, ...fields });
    transaction.set(emailRef(email), { format: 1, shopperId: id });
    writeHistory(transaction, id, NO_HISTORY);
    return { id, ...fields };
  });
}

async function accountOf(email: string): Promise<Shopper> {
  // Not looked up in Firebase Auth, where a client can give its own user an address that it has not proved.
  const id: string | undefined = (await emailRef(email).get()).get('shopperId');
  const shopper = id && (await findShopper(id));
  if (shopper) return shopper;
  // A token would bring a user who was deleted in the Firebase console back, with all their data.
  if (id) await eraseAccount(id);
  return openAccount(email);
}

export const confirmCode: Handler<'confirmCode'> = async ({ email, code, signInKey }, { ipAddress }) => {
  await redeemCode(email, requesterOf(signInKey, ipAddress), code);
  const shopper = await accountOf(email);
  return { token: await getAuth().createCustomToken(shopper.id), shopper };
};
