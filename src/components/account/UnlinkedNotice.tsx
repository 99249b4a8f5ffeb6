import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/src/components/ui/Notice';
import { useLink, useShopper } from '@/src/hooks/useAccount';

/** Tells a shopper who is signed in, but not linked to the retailer, why not. */
export function UnlinkedNotice(): ReactNode {
  const { t } = useTranslation();
  const shopper = useShopper();
  const link = useLink();
  if (!shopper || shopper.retailerCustomerId) return null;
  return <Notice icon="unlink" message={t(`reason.${link.reason}`)} action={{ label: t('account.link'), ...link }} />;
}
