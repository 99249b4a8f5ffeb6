import { randomInt, randomUUID } from 'node:crypto';
import { CODE_DIGITS } from '@/core/account';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/core/durations';
import { type Reason, Refusal } from '@/core/refusal';
import { FieldValue, getFirestore, type Transaction } from 'firebase-admin/firestore';
import { signInCodeRef } from '@/functions/src/firestore';
import { sha256 } from '@/functions/src/sha256';

export const CODE_MINUTES = 10;
export const RESEND_AFTER_MS = 30_000;
const MAX_WRONG_TRIES = 5;
/** Signing in clears the count, so these bound only guessing and unwanted mail. */
const REQUEST_LIMITS = [
  { withinMs: RESEND_AFTER_MS, most: 1 },
  { withinMs: HOUR_MS, most: 5 },
  { withinMs: DAY_MS, most: 15 },
];

/** What is kept for one address between asking for a code and signing in. */
interface Pending {
  /** When codes were asked for in the last day. */
  requests?: number[];
  code?: { salt: string; hash: string; requestedAt: number; wrongTries: number };
}

async function readPending(transaction: Transaction, email: string): Promise<Pending> {
  return (await transaction.get(signInCodeRef(email))).data() ?? {};
}

const stored = (pending: Pending): object => ({ format: 1, ...pending, expireAt: new Date(Date.now() + DAY_MS) });

/** Counts the request and returns null, or returns the time of a code so recent that it answers this request too. */
function admitRequest(email: string, now: number): Promise<number | null> {
  return getFirestore().runTransaction(async (transaction) => {
    const { requests = [], code } = await readPending(transaction, email);
    if (code && code.wrongTries < MAX_WRONG_TRIES && now - code.requestedAt < RESEND_AFTER_MS) return code.requestedAt;

    const within = (spanMs: number): number[] => requests.filter((time) => now - time < spanMs);
    if (REQUEST_LIMITS.some(({ withinMs, most }) => within(withinMs).length >= most)) {
      throw new Refusal('too-many-requests');
    }
    transaction.set(signInCodeRef(email), stored({ requests: [...within(DAY_MS), now] }), { merge: true });
    return null;
  });
}

/**
 * Has a new code delivered, and returns when the code now in force was asked for. If the delivery fails, the request
 * does not count and any earlier code still works.
 */
export async function issueCode(email: string, deliver: (code: string) => Promise<void>): Promise<number> {
  const requestedAt = Date.now();
  const justSent = await admitRequest(email, requestedAt);
  if (justSent !== null) return justSent;

  const digits = String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, '0');
  try {
    await deliver(digits);
  } catch (error) {
    await signInCodeRef(email).set({ ...stored({}), requests: FieldValue.arrayRemove(requestedAt) }, { merge: true });
    throw error;
  }
  const salt = randomUUID();
  const code = { salt, hash: sha256(salt + digits), requestedAt, wrongTries: 0 };
  await signInCodeRef(email).set(stored({ code }), { merge: true });
  return requestedAt;
}

/** Uses the code up, or refuses. Tries take turns in a transaction, so parallel ones count like any others. */
export async function redeemCode(email: string, digits: string): Promise<void> {
  // The reason is returned, since throwing it would undo the count of wrong tries.
  const reason = await getFirestore().runTransaction<Reason | null>(async (transaction) => {
    const { code } = await readPending(transaction, email);
    if (!code || Date.now() - code.requestedAt > CODE_MINUTES * MINUTE_MS) return 'expired-code';
    if (code.wrongTries >= MAX_WRONG_TRIES) return 'too-many-tries';

    if (sha256(code.salt + digits) !== code.hash) {
      transaction.update(signInCodeRef(email), { 'code.wrongTries': code.wrongTries + 1 });
      return 'wrong-code';
    }
    transaction.delete(signInCodeRef(email));
    return null;
  });
  if (reason) throw new Refusal(reason);
}
