import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/src/components/ui/Notice';
import { useIsShortPhone } from '@/src/hooks/useDeviceState';
import { useShownRemovals } from '@/src/hooks/useHandoff';
import { describeRemovals } from '@/src/i18n/handoff';
import type { Action } from '@/src/types';

interface RemovalNoticeProps {
  action?: Action;
}

/** Stands beside each button that sends, and says what the send would take out of the retailer's basket. */
export function RemovalNotice({ action }: RemovalNoticeProps): ReactNode {
  const { t } = useTranslation();
  const names = describeRemovals(useShownRemovals(), useIsShortPhone() ? 1 : 3, t);
  return names ? <Notice isCompact icon="warning" message={t('cart.removes', { names })} action={action} /> : null;
}
