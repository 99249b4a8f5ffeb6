import { useMutation, useMutationState } from '@tanstack/react-query';
import { hasUnsynced } from '@/core/lists/read';
import type { Shopper } from '@/core/model';
import { reasonOf, type Reason } from '@/core/refusal';
import { deleteAccount, linkAccount, signOut } from '../services/account';
import { useCartStore } from '../stores/cart';
import { useListsStore } from '../stores/lists';
import { useSessionStore } from '../stores/session';
import { useTask, type Task } from './useTask';

export function useShopper(): Shopper | null {
  return useSessionStore(({ shopper }) => shopper);
}

export function useIsGuest(): boolean {
  return useSessionStore(({ isGuest }) => isGuest);
}

export function useIsLinked(): boolean {
  return Boolean(useShopper()?.retailerCustomerId);
}

/** Linking to the retailer's customer. Every screen sees the same attempt, wherever it was started. */
export function useLink(): Task & { reason: Reason } {
  const mutationKey = ['link'];
  const { mutate } = useMutation({ mutationKey, mutationFn: linkAccount });
  const attempt = useMutationState({ filters: { mutationKey } }).at(-1);
  return {
    run: () => mutate(),
    busy: attempt?.status === 'pending',
    reason: attempt?.error ? reasonOf(attempt.error) : 'not-linked',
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
    losesEdits: useListsStore(hasUnsynced),
    signOut: useTask(signOut),
    delete: useTask(deleteAccount),
  };
}
