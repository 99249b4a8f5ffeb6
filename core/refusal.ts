import { z } from 'zod';

/** Why something could not be done. The app has a sentence for each, in every language. */
export const reasonSchema = z.enum([
  'invalid-request',
  'invalid-email',
  'invalid-code',
  'invalid-barcode',
  'command-too-long',
  'cart-empty',
  'cart-too-large',

  'wrong-code',
  'expired-code',
  'too-many-tries',
  'too-many-requests',
  'sign-in-required',
  'account-deleted',
  'link-refused',
  'not-linked',

  'mail-unavailable',
  'retailer-unavailable',
  'retailer-busy',
  'catalogue-unavailable',
  'orders-loading',

  'offline',
  'unreachable',
  'timeout',
  'interrupted',
  'unexpected',
]);
export type Reason = z.infer<typeof reasonSchema>;

/** Crosses the wire as `{ reason }` in the details of a callable function's error. */
export class Refusal extends Error {
  readonly reason: Reason;

  constructor(reason: Reason, options?: ErrorOptions) {
    super(reason, options);
    this.reason = reason;
  }
}

export function reasonOf(error: unknown): Reason {
  return error instanceof Refusal ? error.reason : 'unexpected';
}

const TRANSIENT: ReadonlySet<Reason> = new Set([
  'mail-unavailable',
  'retailer-unavailable',
  'retailer-busy',
  'catalogue-unavailable',
  'orders-loading',
  'offline',
  'unreachable',
  'timeout',
  'interrupted',
]);

/** Whether the same call may well succeed later. */
export function isTransient(reason: Reason): boolean {
  return TRANSIENT.has(reason);
}

/** Parses `input`, or refuses with the reason that the failed check gives as its message. */
export function parseOrRefuse<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const parsed = schema.safeParse(input);
  if (parsed.success) return parsed.data;
  throw new Refusal(reasonSchema.catch('invalid-request').parse(parsed.error.issues[0]?.message));
}
