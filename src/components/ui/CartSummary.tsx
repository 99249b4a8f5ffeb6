import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Cost } from '@/core/money';
import { useFormats } from '../../hooks/useLanguage';
import { Words } from './Words';

interface CartSummaryProps {
  cost: Cost;
  children: ReactNode;
}

export function CartSummary({ cost: { due, regular }, children }: CartSummaryProps): ReactNode {
  const { t } = useTranslation();
  const { money } = useFormats();
  return (
    <View>
      {due < regular && (
        <View style={styles.line}>
          <Words>{t('cart.savings')}</Words>
          <Words variant="labelLarge" tone="success">
            {money(regular - due)}
          </Words>
        </View>
      )}
      {children}
      <Words variant="bodySmall" tone="muted">
        {t('cart.priceNote')}
      </Words>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
