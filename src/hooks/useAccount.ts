import { useIsMutating, useMutation, useMutationState } from '@tanstack/react-query';
import type { Shopper } from '@/core/model';
import { type Reason } from '@/core/refusal';
import { useTask, type Task } from '@/src/hooks/useTask';
import { diagnose } from '@/src/logger';
import { deleteAccount, linkAccount, signOut } from '@/src/services/account';
import { useCartStore } from '@/src/stores/cart';
import { hasUnsyncedLists, useListsStore } from '@/src/stores/lists';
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

/** Linking to the retailer's customer. Every screen sees the same attempt, wherever it was started. */
export function useLink(): Task & { reason: Reason; attempt: () => Promise<unknown> } {
  const mutationKey = ['link'];
  const { mutate, mutateAsync } = useMutation({ mutationKey, mutationFn: linkAccount });
  const latest = useMutationState({ filters: { mutationKey } }).at(-1);
  return {
    run: () => mutate(),
    attempt: () => Promise.allSettled([mutateAsync()]),
    busy: latest?.status === 'pending',
    reason: latest?.error ? diagnose(latest.error) : 'not-linked',
  };
}

interface Leaving {
  losesCart: boolean;
  losesEdits: boolean;
  signOut: Task;
  delete: Task;
}

export function useLeaving(): Leaving {
  return {
    losesCart: useCartStore(({ cart }) => cart.lines.length > 0),
    losesEdits: useListsStore(hasUnsyncedLists),
    signOut: useTask(signOut),
    delete: useTask(deleteAccount),
  };
}
