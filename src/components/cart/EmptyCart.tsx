import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Placeholder } from '@/src/components/ui/Placeholder';
import { goTo } from '@/src/navigation/navigator';

export function EmptyCart(): ReactNode {
  const { t } = useTranslation();
  const goHome = { label: t('cart.goHome'), run: () => goTo('Tabs', { screen: 'Home' }) };
  return <Placeholder icon="cart" title={t('cart.empty')} action={goHome} />;
}
