import { useIsMutating } from '@tanstack/react-query';
import type { Shopper } from '@/core/model';
import { useTask, type Task } from '@/src/hooks/useTask';
import { present } from '@/src/presenter';
import { deleteAccount, signOut } from '@/src/services/account';
import { unansweredCount } from '@/src/services/requests/record';
import { useCartStore } from '@/src/stores/cart';
import { hasUnsyncedLists, useListsStore } from '@/src/stores/lists';
import { useRequestsStore } from '@/src/stores/requests';
import { useSessionStore } from '@/src/stores/session';

export function useShopper(): Shopper | null {
  return useSessionStore(({ shopper }) => shopper);
}

/** Whom the screens are for. A shopper counts once linking has been tried, so that their first search is personal. */
export function useVisitor(): 'shopper' | 'guest' | 'nobody' {
  const { shopper, isGuest } = useSessionStore();
  const isSigningIn = useIsMutating({ mutationKey: ['signIn'] }) > 0;
  if (shopper && !isSigningIn) return 'shopper';
  return isGuest ? 'guest' : 'nobody';
}

export function useIsLinked(): boolean {
  return Boolean(useShopper()?.retailerCustomerId);
}

interface Leaving {
  losesCart: boolean;
  losesEdits: boolean;
  losesRequests: boolean;
  signOut: Task;
  delete: Task;
}

export function useLeaving(): Leaving {
  return {
    losesCart: useCartStore(({ cart }) => cart.lines.length > 0),
    losesEdits: useListsStore(hasUnsyncedLists),
    losesRequests: useRequestsStore(unansweredCount) > 0,
    signOut: useTask(signOut),
    delete: useTask(() => deleteAccount().then(present)),
  };
}
