import { type CollectionReference, type DocumentReference, getFirestore } from 'firebase-admin/firestore';

export const usersRef = (): CollectionReference => getFirestore().collection('users');
export const userRef = (shopperId: string): DocumentReference => usersRef().doc(shopperId);

// All that a shopper owns lies under their user document, so that one recursive delete finds it.
export const listsRef = (shopperId: string): CollectionReference => userRef(shopperId).collection('lists');
export const handoffsRef = (shopperId: string): CollectionReference => userRef(shopperId).collection('handoffs');
export const historyRef = (shopperId: string): DocumentReference =>
  userRef(shopperId).collection('history').doc('purchases');

export const signInCodesRef = (): CollectionReference => getFirestore().collection('signInCodes');
export const callersRef = (): CollectionReference => getFirestore().collection('callers');
