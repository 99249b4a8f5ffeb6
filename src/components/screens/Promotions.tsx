import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePromotions } from '../../hooks/useHistory';
import { AccountGate } from '../ui/AccountGate';
import { Page } from '../ui/Page';
import { Placeholder } from '../ui/Placeholder';
import { PurchaseList } from '../ui/PurchaseList';

export function Promotions(): ReactNode {
  const { t } = useTranslation();
  const history = usePromotions();
  const empty = <Placeholder icon="pricetags" title={t('promotions.empty')} />;
  return (
    <Page
      title={t('promotions.title')}
      tool={history.purchases && { icon: 'refresh', label: t('common.refresh'), ...history.refresh }}
    >
      <AccountGate prompt={t('account.promotions')}>
        <PurchaseList history={history} highlight="discount" empty={empty} />
      </AccountGate>
    </Page>
  );
}
