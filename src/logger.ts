import { reasonOf, Refusal, type Reason } from '@/core/refusal';

/** A screen reads the same failure at each drawing. */
const logged = new WeakSet<object>();

/** Writes to the device's own log, which Xcode's console and `adb logcat` show. Nothing leaves the phone. */
export function logUnexpected(error: unknown): void {
  if (logged.has(Object(error))) return;
  logged.add(Object(error));
  console.error('Unexpected error:', (error instanceof Refusal && error.cause) || error);
}

/** Why something failed, to tell the shopper. A failure that the app has no reason for is logged on the way. */
export function diagnose(error: unknown): Reason {
  const reason = reasonOf(error);
  if (reason === 'unexpected' || reason === 'invalid-request') logUnexpected(error);
  return reason;
}
