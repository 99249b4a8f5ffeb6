import { t } from '@/src/i18n';
import { goTo } from '@/src/navigation/navigator';
import type { PayOutcome } from '@/src/services/handoff';
import { dismissToast, showToast } from '@/src/stores/toast';

export const handoffPresenters = {
  'cart-empty': (_: PayOutcome): void => showToast('problem', t('reason.cart-empty')),
  'handoff-begun': (_: PayOutcome): void => {
    // An "Undo" left on screen would now change a cart that the retailer already has.
    dismissToast();
    goTo('Handoff');
  },
};
