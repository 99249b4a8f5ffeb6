import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { MOST_TEXT_GROWTH, palette, radius, TOUCH_TARGET } from '@/constants/theme';
import { Icon } from '@/src/components/ui/Icon';
import { Pill } from '@/src/components/ui/Pill';
import { Text } from '@/src/components/ui/Text';
import { counted } from '@/src/i18n/formats';
import type { Destination } from '@/src/types';

interface AddButtonProps {
  name: string;
  step?: number;
  held: number;
  heldIn?: Destination['kind'];
  onPress: () => void;
}

export function AddButton({ name, step = 1, held, heldIn = 'cart', onPress }: AddButtonProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View>
      <TouchableRipple
        role="button"
        aria-label={t('product.add', { name: counted(step, name) })}
        borderless
        onPress={onPress}
        style={styles.button}
      >
        {step > 1 ? (
          <Text variant="labelLarge" tone="surface" maxFontSizeMultiplier={MOST_TEXT_GROWTH}>{`+${step}`}</Text>
        ) : (
          <Icon name="add" size={26} color={palette.surface} />
        )}
      </TouchableRipple>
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
