import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { palette, radius, space } from '@/constants/theme';
import { useCart } from '../../hooks/useCart';
import { useFormats } from '../../hooks/useLanguage';
import { goTo } from '../../navigation/navigator';
import { Icon } from './Icon';
import { Pill } from './Pill';
import { Words } from './Words';

export function CartBar(): ReactNode {
  const { t } = useTranslation();
  const { money } = useFormats();
  const { lines, cost } = useCart();
  return (
    <TouchableRipple
      role="button"
      borderless
      rippleColor={palette.muted}
      onPress={() => goTo('Tabs', { screen: 'Cart' })}
      style={styles.bar}
    >
      <View style={styles.parts}>
        <Pill text={lines.length} label={t('cart.count', { count: lines.length })} />
        <Words variant="labelLarge" tone="surface" style={styles.total}>
          {money(cost.due)}
        </Words>
        <Words tone="surface">{t('results.viewCart')}</Words>
        <Icon name="chevron-forward" size={18} color={palette.surface} />
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  bar: { backgroundColor: palette.text, borderRadius: radius.bar },
  parts: { flexDirection: 'row', alignItems: 'center', gap: space.sm, minHeight: 52, paddingHorizontal: space.lg },
  total: { flex: 1 },
});
