import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Text as PaperText, type TextProps as PaperTextProps } from 'react-native-paper';
import { palette } from '@/constants/theme';

interface TextProps extends PaperTextProps<never> {
  tone?: keyof typeof palette;
  centred?: boolean;
}

/** Paper's text, in a colour of the palette. */
export function Text({ variant = 'bodyMedium', tone = 'text', centred, style, ...rest }: TextProps): ReactNode {
  return <PaperText variant={variant} style={[{ color: palette[tone] }, centred && styles.centred, style]} {...rest} />;
}

const styles = StyleSheet.create({
  centred: { textAlign: 'center' },
});
