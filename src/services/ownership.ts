import type { Shopper } from '@/core/model';
import { announceAddition } from '@/src/services/addition';
import { putLines } from '@/src/services/cart';
import { queryClient } from '@/src/services/connection';
import { openQueuedCommands } from '@/src/services/requests/queued';
import { currentCart, useCartStore } from '@/src/stores/cart';
import { rememberCommand, useCommandsStore } from '@/src/stores/commands';
import { useListsStore } from '@/src/stores/lists';
import { useProductsStore } from '@/src/stores/products';
import { forgetLast } from '@/src/stores/recall';
import { adoptRequests, currentRequests, useRequestsStore } from '@/src/stores/requests';
import { eraseOwner, useStorageStore } from '@/src/stores/saved';
import { useSessionStore } from '@/src/stores/session';
import { dismissToast } from '@/src/stores/toast';

const GUEST = 'guest';
const ownedStores = [useCartStore, useListsStore, useCommandsStore, useRequestsStore, useProductsStore];

export async function saveWhatIsUnsaved(): Promise<void> {
  if (useStorageStore.getState().fault === 'full') useStorageStore.setState({ fault: null });
  await Promise.all([useSessionStore, ...ownedStores].map((store) => store.save()));
}

/** Reads an owner's data. The function that it returns switches to it in one step, leaving nothing of the last owner. */
export async function loadOwner(shopper: Shopper | null): Promise<() => void> {
  const switches = await Promise.all(ownedStores.map((store) => store.load(shopper?.id ?? GUEST)));
  return () => {
    for (const switchStore of switches) switchStore();
    openQueuedCommands();
    forgetLast();
    queryClient.removeQueries({ queryKey: ['history'] });
    dismissToast();
  };
}

/** Opens the shopper's data, and moves the guest's into it. */
export async function passToShopper(shopper: Shopper): Promise<void> {
  const switchOwner = await loadOwner(shopper);
  const { lines } = currentCart();
  const { recent } = useCommandsStore.getState();
  const requests = currentRequests();
  const lists = useListsStore.getState();
  const products = useProductsStore.getState();

  switchOwner();
  const report = putLines(lines);
  if (report.unfit.length > 0) announceAddition(report);
  adoptRequests(requests);
  [...recent].reverse().forEach(rememberCommand);
  useListsStore.setState(lists);
  useProductsStore.setState(products);
  useSessionStore.setState(({ expired }) => ({
    shopper,
    expired: expired.filter((id) => id !== shopper.id),
  }));

  // What could not be read has not moved.
  if (useStorageStore.getState().fault !== 'unreadable') await eraseOwner(GUEST);
  // On a full device, only now is there room for what moved.
  await saveWhatIsUnsaved();
}
