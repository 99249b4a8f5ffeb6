import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TextInput } from 'react-native-paper';
import { palette, radius, space } from '@/constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Words } from './Words';

interface FieldProps extends ComponentProps<typeof TextInput> {
  label?: string;
  problem?: string | null;
}

export function Field({ problem, style, ...input }: FieldProps): ReactNode {
  useAnnouncement(problem);
  return (
    <View style={styles.field}>
      <TextInput
        mode="outlined"
        aria-label={input.label ?? input.placeholder}
        error={Boolean(problem)}
        outlineStyle={styles.outline}
        style={[styles.input, style]}
        {...input}
      />
      {problem ? (
        <Words variant="bodySmall" tone="danger" role="alert">
          {problem}
        </Words>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
  input: { backgroundColor: palette.surface },
  outline: { borderRadius: radius.card },
});
