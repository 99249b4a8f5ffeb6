import { type CollectionReference, type DocumentReference, getFirestore } from 'firebase-admin/firestore';
import { sha256 } from '@/functions/src/sha256';

export const usersRef = (): CollectionReference => getFirestore().collection('users');
export const userRef = (shopperId: string): DocumentReference => usersRef().doc(shopperId);

// All that a shopper owns lies under their user document, so that one recursive delete finds it.
export const listsRef = (shopperId: string): CollectionReference => userRef(shopperId).collection('lists');
export const handoffsRef = (shopperId: string): CollectionReference => userRef(shopperId).collection('handoffs');
export const historyRef = (shopperId: string): DocumentReference =>
  userRef(shopperId).collection('history').doc('purchases');
export const unfinishedFetchRef = (shopperId: string): DocumentReference =>
  historyRef(shopperId).parent.doc('unfinished');

// Addresses are hashed because Firestore's errors, and so the logs, quote document paths.
export const emailRef = (email: string): DocumentReference => getFirestore().doc(`emails/${sha256(email)}`);
export const signInCodeRef = (email: string): DocumentReference => getFirestore().doc(`signInCodes/${sha256(email)}`);
export const callerRef = (network: string, hour: number): DocumentReference =>
  getFirestore().doc(`callers/${sha256(network)}-${hour}`);
