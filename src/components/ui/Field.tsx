import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TextInput } from 'react-native-paper';
import { palette, radius, space } from '@/constants/theme';
import { Text } from '@/src/components/ui/Text';
import { useAnnouncement } from '@/src/hooks/useAnnouncement';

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
        <Text variant="bodySmall" tone="danger" role="alert">
          {problem}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
  input: { backgroundColor: palette.surface },
  outline: { borderRadius: radius.card },
});
