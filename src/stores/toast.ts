import { create } from 'zustand';
import { t } from '@/src/i18n';
import { diagnose } from '@/src/logger';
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

export function showFailure(error: unknown): void {
  showToast('problem', t(`reason.${diagnose(error)}`));
}

export function showRemoval(name: string, undo: () => void): void {
  showToast('done', t('product.removed', { name }), [{ label: t('common.undo'), run: undo }]);
}

export function dismissToast(): void {
  clearTimeout(timer);
  useToastStore.setState({ toast: null });
}
