import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { MAX_LIST_ITEMS } from '@/core/lists/schema';
import { MAX_CART_LINES, MAX_QUANTITY } from '@/core/model';
import { t } from '@/src/i18n';
import { briefly } from '@/src/i18n/formats';
import { showUndoable } from '@/src/presenter/toasts';
import type { Changed, NamedUnits } from '@/src/services/change';
import { showToast } from '@/src/stores/toast';
import type { Action } from '@/src/types';

const namesOf = (lines: NamedUnits[]): string => briefly(lines.map(({ name }) => name));

function describeDone({ added, taken }: Changed): string | null {
  if (added[0]) return added.length > 1 ? t('added.many', { count: added.length }) : t('added.one', { ...added[0] });
  return taken.length > 0 ? t('product.removed', { name: namesOf(taken) }) : null;
}

function describeLimit({ limit, unfit }: Changed): string | null {
  switch (limit) {
    case 'cart-full':
      return t('added.cartFull', { limit: MAX_CART_LINES, names: namesOf(unfit) });
    case 'cart-just-full':
      return t('added.lastLine', { limit: MAX_CART_LINES });
    case 'list-full':
      return t('added.listFull', { limit: MAX_LIST_ITEMS, names: namesOf(unfit) });
    case 'list-gone':
      return t('list.gone');
    default:
      return null;
  }
}

export function announceChange(changed: Changed, extra: { note?: string | false; offers?: Action[] } = {}): void {
  const { capped, undo } = changed;
  const done = describeDone(changed);
  const cap = capped.length > 0 && t('added.capped', { limit: MAX_QUANTITY, names: namesOf(capped) });
  const message = [done, cap, describeLimit(changed), extra.note].filter(Boolean).join('\n');
  if (done) showUndoable(message, undo, extra.offers);
  else showToast('problem', message, extra.offers);
  void notificationAsync(done ? NotificationFeedbackType.Success : NotificationFeedbackType.Warning);
}
