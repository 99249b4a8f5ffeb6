import type { ComponentProps, ReactNode } from 'react';
import { TouchableRipple } from 'react-native-paper';
import { useTap } from '@/src/hooks/useTap';

interface TouchableProps extends ComponentProps<typeof TouchableRipple> {
  onPress: () => void;
  /** Every quick tap counts, as on "+". */
  repeats?: boolean;
}

/** A button of any shape. */
export function Touchable({ onPress, repeats, ...rest }: TouchableProps): ReactNode {
  return <TouchableRipple role="button" borderless onPress={useTap(onPress, repeats)} {...rest} />;
}
