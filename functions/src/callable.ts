import { FirebaseAuthError, getAuth } from 'firebase-admin/auth';
import {
  type CallableFunction,
  type CallableOptions,
  type CallableRequest,
  type FunctionsErrorCode,
  HttpsError,
  onCall,
} from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import { type CallName, type CallReply, type CallRequest, calls } from '@/core/calls';
import { parseOrRefuse, type Reason, reasonOf, Refusal } from '@/core/refusal';

export interface Caller {
  /** Undefined for a guest. The token is signed and in date, but only `signedIn` checks that it was not revoked. */
  auth: CallableRequest['auth'];
  ipAddress: string;
}

export type Handler<Name extends CallName> = (request: CallRequest<Name>, caller: Caller) => Promise<CallReply<Name>>;
export type ShopperHandler<Name extends CallName> = (
  request: CallRequest<Name>,
  shopperId: string,
) => Promise<CallReply<Name>>;

const errorCodes: Partial<Record<Reason, FunctionsErrorCode>> = {
  'sign-in-required': 'unauthenticated',
  'account-deleted': 'unauthenticated',
  'too-many-tries': 'resource-exhausted',
  'too-many-requests': 'resource-exhausted',
  'link-refused': 'failed-precondition',
  'not-linked': 'failed-precondition',
  'mail-unavailable': 'unavailable',
  'retailer-unavailable': 'unavailable',
  'retailer-busy': 'unavailable',
  'catalogue-unavailable': 'unavailable',
  'orders-loading': 'unavailable',
  unreachable: 'unavailable',
  unexpected: 'internal',
};

/** Serves one of the app's calls: checks the request, names the caller, and sends any refusal with its reason. */
export function callable<Name extends CallName>(
  name: Name,
  handler: Handler<Name>,
  options: CallableOptions = {},
): CallableFunction<unknown, Promise<CallReply<Name>>> {
  return onCall(options, async ({ data, auth, rawRequest }) => {
    try {
      const request = parseOrRefuse(calls[name].request, data) as CallRequest<Name>;
      // Google's front end appends the address that it saw. Any earlier entry, and so Express's `ip`, is the client's word.
      const ipAddress = rawRequest.get('X-Forwarded-For')?.split(',').at(-1)?.trim() ?? '';
      return await handler(request, { auth, ipAddress });
    } catch (error) {
      const reason = reasonOf(error);
      if (reason === 'unexpected') logger.error(`${name} failed`, error);
      throw new HttpsError(errorCodes[reason] ?? 'invalid-argument', reason, { reason });
    }
  });
}

const tokenRefusals = new Map<string, Reason>([
  ['auth/user-not-found', 'account-deleted'],
  ['auth/user-disabled', 'sign-in-required'],
  ['auth/id-token-revoked', 'sign-in-required'],
  ['auth/id-token-expired', 'sign-in-required'],
]);

/** Admits only a shopper whose sign-in still stands: `onCall` alone accepts a revoked token for up to an hour. */
export function signedIn<Request, Reply>(
  handler: (request: Request, shopperId: string) => Promise<Reply>,
): (request: Request, caller: Caller) => Promise<Reply> {
  return async (request, { auth }) => {
    if (!auth) throw new Refusal('sign-in-required');
    try {
      await getAuth().verifyIdToken(auth.rawToken, true);
    } catch (error) {
      const reason = error instanceof FirebaseAuthError && tokenRefusals.get(error.code);
      if (!reason) logger.error('Firebase Auth could not check a sign-in', error);
      throw new Refusal(reason || 'unreachable');
    }
    return handler(request, auth.uid);
  };
}
