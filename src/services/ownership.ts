import type { Shopper } from '@/core/model';
import { joinCart } from '@/src/services/cart';
import type { Changed } from '@/src/services/change';
import { queryClient } from '@/src/services/connection';
import { carryLists } from '@/src/services/lists';
import { openQueuedCommands } from '@/src/services/requests/queued';
import { currentCart, useCartStore } from '@/src/stores/cart';
import { rememberCommand, useCommandsStore } from '@/src/stores/commands';
import { useListsStore } from '@/src/stores/lists';
import { useProductsStore } from '@/src/stores/products';
import { forgetLast } from '@/src/stores/recall';
import { adoptRequests, currentRequests, useRequestsStore } from '@/src/stores/requests';
import { eraseOwner, useStorageStore } from '@/src/stores/saved';
import { shopperId, useSessionStore } from '@/src/stores/session';

const GUEST = 'guest';
const ownedStores = [useCartStore, useListsStore, useCommandsStore, useRequestsStore, useProductsStore];

export async function saveWhatIsUnsaved(): Promise<void> {
  if (useStorageStore.getState().fault === 'full') useStorageStore.setState({ fault: null });
  await Promise.all([useSessionStore, ...ownedStores].map((store) => store.save()));
}

export function forgetPurchases(): void {
  queryClient.removeQueries({ queryKey: ['history'] });
}

/** Reads an owner's data. The function that it returns switches to it in one step, leaving nothing of the last owner. */
export async function loadOwner(shopper: Shopper | null): Promise<() => void> {
  const switches = await Promise.all(ownedStores.map((store) => store.load(shopper?.id ?? GUEST)));
  return () => {
    for (const switchStore of switches) switchStore();
    openQueuedCommands();
    forgetLast();
    forgetPurchases();
  };
}

/** Opens a shopper's or the guest's data, and moves the last owner's into it. Says what did not fit in the cart. */
export async function passTo(shopper: Shopper | null): Promise<Changed | null> {
  const switchOwner = await loadOwner(shopper);
  const lastId = shopperId();
  if (lastId === shopper?.id) return null;
  const cart = currentCart();
  const { recent } = useCommandsStore.getState();
  const requests = currentRequests();
  const joinLists = carryLists();

  switchOwner();
  const joined = joinCart(cart);
  joinLists();
  adoptRequests(requests);
  [...recent].reverse().forEach(rememberCommand);
  useSessionStore.setState(({ expired }) => ({ shopper, expired: expired.filter((id) => id !== shopper?.id) }));

  // What could not be read has not moved.
  if (useStorageStore.getState().fault !== 'unreadable') await eraseOwner(lastId ?? GUEST);
  // On a full device, only now is there room for what moved.
  await saveWhatIsUnsaved();
  return joined.unfit.length > 0 ? joined : null;
}
