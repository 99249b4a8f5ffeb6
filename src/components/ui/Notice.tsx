import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { palette, radius, space } from '@/constants/theme';
import { ActionButton } from '@/src/components/ui/ActionButton';
import { Icon, type IconName } from '@/src/components/ui/Icon';
import { IconAction } from '@/src/components/ui/IconAction';
import { Text } from '@/src/components/ui/Text';
import { useAnnouncement } from '@/src/hooks/useAnnouncement';
import { useIsNarrowPhone } from '@/src/hooks/useDeviceState';
import type { Action } from '@/src/types';

interface NoticeProps {
  message: string;
  icon?: IconName;
  action?: Action;
  /** Keeps a screen reader from speaking it, as into an open microphone. */
  isQuiet?: boolean;
  /** Small words, for where it stays in view. The action stands beside them, and must lead to another screen. */
  isCompact?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Notice(props: NoticeProps): ReactNode {
  const { message, icon = 'information-circle', action, isQuiet, isCompact, style } = props;
  useAnnouncement(isQuiet ? null : message);
  const hasNoRoom = useIsNarrowPhone() && isCompact;
  return (
    <View style={[styles.notice, isCompact && styles.row, style]}>
      <View style={[styles.line, isCompact && styles.fill]} role={isQuiet ? undefined : 'alert'}>
        <Icon name={icon} size={20} />
        <Text variant={isCompact ? 'bodySmall' : 'bodyMedium'} style={styles.fill}>
          {message}
        </Text>
      </View>
      {action &&
        (hasNoRoom ? (
          <IconAction icon="chevron-forward" label={action.label} onPress={action.run} style={styles.chevron} />
        ) : (
          <ActionButton {...action} mode="text" color={palette.deep} style={!isCompact && styles.action} />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { backgroundColor: palette.amberTint, borderRadius: radius.card, paddingHorizontal: space.md },
  line: { flexDirection: 'row', gap: space.sm, paddingVertical: 10 },
  row: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  chevron: { marginHorizontal: -space.sm },
  action: { alignSelf: 'flex-end', marginTop: -space.sm },
});
