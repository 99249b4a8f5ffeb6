import { useRef, type ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { TOUCH_TARGET } from '@/constants/theme';
import { useTap } from '@/src/hooks/useTap';

const TAP_TRAVEL = 16;

interface RowControlProps extends PressableProps {
  onPress: () => void;
  /** Every quick tap counts, as on "+". */
  repeats?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A control in a row that moves with the pointer. A browser would take the end of the swipe or drag for a click. */
export function RowControl({ onPress, repeats, style, ...rest }: RowControlProps): ReactNode {
  const start = useRef<{ x: number; y: number } | null>(null);
  const tap = useTap(onPress, repeats);
  return (
    <Pressable
      role="button"
      onPointerDown={({ nativeEvent }) => {
        start.current = { x: nativeEvent.pageX, y: nativeEvent.pageY };
      }}
      onPress={(event) => {
        const end = event.nativeEvent;
        // A press of Enter comes with no native event.
        const travel = start.current && end ? Math.hypot(end.pageX - start.current.x, end.pageY - start.current.y) : 0;
        start.current = null;
        if (travel <= TAP_TRAVEL) tap(event);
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
