import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { MOST_TEXT_GROWTH, palette, radius, space } from '@/constants/theme';
import { Icon } from '@/src/components/ui/Icon';
import { Pill } from '@/src/components/ui/Pill';
import { Text } from '@/src/components/ui/Text';
import { Touchable } from '@/src/components/ui/Touchable';
import { useLineCount } from '@/src/hooks/useCart';

const FACES = [
  { name: 'Home', icon: 'home' },
  { name: 'Cart', icon: 'cart' },
  { name: 'Purchases', icon: 'receipt' },
  { name: 'Lists', icon: 'list' },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const count = useLineCount();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {FACES.map(({ name, icon }) => {
        const isCurrent = state.routes[state.index]?.name === name;
        return (
          <Touchable
            key={name}
            // VoiceOver does not know the tab role.
            role={Platform.OS === 'ios' ? 'button' : 'tab'}
            aria-selected={isCurrent}

            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <View style={styles.face}>
              <View style={[styles.icon, isCurrent && styles.current]}>
                <Icon name={icon} color={isCurrent ? palette.primary : palette.surface} />
              </View>
              <Text
                variant={isCurrent ? 'labelMedium' : 'bodySmall'}
                tone="surface"
                maxFontSizeMultiplier={MOST_TEXT_GROWTH}
              >
                {t(`tabs.${name}`)}
              </Text>
              {name === 'Cart' && count > 0 && (
                <Pill text={count} label={t('cart.count', { count })} style={styles.count} />
              )}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    backgroundColor: palette.primary,
    borderTopLeftRadius: radius.bar,
    borderTopRightRadius: radius.bar,
  },
  tab: { flex: 1, paddingVertical: space.md, borderRadius: radius.bar },
  face: { alignItems: 'center' },
  icon: { paddingHorizontal: 18, paddingVertical: 5, borderRadius: radius.round, overflow: 'hidden' },
  current: { backgroundColor: palette.surface },
  count: { position: 'absolute', top: -6, left: '58%' },
});
