import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { palette, radius, space } from '@/constants/theme';
import { Icon } from '@/src/components/ui/Icon';
import { Pill } from '@/src/components/ui/Pill';
import { Text } from '@/src/components/ui/Text';
import { Touchable } from '@/src/components/ui/Touchable';
import { useCart } from '@/src/hooks/useCart';
import { useFormats } from '@/src/hooks/useLanguage';
import { goTo } from '@/src/navigation/navigator';

export function CartBar(): ReactNode {
  const { t } = useTranslation();
  const { money } = useFormats();
  const { lines, cost } = useCart();
  return (
    <Touchable rippleColor={palette.muted} onPress={() => goTo('Tabs', { screen: 'Cart' })} style={styles.bar}>
      <View style={styles.parts}>
        <Pill text={lines.length} label={t('cart.count', { count: lines.length })} />
        <Text variant="labelLarge" tone="surface" style={styles.total}>
          {money(cost.due)}
        </Text>
        <Text tone="surface">{t('results.viewCart')}</Text>
        <Icon name="chevron-forward" size={18} color={palette.surface} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: { backgroundColor: palette.text, borderRadius: radius.bar },
  parts: { flexDirection: 'row', alignItems: 'center', gap: space.sm, minHeight: 52, paddingHorizontal: space.lg },
  total: { flex: 1 },
});
