import { randomInt, randomUUID } from 'node:crypto';
import { CODE_DIGITS, LONG_CODE_DIGITS } from '@/core/account';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/core/durations';
import { type Reason, Refusal } from '@/core/refusal';
import type { Requester } from '@/functions/src/account/requester';
import { type StoredCode, withCodes } from '@/functions/src/account/storedCodes';
import { sha256 } from '@/functions/src/sha256';

export const CODE_MINUTES = 10;
const CODE_MS = CODE_MINUTES * MINUTE_MS;
const RESEND_AFTER_MS = 30_000;
const MAX_WRONG_TRIES = 5;
/** Unused codes that one network may ask for one address. They bound unwanted mail, and stop no other network. */
const NETWORK_LIMITS = [
  { withinMs: HOUR_MS, most: 5 },
  { withinMs: DAY_MS, most: 15 },
];
/**
 * Unused codes a day for one address, from all networks: this bounds guessing. To refuse more would let strangers shut
 * the owner out, so further codes are too long to guess. One of those serves every requester, and no try kills it.
 */
const MAX_SHORT_CODES = 20;

const isLong = ({ digits }: StoredCode): boolean => digits === LONG_CODE_DIGITS;
const ageOf = ({ requestedAt }: StoredCode): number => Date.now() - requestedAt;
const hasTriesLeft = ({ wrongTries }: StoredCode): boolean => wrongTries < MAX_WRONG_TRIES;
const isFor = (requester: Requester, code: StoredCode): boolean =>
  (code.requesterId ?? requester.id) === requester.id && ageOf(code) <= CODE_MS;

/** For so long, this code answers further requests too, and no other is mailed. */
export function msUntilResend(code: StoredCode): number {
  return Math.max(0, (isLong(code) ? CODE_MS / 2 : RESEND_AFTER_MS) - ageOf(code));
}

/**
 * Stores a code before it is mailed, so that it works however late the mail is. There is no `secret` to mail when a
 * recent code answers this request too.
 */
export function issueCode(email: string, requester: Requester): Promise<{ code: StoredCode; secret?: string }> {
  return withCodes(email, (codes, save) => {
    const unused = codes.filter(({ isUsed }) => !isUsed);
    const justMailed = unused.find((code) => isFor(requester, code) && hasTriesLeft(code) && msUntilResend(code) > 0);
    if (justMailed) return { code: justMailed };

    const ages = unused.filter(({ network }) => network === requester.network).map(ageOf);
    if (NETWORK_LIMITS.some(({ withinMs, most }) => ages.filter((age) => age < withinMs).length >= most)) {
      throw new Refusal('too-many-requests');
    }

    const isShort = unused.length < MAX_SHORT_CODES;
    const digits = isShort ? CODE_DIGITS : LONG_CODE_DIGITS;
    const secret = Array.from({ length: digits }, () => randomInt(10)).join('');
    const salt = randomUUID();
    const code: StoredCode = {
      salt,
      hash: sha256(salt + secret),
      digits,
      requestedAt: Date.now(),
      network: requester.network,
      requesterId: isShort ? requester.id : null,
      wrongTries: 0,
      isUsed: false,
    };
    save([...codes.filter((other) => !other.isUsed || ageOf(other) <= CODE_MS), code]);
    return { code, secret };
  });
}

/** A code that could not be mailed does not count, unless someone has already guessed at it. */
export function withdrawCode(email: string, { hash }: StoredCode): Promise<void> {
  return withCodes(email, (codes, save) => save(codes.filter((code) => code.hash !== hash || code.wrongTries > 0)));
}

/** Uses a code up, or refuses. The same key may present it again, since the reply can be lost on its way. */
export async function redeemCode(email: string, requester: Requester, secret: string): Promise<void> {
  // The reason is returned, since throwing it would undo the count of wrong tries.
  const reason = await withCodes<Reason | null>(email, (codes, save) => {
    const own = codes.filter((code) => isFor(requester, code) && code.digits === secret.length);
    if (own.length === 0) return 'expired-code';
    const live = own.filter(hasTriesLeft);
    if (live.length === 0) return 'too-many-tries';

    const match = live.find(({ salt, hash }) => sha256(salt + secret) === hash);
    if (!match) {
      if (live.some(isLong)) return 'wrong-code';
      save(codes.map((code) => (live.includes(code) ? { ...code, wrongTries: code.wrongTries + 1 } : code)));
      return 'wrong-code';
    }
    const others = codes.filter((code) => code !== match && code.requesterId !== requester.id);
    const hasKey = requester.id !== requester.network;
    save(hasKey ? [...others, { ...match, requesterId: requester.id, isUsed: true }] : others);
    return null;
  });
  if (reason) throw new Refusal(reason);
}
