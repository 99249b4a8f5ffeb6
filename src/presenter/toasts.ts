import { t } from '@/src/i18n';
import { diagnose } from '@/src/logger';
import { showToast } from '@/src/stores/toast';
import type { Action } from '@/src/types';

/** Says what was done, with an "Undo" after any other `offers`. */
export function showUndoable(message: string, undo: () => void, offers: Action[] = []): void {
  showToast('done', message, [...offers, { label: t('common.undo'), run: undo }]);
}

export function showFailure(error: unknown): void {
  showToast('problem', t(`reason.${diagnose(error)}`));
}
