import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Text, type TextProps } from 'react-native-paper';
import { palette } from '@/constants/theme';

interface WordsProps extends TextProps<never> {
  tone?: keyof typeof palette;
  centred?: boolean;
}

/** Paper's text, in a colour of the palette. */
export function Words({ variant = 'bodyMedium', tone = 'text', centred, style, ...rest }: WordsProps): ReactNode {
  return <Text variant={variant} style={[{ color: palette[tone] }, centred && styles.centred, style]} {...rest} />;
}

const styles = StyleSheet.create({
  centred: { textAlign: 'center' },
});
