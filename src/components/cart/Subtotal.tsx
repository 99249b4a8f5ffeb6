import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/src/components/ui/Text';
import { useFormats } from '@/src/hooks/useLanguage';

interface SubtotalProps {
  cents: number;
}

export function Subtotal({ cents }: SubtotalProps): ReactNode {
  const { t } = useTranslation();
  const { money } = useFormats();
  return (
    <View style={styles.line}>
      <Text variant="titleLarge">{t('cart.subtotal')}</Text>
      <Text variant="titleLarge">{money(cents)}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
