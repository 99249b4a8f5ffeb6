import { onlineManager } from '@tanstack/react-query';
import { onAuthStateChanged, signInWithCustomToken, signOut } from 'firebase/auth';
import { httpsCallable } from 'firebase/functions';
import pTimeout from 'p-timeout';
import { z } from 'zod';
import { CALL_TIMEOUT_MS, calls, type CallName, type CallReply, type CallRequest } from '@/core/calls';
import { parseOrRefuse, reasonSchema, Refusal, type Reason } from '@/core/refusal';
import type { FirebaseConnection } from '@/src/firebase';
import { shopperId } from '@/src/stores/session';

const FIREBASE_REASONS: Partial<Record<string, Reason>> = {
  'auth/network-request-failed': 'unreachable',
  'auth/user-token-expired': 'sign-in-required',
  'auth/invalid-user-token': 'sign-in-required',
  'auth/invalid-refresh-token': 'sign-in-required',
  'auth/user-disabled': 'sign-in-required',
  // Our functions give every refusal a reason, so an error with none is a request that they did not answer.
  'functions/internal': 'unreachable',
  'functions/unavailable': 'unreachable',
  'functions/resource-exhausted': 'unreachable',
  'functions/unauthenticated': 'unreachable',
  'functions/deadline-exceeded': 'timeout',
};

const failureSchema = z
  .object({ code: z.string(), details: z.object({ reason: reasonSchema }).nullable().catch(null) })
  .catch({ code: '', details: null });

let firebase: FirebaseConnection;
let onRefusal: (reason: Reason) => void;
/** Firebase knows this shopper a moment before the session does. */
let arrivingId: string | undefined;

/** Makes calls go to `connection`, and tells `listener` of each refused call and of a sign-in that ends. */
export function attachBackend(connection: FirebaseConnection, listener: (reason: Reason) => void): () => void {
  firebase = connection;
  onRefusal = listener;
  return onAuthStateChanged(connection.auth, (user) => {
    if (!user && shopperId()) listener('sign-in-required');
  });
}

function asRefusal(error: unknown): Refusal {
  if (error instanceof Refusal) return error;
  const { code, details } = failureSchema.parse(error);
  return new Refusal(details?.reason ?? FIREBASE_REASONS[code] ?? 'unexpected', { cause: error });
}

/** Firebase's own timeout starts only once it has a token, so the deadline goes around the whole of the work. */
async function reach<Result>(work: () => Promise<Result>): Promise<Result | Refusal> {
  if (!onlineManager.isOnline()) return new Refusal('offline');
  return pTimeout(work(), { milliseconds: CALL_TIMEOUT_MS, message: new Refusal('timeout') }).catch(asRefusal);
}

/** Firebase would send a shopper's call as a guest's when it cannot renew their token. Here that fails instead. */
async function actAs(caller: string | undefined, renewsToken: boolean): Promise<void> {
  await firebase.auth.authStateReady();
  const user = firebase.auth.currentUser;
  if (user?.uid === caller) await user?.getIdToken(renewsToken);
  else if (caller) throw new Refusal('sign-in-required');
  else if (user?.uid !== arrivingId) await dropSignIn();
}

/** A token is also turned away when it merely ran out on its way, or could not be verified. So a new one is tried. */
async function send(name: CallName, data: unknown, caller: string | undefined, isRetry = false): Promise<unknown> {
  await actAs(caller, isRetry);
  try {
    return (await httpsCallable(firebase.functions, name)(data)).data;
  } catch (error) {
    const { code, details } = failureSchema.parse(error);
    if (isRetry || code !== 'functions/unauthenticated' || details?.reason === 'account-deleted') throw error;
    return send(name, data, caller, true);
  }
}

/** Calls a function as the current shopper or guest. Whatever goes wrong, it fails with a `Refusal`. */
export async function call<Name extends CallName>(name: Name, request: CallRequest<Name>): Promise<CallReply<Name>> {
  const data = parseOrRefuse(calls[name].request, request);
  const caller = shopperId();
  const outcome = await reach(async () => calls[name].reply.parse(await send(name, data, caller)) as CallReply<Name>);
  // An answer that comes after a change of shopper is not for the one who is here now.
  if (shopperId() !== caller) throw new Refusal('interrupted');
  if (!(outcome instanceof Refusal)) return outcome;
  onRefusal(outcome.reason);
  throw outcome;
}

export async function signInWithToken(token: string, id: string): Promise<void> {
  arrivingId = id;
  const outcome = await reach(() => signInWithCustomToken(firebase.auth, token));
  if (!(outcome instanceof Refusal)) return;
  arrivingId = undefined;
  throw outcome;
}

export function dropSignIn(): Promise<void> {
  arrivingId = undefined;
  return signOut(firebase.auth);
}
