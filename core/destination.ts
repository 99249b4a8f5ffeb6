import { z } from 'zod';
import { idSchema } from '@/core/model';

/** Where a command or a scan puts what it finds. */
export const destinationSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('cart') }),
  z.object({ kind: z.literal('list'), listId: idSchema }),
]);
export type Destination = z.infer<typeof destinationSchema>;

export const CART: Destination = { kind: 'cart' };

const listIdOf = (destination: Destination): string | null => (destination.kind === 'list' ? destination.listId : null);

export function isSameDestination(first: Destination, second: Destination): boolean {
  return listIdOf(first) === listIdOf(second);
}
