import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/src/components/ui/Notice';
import { useShownRemovals } from '@/src/hooks/useHandoff';
import { briefly, counted } from '@/src/i18n/formats';
import type { Action } from '@/src/types';

interface RemovalNoticeProps {
  action?: Action;
}

/** Stands beside each button that sends, and says what the send would take out of the retailer's basket. */
export function RemovalNotice({ action }: RemovalNoticeProps): ReactNode {
  const { t } = useTranslation();
  const names = briefly(useShownRemovals().map(({ quantity, name }) => counted(quantity, name)));
  return names ? <Notice isCompact icon="warning" message={t('cart.removes', { names })} action={action} /> : null;
}
