import type { z } from 'zod';
import { calls, REGION, type CallName, type CallReply } from '@/core/calls';
import { reasonOf, reasonSchema, Refusal } from '@/core/refusal';
import { LOOPBACK, PROJECT_ID, type Ports } from '@/dev/addresses';
import { UNKNOWN_BARCODE } from '@/dev/barcodes';
import { idTokenFor } from '@/dev/stack/authEmulator';
import type { Inbox } from '@/dev/stack/inbox';

export interface Client {
  /** Calls a function as a guest, or with a shopper's ID token. A refused call throws a `Refusal`. */
  call<Name extends CallName>(
    name: Name,
    data: z.input<(typeof calls)[Name]['request']>,
    token?: string,
    headers?: Record<string, string>,
  ): Promise<CallReply<Name>>;
  /** Asks for a code, reads it from the inbox and confirms it. It does not link the account. */
  signIn(email: string): Promise<{ id: string; token: string }>;
}

/** Speaks the callable protocol directly and checks nothing, so that a test can send what the app never would. */
export function connectClient(ports: Ports, inbox: Inbox): Client {
  const call: Client['call'] = async (name, data, token, headers) => {
    const response = await fetch(`http://${LOOPBACK}:${ports.functions}/${PROJECT_ID}/${REGION}/${name}`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json', ...(token && { Authorization: `Bearer ${token}` }), ...headers },
      body: JSON.stringify({ data }),
    });
    const { result, error } = await response.json();
    if (error) throw new Refusal(reasonSchema.catch('unexpected').parse(error.details?.reason), { cause: error });
    return result;
  };

  return {
    call,
    async signIn(email) {
      await call('requestCode', { email, language: 'pt-PT' });
      const { shopper, token } = await call('confirmCode', { email, code: inbox.codeFor(email) });
      return { id: shopper.id, token: await idTokenFor(ports, token) };
    },
  };
}

/** Each function's process takes seconds to start, on its first call. A refused call starts it as well as any. */
export async function warmUp({ call }: Client): Promise<void> {
  // Searching and scanning accept this, and so index the catalogue too.
  const request = { terms: [{ text: 'leite', promoOnly: false }], ean: UNKNOWN_BARCODE };
  await Promise.all(
    (Object.keys(calls) as CallName[]).map((name) =>
      call(name, request).catch((error) => {
        if (reasonOf(error) === 'unexpected') throw error;
      }),
    ),
  );
}
