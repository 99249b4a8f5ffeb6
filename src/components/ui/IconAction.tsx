import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { IconButton } from 'react-native-paper';
import { palette, radius, TOUCH_TARGET } from '@/constants/theme';
import type { IconName } from '@/src/components/ui/Icon';

interface IconActionProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: string;
  fill?: string;
  style?: StyleProp<ViewStyle>;
}

export function IconAction({ icon, label, onPress, color = palette.deep, fill, style }: IconActionProps): ReactNode {
  return (
    <IconButton
      icon={icon}
      size={22}
      iconColor={color}
      containerColor={fill}
      accessibilityLabel={label}
      hitSlop={0}
      onPress={() => onPress()}
      style={[styles.button, style]}
    />
  );
}

const styles = StyleSheet.create({
  button: { width: TOUCH_TARGET, height: TOUCH_TARGET, margin: 0, borderRadius: radius.round },
});
