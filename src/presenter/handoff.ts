import type { Handoff } from '@/core/handoff/schema';
import { t } from '@/src/i18n';
import { tallyOf } from '@/src/i18n/handoff';
import { goTo, screenInFront } from '@/src/navigation/navigator';
import { showUndoable } from '@/src/presenter/toasts';
import type {
  CartCleared,
  CartEmpty,
  CartKept,
  HandoffAnswered,
  HandoffBegun,
  HandoffFailed,
} from '@/src/services/handoff';
import { openRetailer } from '@/src/services/retailer';
import { forgetLast } from '@/src/stores/recall';
import { dismissToast, showToast } from '@/src/stores/toast';
import type { Toast } from '@/src/types';

export function visitRetailer(handoff: Handoff): void {
  openRetailer(handoff).catch(() => showToast('problem', t('handoff.openFailed')));
}

/** For a shopper who went back while the cart was on its way. */
function tellElsewhere(kind: Toast['kind'], message: string): void {
  if (screenInFront() !== 'Handoff')
    showToast(kind, message, [{ label: t('cart.seeResult'), run: () => goTo('Handoff') }]);
}

function showEnding(ending: HandoffAnswered | HandoffFailed | null): void {
  if (ending?.kind === 'handoff-failed') {
    tellElsewhere('problem', `${t('handoff.failed')}. ${t(`reason.${ending.reason}`)}`);
  } else if (ending) {
    const { handoff } = ending.result;
    tellElsewhere(handoff.status === 'ok' ? 'done' : 'problem', tallyOf(handoff, t));
    if (ending.isComplete) visitRetailer(handoff);
  }
}

export const handoffPresenters = {
  'cart-empty': (_: CartEmpty): void => showToast('problem', t('reason.cart-empty')),
  'handoff-begun': ({ ending }: HandoffBegun): void => {
    if (ending) {
      // An undo would now change a cart that the retailer already has.
      dismissToast();
      forgetLast();
      void ending.then(showEnding);
    }
    goTo('Handoff');
  },
  'cart-cleared': ({ linesLeft: count, undo }: CartCleared): void => {
    showUndoable(count > 0 ? t('handoff.remaining', { count }) : t('handoff.cleared'), undo);
    goTo('Tabs', { screen: count > 0 ? 'Cart' : 'Home' });
  },
  'cart-kept': (_: CartKept): void => goTo('Tabs', { screen: 'Cart' }),
};
