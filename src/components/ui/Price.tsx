import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Cost } from '@/core/money';
import { useFormats } from '../../hooks/useLanguage';
import { Words } from './Words';

interface PriceProps {
  cost: Cost;
  variant?: 'labelLarge' | 'labelMedium';
}

export function Price({ cost: { due, regular }, variant = 'labelMedium' }: PriceProps): ReactNode {
  const { money } = useFormats();
  return (
    <Words variant={variant} tone={due < regular ? 'danger' : 'primary'}>
      {money(due)}
      {due < regular && ' '}
      {due < regular && (
        <Words variant="bodySmall" tone="muted" style={styles.struck}>
          {money(regular)}
        </Words>
      )}
    </Words>
  );
}

const styles = StyleSheet.create({
  struck: { textDecorationLine: 'line-through' },
});
