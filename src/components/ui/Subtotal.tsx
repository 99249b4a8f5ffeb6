import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormats } from '../../hooks/useLanguage';
import { Words } from './Words';

interface SubtotalProps {
  cents: number;
}

export function Subtotal({ cents }: SubtotalProps): ReactNode {
  const { t } = useTranslation();
  const { money } = useFormats();
  return (
    <View style={styles.line}>
      <Words variant="titleLarge">{t('cart.subtotal')}</Words>
      <Words variant="titleLarge">{money(cents)}</Words>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
