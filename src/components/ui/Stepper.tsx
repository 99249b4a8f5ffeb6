import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { palette, radius } from '@/constants/theme';
import { Icon } from '@/src/components/ui/Icon';
import { RowControl } from '@/src/components/ui/RowControl';
import { Text } from '@/src/components/ui/Text';

interface StepperProps {
  name: string;
  quantity: number;
  /** At the last unit, the button offers to remove it. */
  onLower: () => void;
  onRaise: () => void;
}

export function Stepper({ name, quantity, onLower, onRaise }: StepperProps): ReactNode {
  const { t } = useTranslation();
  const isLast = quantity === 1;
  return (
    <View style={styles.stepper}>
      <RowControl
        aria-label={t(isLast ? 'product.remove' : 'product.takeOne', { name })}
        repeats={!isLast}
        onPress={onLower}
      >
        <Icon name={isLast ? 'trash' : 'remove'} size={18} color={palette.deep} />
      </RowControl>
      <Text variant="labelLarge" aria-live="polite">
        {quantity}
      </Text>
      <RowControl aria-label={t('product.oneMore', { name })} repeats onPress={onRaise}>
        <Icon name="add" size={20} color={palette.deep} />
      </RowControl>
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', borderRadius: radius.round, backgroundColor: palette.tint },
});
