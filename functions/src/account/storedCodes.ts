import { getFirestore } from 'firebase-admin/firestore';
import { CODE_DIGITS } from '@/core/account';
import { DAY_MS } from '@/core/durations';
import { signInCodeRef } from '@/functions/src/firestore';

export interface StoredCode {
  salt: string;
  hash: string;
  digits: number;
  requestedAt: number;
  /** The hash of the network that asked for it. */
  network: string | null;
  /** The only `Requester.id` that may try it. Anyone may try a code that has none. */
  requesterId: string | null;
  wrongTries: number;
  isUsed: boolean;
}

interface Format1 {
  format: 1;
  requests?: number[];
  code?: Pick<StoredCode, 'salt' | 'hash' | 'requestedAt' | 'wrongTries'>;
}

interface Format2 {
  format: 2;
  codes: StoredCode[];
}

/** Format 1 kept the last code, and only the times of the others. Those still count, and no digits match them. */
function fromFormat1({ requests = [], code }: Format1): StoredCode[] {
  const unknown = {
    salt: '',
    hash: '',
    digits: CODE_DIGITS,
    network: null,
    requesterId: null,
    wrongTries: 0,
    isUsed: false,
  };
  return requests.map((requestedAt) => ({ ...unknown, requestedAt, ...(code?.requestedAt === requestedAt && code) }));
}

/** Runs `work` on the address's codes of the last day. Parallel calls take turns, so all of them count. */
export function withCodes<Result>(
  email: string,
  work: (codes: StoredCode[], save: (codes: StoredCode[]) => void) => Result,
): Promise<Result> {
  const ref = signInCodeRef(email);
  return getFirestore().runTransaction(async (transaction) => {
    const stored = (await transaction.get(ref)).data() as Format1 | Format2 | undefined;
    const all = stored?.format === 1 ? fromFormat1(stored) : (stored?.codes ?? []);
    return work(
      all.filter(({ requestedAt }) => Date.now() - requestedAt < DAY_MS),
      (codes) => transaction.set(ref, { format: 2, codes, expireAt: new Date(Date.now() + DAY_MS) }),
    );
  });
}
