import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { cardStyle, palette, radius, space } from '@/constants/theme';
import { Icon, type IconName } from '@/src/components/ui/Icon';
import { Text } from '@/src/components/ui/Text';
import { Touchable } from '@/src/components/ui/Touchable';

interface NavigationCardProps {
  icon: IconName;
  fill: 'amber' | 'tint';
  title: string;
  detail: string;
  onPress: () => void;
  /** A control at the end, in place of the chevron. */
  children?: ReactNode;
}

/** A card that opens another screen. */
export function NavigationCard({ icon, fill, title, detail, onPress, children }: NavigationCardProps): ReactNode {
  return (
    <View style={styles.card}>
      <Touchable onPress={onPress} style={styles.body}>
        <View style={styles.parts}>
          <View style={[styles.tile, { backgroundColor: palette[fill] }]}>
            <Icon name={icon} size={26} color={fill === 'amber' ? palette.text : palette.deep} />
          </View>
          <View style={styles.words}>
            <Text variant="labelLarge">{title}</Text>
            <Text variant="bodySmall" tone="muted">
              {detail}
            </Text>
          </View>
          {!children && <Icon name="chevron-forward" />}
        </View>
      </Touchable>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { ...cardStyle, flexDirection: 'row', alignItems: 'center' },
  body: { flex: 1, borderRadius: radius.card },
  parts: { flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.md },
  tile: { alignItems: 'center', justifyContent: 'center', width: 52, height: 52, borderRadius: radius.card },
  words: { flex: 1 },
});
