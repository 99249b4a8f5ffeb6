import { create } from 'zustand';
import { useSessionStore } from '@/src/stores/session';
import type { Action, Toast } from '@/src/types';

const TOAST_MS = 7_000;

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

let lastId = 0;
let timer: ReturnType<typeof setTimeout> | undefined;

export function showToast(kind: Toast['kind'], message: string, actions: Action[] = []): void {
  useToastStore.setState({ toast: { id: ++lastId, kind, message, actions } });
  clearTimeout(timer);
  timer = setTimeout(dismissToast, TOAST_MS);
}

export function dismissToast(): void {
  clearTimeout(timer);
  useToastStore.setState({ toast: null });
}

// A toast speaks of the last owner's data, and its undo would change the next one's.
useSessionStore.subscribe(({ shopper }, before) => {
  if (shopper?.id !== before.shopper?.id) dismissToast();
});
