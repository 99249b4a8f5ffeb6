import { t } from '@/src/i18n';
import { diagnose } from '@/src/logger';
import { forgetLast, recall, remember } from '@/src/stores/recall';
import { dismissToast, showToast, useToastStore } from '@/src/stores/toast';
import type { Action } from '@/src/types';

/** Says what was done, with an "Undo" after any other `offers`. Saying "anular" does the same. */
export function showUndoable(message: string, undo: () => void, offers: Action[] = []): void {
  remember('change', { description: message.split('\n', 1).join(), undo });
  const run = (): void => {
    forgetLast();
    undo();
  };
  showToast('done', message, [...offers, { label: t('common.undo'), run }]);
}

export function showFailure(error: unknown): void {
  showToast('problem', t(`reason.${diagnose(error)}`));
}

/** Shows several outcomes, of which each would otherwise hide the toast of the last. One "Undo" takes back them all. */
export function inOneToast<Outcome>(outcomes: readonly Outcome[], show: (outcome: Outcome) => void): void {
  const messages: string[] = [];
  const undos: (() => void)[] = [];
  for (const outcome of outcomes) {
    const before = recall('change');
    dismissToast();
    show(outcome);
    const [{ toast }, change] = [useToastStore.getState(), recall('change')];
    if (toast) messages.push(toast.message);
    if (change && change !== before) undos.unshift(change.undo);
  }
  if (messages.length === 0) return;
  if (undos.length > 0) showUndoable(messages.join('\n'), () => undos.forEach((undo) => undo()));
  else showToast('problem', messages.join('\n'));
}
