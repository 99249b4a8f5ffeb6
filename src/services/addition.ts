import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { MAX_QUANTITY } from '@/core/model';
import { t } from '@/src/i18n';
import { briefly } from '@/src/i18n/formats';
import { showToast } from '@/src/stores/toast';
import type { Action } from '@/src/types';

interface Named {
  name: string;
  quantity: number;
}

/** What came of adding to the cart or to a list. */
export interface AdditionReport {
  added: Named[];
  capped: Named[];
  unfit: Named[];
  /** Anything more to say, such as what did not fit. */
  note?: string;
  undo: () => void;
}

export const namesOf = (entries: readonly { name: string }[]): string => briefly(entries.map(({ name }) => name));

export function announceAddition({ added, capped, note, undo }: AdditionReport, offers: Action[] = []): void {
  const [first] = added;
  const sentences = [
    first && (added.length > 1 ? t('added.many', { count: added.length }) : t('added.one', { ...first })),
    capped.length > 0 && t('added.capped', { limit: MAX_QUANTITY, names: namesOf(capped) }),
    note,
  ];
  const message = sentences.filter(Boolean).join('\n');
  if (first) showToast('done', message, [...offers, { label: t('common.undo'), run: undo }]);
  else showToast('problem', message, offers);
  void notificationAsync(first ? NotificationFeedbackType.Success : NotificationFeedbackType.Warning);
}
