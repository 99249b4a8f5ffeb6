import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { removalsOf } from '@/core/handoff/states';
import { RemovalNotice } from '@/src/components/handoff/RemovalNotice';
import { Notice } from '@/src/components/ui/Notice';
import { useHandoff } from '@/src/hooks/useHandoff';
import { tallyOf } from '@/src/i18n/handoff';
import { goTo } from '@/src/navigation/navigator';

interface HandoffNoticeProps {
  /** Tells only of a failure, or of rejections that wait for Clear or Keep. */
  onlyTrouble?: boolean;
}

/** How the last hand-off went, for the screens that the shopper goes back to. */
export function HandoffNotice({ onlyTrouble }: HandoffNoticeProps): ReactNode {
  const { t } = useTranslation();
  const { cart } = useHandoff();
  const { state, result } = cart;
  const action = { label: t('cart.seeResult'), run: () => goTo('Handoff') };
  // While this screen is behind, the hand-off's own screen speaks.
  const look = { isCompact: true, isQuiet: !useIsFocused(), action };

  if (!onlyTrouble && state !== 'sending' && removalsOf(cart).length > 0) {
    return <RemovalNotice action={result || state === 'failed' ? action : undefined} />;
  }
  if (state === 'failed') return <Notice {...look} icon="warning" message={t('handoff.failed')} />;
  if (!result) return null;
  if (state === 'sent' && result.handoff.status === 'partial' && !result.isKept) {
    return <Notice {...look} icon="warning" message={tallyOf(result.handoff, t)} />;
  }
  if (onlyTrouble) return null;
  return <Notice {...look} message={t(state === 'sent' ? 'cart.sent' : 'cart.editedSince')} />;
}
