import { MAX_QUANTITY } from '@/core/model';
import { t } from '@/src/i18n';
import { announceChange } from '@/src/presenter/change';
import type { LineDeleted, LineFull, SavedAsList } from '@/src/services/cart';
import { showToast } from '@/src/stores/toast';

export const cartPresenters = {
  'line-full': ({ name }: LineFull): void =>
    showToast('problem', t('added.capped', { limit: MAX_QUANTITY, names: name })),
  'line-deleted': ({ changed, leavesBasket }: LineDeleted): void =>
    announceChange(changed, leavesBasket ? { note: t('cart.basketStays') } : {}),
  'saved-as-list': ({ name }: SavedAsList): void => showToast('done', t('cart.savedAsList', { name })),
};
