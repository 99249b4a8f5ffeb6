import { t } from '@/src/i18n';
import { diagnose } from '@/src/logger';
import { forgetLast, remember } from '@/src/stores/recall';
import { showToast } from '@/src/stores/toast';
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
