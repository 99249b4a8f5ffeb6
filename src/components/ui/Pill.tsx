import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { MOST_TEXT_GROWTH, palette, radius, space } from '@/constants/theme';
import { Text } from '@/src/components/ui/Text';

interface PillProps {
  text: string | number;
  fill?: 'amber' | 'deep';
  /** What a screen reader says, where the text alone is not enough. */
  label?: string;
  style?: StyleProp<ViewStyle>;
}

export function Pill({ text, fill = 'amber', label, style }: PillProps): ReactNode {
  const spoken = label ? ({ accessible: true, role: 'img', 'aria-label': label } as const) : null;
  return (
    <View style={[styles.pill, { backgroundColor: palette[fill] }, style]} {...spoken}>
      <Text variant="labelSmall" tone={fill === 'amber' ? 'text' : 'surface'} maxFontSizeMultiplier={MOST_TEXT_GROWTH}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    alignItems: 'center',
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    borderRadius: radius.round,
    pointerEvents: 'none',
  },
});
