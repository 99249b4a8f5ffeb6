import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Cost } from '@/core/money';
import { Text } from '@/src/components/ui/Text';
import { useFormats } from '@/src/hooks/useLanguage';

interface PriceProps {
  cost: Cost;
  variant?: 'labelLarge' | 'labelMedium';
}

export function Price({ cost: { due, regular }, variant = 'labelMedium' }: PriceProps): ReactNode {
  const { money } = useFormats();
  return (
    <Text variant={variant} tone={due < regular ? 'danger' : 'primary'}>
      {money(due)}
      {due < regular && ' '}
      {due < regular && (
        <Text variant="bodySmall" tone="muted" style={styles.struck}>
          {money(regular)}
        </Text>
      )}
    </Text>
  );
}

const styles = StyleSheet.create({
  struck: { textDecorationLine: 'line-through' },
});
