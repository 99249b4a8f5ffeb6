import { onlineManager } from '@tanstack/react-query';
import { onAuthStateChanged, signInWithCustomToken, signOut } from 'firebase/auth';
import { httpsCallable } from 'firebase/functions';
import pTimeout from 'p-timeout';
import { z } from 'zod';
import { CALL_TIMEOUT_MS, calls, type CallName, type CallReply, type CallRequest } from '@/core/calls';
import { parseOrRefuse, reasonSchema, Refusal, type Reason } from '@/core/refusal';
import type { FirebaseConnection } from '@/src/firebase';
import { forgetLink, shopperId } from '@/src/stores/session';

export type SignInEnd = Extract<Reason, 'sign-in-required' | 'account-deleted'>;

const FIREBASE_REASONS: Partial<Record<string, Reason>> = {
  'auth/network-request-failed': 'unreachable',
  'auth/user-token-expired': 'sign-in-required',
  'auth/invalid-user-token': 'sign-in-required',
  'auth/invalid-refresh-token': 'sign-in-required',
  'auth/user-disabled': 'sign-in-required',
  // Our functions give their own faults a reason, so a bare `internal` is a request that got no answer.
  'functions/internal': 'unreachable',
  'functions/unavailable': 'unreachable',
  'functions/deadline-exceeded': 'timeout',
  'functions/unauthenticated': 'sign-in-required',
};

const failureSchema = z
  .object({ code: z.string(), details: z.object({ reason: reasonSchema }).nullable().catch(null) })
  .catch({ code: '', details: null });

let firebase: FirebaseConnection;
let onSignInEnd: (why: SignInEnd) => void;

/** Makes calls go to `connection`, and tells `listener` when the shopper's sign-in is no longer good. */
export function attachBackend(connection: FirebaseConnection, listener: (why: SignInEnd) => void): () => void {
  firebase = connection;
  onSignInEnd = listener;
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
async function actAs(caller: string | undefined): Promise<void> {
  await firebase.auth.authStateReady();
  const user = firebase.auth.currentUser;
  if (user?.uid === caller) await user?.getIdToken();
  else if (caller) throw new Refusal('sign-in-required');
  else await dropSignIn();
}

/** Calls a function as the current shopper or guest. Whatever goes wrong, it fails with a `Refusal`. */
export async function call<Name extends CallName>(name: Name, request: CallRequest<Name>): Promise<CallReply<Name>> {
  const data = parseOrRefuse(calls[name].request, request);
  const caller = shopperId();
  const outcome = await reach(async () => {
    await actAs(caller);
    const reply = await httpsCallable(firebase.functions, name)(data);
    return calls[name].reply.parse(reply.data) as CallReply<Name>;
  });
  // An answer that comes after a change of shopper is not for the one who is here now.
  if (shopperId() !== caller) throw new Refusal('interrupted');
  if (!(outcome instanceof Refusal)) return outcome;
  if (outcome.reason === 'sign-in-required' || outcome.reason === 'account-deleted') onSignInEnd(outcome.reason);
  if (outcome.reason === 'not-linked') forgetLink();
  throw outcome;
}

export async function signInWithToken(token: string): Promise<void> {
  const outcome = await reach(() => signInWithCustomToken(firebase.auth, token));
  if (outcome instanceof Refusal) throw outcome;
}

export function dropSignIn(): Promise<void> {
  return signOut(firebase.auth);
}
