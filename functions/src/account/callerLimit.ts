import { FieldValue } from 'firebase-admin/firestore';
import { HOUR_MS } from '@/core/durations';
import { Refusal } from '@/core/refusal';
import { networkOf } from '@/functions/src/account/requester';
import { callerRef } from '@/functions/src/firestore';

/** High, because a mobile carrier puts thousands of phones behind one address. */
const MAX_REQUESTS_AN_HOUR = 1_000;

export async function limitCaller(ipAddress: string): Promise<void> {
  const hour = Math.floor(Date.now() / HOUR_MS);
  const counter = callerRef(networkOf(ipAddress), hour);
  // Counting before reading never admits too many, and unlike a transaction makes no neighbour wait for a lock.
  await counter.set(
    { format: 1, requests: FieldValue.increment(1), expireAt: new Date((hour + 1) * HOUR_MS) },
    { merge: true },
  );
  if ((await counter.get()).get('requests') > MAX_REQUESTS_AN_HOUR) throw new Refusal('too-many-requests');
}
