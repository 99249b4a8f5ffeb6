import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { palette, radius, space } from '@/constants/theme';
import { ActionButton } from '@/src/components/ui/ActionButton';
import { Icon, type IconName } from '@/src/components/ui/Icon';
import { Text } from '@/src/components/ui/Text';
import { useAnnouncement } from '@/src/hooks/useAnnouncement';
import type { Action } from '@/src/types';

interface PlaceholderProps {
  icon: IconName | 'progress';
  title: string;
  detail?: string;
  tone?: 'success' | 'danger';
  action?: Action;
  /** It stands above a list, and leaves the room to that. */
  isHeading?: boolean;
}

/** What a screen shows in place of its content: that it is loading, is empty or has failed, and what to do next. */
export function Placeholder({ icon, title, detail, tone, action, isHeading }: PlaceholderProps): ReactNode {
  useAnnouncement(tone && title);
  return (
    <View style={isHeading ? styles.heading : styles.placeholder}>
      <View style={[styles.disc, { backgroundColor: palette[tone ?? 'tint'] }]}>
        {icon === 'progress' ? (
          <ActivityIndicator size="large" color={palette.primary} aria-label={title} />
        ) : (
          <Icon name={icon} size={38} color={tone ? palette.surface : palette.primary} />
        )}
      </View>
      <Text variant="titleLarge" role="heading" aria-live="polite" centred>
        {title}
      </Text>
      {detail ? (
        <Text tone="muted" centred>
          {detail}
        </Text>
      ) : null}
      {action && <ActionButton {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: { flexGrow: 1, justifyContent: 'center', gap: space.md, padding: space.xl },
  heading: { gap: space.sm, padding: space.sm },
  disc: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    width: 72,
    height: 72,
    borderRadius: radius.round,
  },
  action: { marginTop: space.sm },
});
