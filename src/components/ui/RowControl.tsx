import { useRef, type ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { TOUCH_TARGET } from '@/constants/theme';

const TAP_TRAVEL = 16;

interface RowControlProps extends PressableProps {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** A control in a row that moves with the pointer. A browser would take the end of the swipe or drag for a click. */
export function RowControl({ onPress, style, ...rest }: RowControlProps): ReactNode {
  const start = useRef<{ x: number; y: number } | null>(null);
  return (
    <Pressable
      role="button"
      onPointerDown={({ nativeEvent }) => {
        start.current = { x: nativeEvent.pageX, y: nativeEvent.pageY };
      }}
      onPress={({ nativeEvent: end }) => {
        // A press of Enter comes with no native event.
        const travel = start.current && end ? Math.hypot(end.pageX - start.current.x, end.pageY - start.current.y) : 0;
        start.current = null;
        if (travel <= TAP_TRAVEL) onPress();
      }}
      style={({ pressed }) => [styles.control, pressed && styles.pressed, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  control: { alignItems: 'center', justifyContent: 'center', minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET },
  pressed: { opacity: 0.5 },
});
