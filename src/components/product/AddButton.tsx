import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MOST_TEXT_GROWTH, palette, radius, TOUCH_TARGET } from '@/constants/theme';
import type { Destination } from '@/core/destination';
import { Icon } from '@/src/components/ui/Icon';
import { Pill } from '@/src/components/ui/Pill';
import { Text } from '@/src/components/ui/Text';
import { Touchable } from '@/src/components/ui/Touchable';
import { counted } from '@/src/i18n/formats';

interface AddButtonProps {
  name: string;
  step?: number;
  held: number;
  heldIn?: Destination['kind'];
  /** The units take the place of another product's. */
  isSwap?: boolean;
  onPress: () => void;
}

export function AddButton({ name, step = 1, held, heldIn = 'cart', isSwap, onPress }: AddButtonProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View>
      <Touchable
        aria-label={t(isSwap ? 'product.swapFor' : 'product.add', { name: counted(step, name) })}
        repeats={!isSwap}
        onPress={onPress}
        style={styles.button}
      >
        {step > 1 && !isSwap ? (
          <Text variant="labelLarge" tone="surface" maxFontSizeMultiplier={MOST_TEXT_GROWTH}>{`+${step}`}</Text>
        ) : (
          <Icon name={isSwap ? 'swap-horizontal' : 'add'} size={26} color={palette.surface} />
        )}
      </Touchable>
      {held > 0 && <Pill text={held} label={t(`product.held.${heldIn}`, { quantity: held })} style={styles.held} />}
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: radius.round,
    backgroundColor: palette.primary,
  },
  held: { position: 'absolute', top: -8, right: -6 },
});
