import { create } from 'zustand';
import { reasonOf } from '@/core/refusal';
import { t } from '../i18n';
import type { Action, Toast } from '../types';

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

let lastId = 0;

export function showToast(kind: Toast['kind'], message: string, actions: Action[] = []): void {
  useToastStore.setState({ toast: { id: ++lastId, kind, message, actions } });
}

export function showFailure(error: unknown): void {
  showToast('problem', t(`reason.${reasonOf(error)}`));
}

export function dismissToast(): void {
  useToastStore.setState({ toast: null });
}
