import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { IconButton } from 'react-native-paper';
import { palette, radius, TOUCH_TARGET } from '@/constants/theme';
import type { IconName } from '@/src/components/ui/Icon';
import { useTap } from '@/src/hooks/useTap';

interface IconActionProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** Every quick tap counts, as on "+". */
  repeats?: boolean;
  color?: string;
  fill?: string;
  style?: StyleProp<ViewStyle>;
}

export function IconAction(props: IconActionProps): ReactNode {
  const { icon, label, onPress, repeats, color = palette.deep, fill, style } = props;
  return (
    <IconButton
      icon={icon}
      size={22}
      iconColor={color}
      containerColor={fill}
      accessibilityLabel={label}
      hitSlop={0}
      onPress={useTap(onPress, repeats)}
      style={[styles.button, style]}
    />
  );
}

const styles = StyleSheet.create({
  button: { width: TOUCH_TARGET, height: TOUCH_TARGET, margin: 0, borderRadius: radius.round },
});
