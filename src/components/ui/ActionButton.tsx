import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Button } from 'react-native-paper';
import { MOST_TEXT_GROWTH, palette, paperTheme, radius, space, TOUCH_TARGET } from '@/constants/theme';
import { useTap } from '@/src/hooks/useTap';
import type { Action } from '@/src/types';

interface ActionButtonProps extends Action {
  mode?: 'contained' | 'outlined' | 'text';
  color?: string;
  /** Small and round, for a button inside a row. */
  isSmall?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

const spinner = ({ color }: { color: string }): ReactNode => <ActivityIndicator color={color} aria-hidden />;

export function ActionButton(props: ActionButtonProps): ReactNode {
  const { label, run, busy, mode = 'contained', color = palette.primary, isSmall, disabled, style } = props;
  return (
    <Button
      mode={mode}
      theme={{ colors: { primary: color, outline: color } }}
      icon={busy ? spinner : undefined}
      disabled={disabled}
      onPress={useTap(run)}
      maxFontSizeMultiplier={MOST_TEXT_GROWTH}
      style={[isSmall ? styles.round : styles.button, style]}
      contentStyle={mode === 'text' || isSmall ? styles.low : styles.tall}
      labelStyle={[styles.label, isSmall && styles.smallLabel, busy && styles.besideSpinner]}
    >
      {label}
    </Button>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: radius.card },
  round: { borderRadius: radius.round },
  low: { minHeight: TOUCH_TARGET },
  tall: { minHeight: 48 },
  label: { marginHorizontal: space.sm },
  smallLabel: { ...paperTheme.fonts.labelMedium, marginHorizontal: space.md },
  besideSpinner: { marginHorizontal: space.xl },
});
