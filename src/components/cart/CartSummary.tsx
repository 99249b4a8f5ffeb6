import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Cost } from '@/core/money';
import { Text } from '@/src/components/ui/Text';
import { useFormats } from '@/src/hooks/useLanguage';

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
          <Text>{t('cart.savings')}</Text>
          <Text variant="labelLarge" tone="success">
            {money(regular - due)}
          </Text>
        </View>
      )}
      {children}
      <Text variant="bodySmall" tone="muted">
        {t('cart.priceNote')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
