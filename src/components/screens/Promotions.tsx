import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccountGate } from '@/src/components/account/AccountGate';
import { PurchaseList } from '@/src/components/purchases/PurchaseList';
import { Page } from '@/src/components/ui/Page';
import { Placeholder } from '@/src/components/ui/Placeholder';
import { usePromotions } from '@/src/hooks/usePurchases';

export function Promotions(): ReactNode {
  const { t } = useTranslation();
  const view = usePromotions();
  const empty = <Placeholder icon="pricetags" title={t('promotions.empty')} />;
  return (
    <Page
      title={t('promotions.title')}
      tool={view.purchases && { icon: 'refresh', label: t('common.refresh'), ...view.refresh }}
    >
      <AccountGate prompt={t('account.promotions')}>
        <PurchaseList view={view} highlight="discount" empty={empty} />
      </AccountGate>
    </Page>
  );
}
