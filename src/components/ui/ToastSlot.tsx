import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { palette, radius, space, TOUCH_TARGET } from '@/constants/theme';
import { Icon } from '@/src/components/ui/Icon';
import { Text } from '@/src/components/ui/Text';
import { Touchable } from '@/src/components/ui/Touchable';
import { useAnnouncement } from '@/src/hooks/useAnnouncement';
import { useIsRepeating } from '@/src/hooks/useTap';
import { useToast } from '@/src/hooks/useToast';
import type { Toast } from '@/src/types';

interface ToastBarProps extends Toast {
  dismiss: () => void;
}

/** Shows the current toast at the bottom of its parent. */
export function ToastSlot(): ReactNode {
  const { toast, dismiss } = useToast();
  return toast && <ToastBar key={toast.id} {...toast} dismiss={dismiss} />;
}

function ToastBar({ kind, message, actions, dismiss }: ToastBarProps): ReactNode {
  useAnnouncement(message);
  // A toast can appear over the "+" that caused it, and the next taps are still for that "+".
  const pointerEvents = useIsRepeating() ? 'none' : 'box-none';
  return (
    <View pointerEvents={pointerEvents} style={StyleSheet.absoluteFill}>
      <Snackbar
        pointerEvents={pointerEvents}
        visible
        duration={Infinity}
        onDismiss={dismiss}
        wrapperStyle={styles.slot}
        style={styles.bar}
        contentStyle={styles.content}
      >
        <View style={styles.parts}>
          <View style={styles.line} role="alert">
            <Icon name={kind === 'done' ? 'checkmark-circle' : 'alert-circle'} color={palette.surface} />
            <Text tone="surface" style={styles.message}>
              {message}
            </Text>
          </View>
          <View style={styles.actions}>
            {actions.map(({ label, run }) => {
              const choose = (): void => {
                dismiss();
                run();
              };
              return (
                <Touchable key={label} rippleColor={palette.muted} onPress={choose} style={styles.action}>
                  <Text variant="labelLarge" tone="amber">
                    {label}
                  </Text>
                </Touchable>
              );
            })}
          </View>
        </View>
      </Snackbar>
    </View>
  );
}

const styles = StyleSheet.create({
  slot: { paddingBottom: 0 },
  bar: { marginHorizontal: space.lg, borderRadius: radius.card },
  content: { marginHorizontal: space.md, marginVertical: space.xs },
  parts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'flex-end' },
  line: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 180,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.sm,
  },
  message: { flex: 1 },
  actions: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end' },
  action: { justifyContent: 'center', minHeight: TOUCH_TARGET, paddingHorizontal: space.md, borderRadius: radius.card },
});
