import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { palette, radius, space } from '@/constants/theme';
import type { IconName } from '@/src/components/ui/Icon';
import { IconAction } from '@/src/components/ui/IconAction';
import { Notice } from '@/src/components/ui/Notice';
import { StorageNotice } from '@/src/components/ui/StorageNotice';
import { Text } from '@/src/components/ui/Text';
import { ToastSlot } from '@/src/components/ui/ToastSlot';
import { useIsOnline, useIsTyping } from '@/src/hooks/useDeviceState';
import { goBack, goTo } from '@/src/navigation/navigator';
import type { Action } from '@/src/types';

interface PageProps {
  title: string;
  /** A tab has the gear in place of a back button, and its tab bar keeps it clear of the home bar. */
  isTab?: boolean;
  /** A few words at the header's end, such as a count. */
  status?: string;
  tool?: Action & { icon: IconName };
  /** Stays above the content while that scrolls. */
  top?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

export function Page({ title, isTab, status, tool, top, footer, children }: PageProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const isTyping = useIsTyping();

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <View style={[styles.header, { paddingTop: insets.top + space.md }]}>
        {!isTab && <IconAction icon="arrow-back" label={t('common.back')} color={palette.surface} onPress={goBack} />}
        <Text variant="titleLarge" tone="surface" role="heading" style={[styles.fill, isTab && styles.tabTitle]}>
          {title}
        </Text>
        {status ? (
          <Text variant="bodySmall" tone="surface" style={styles.status}>
            {status}
          </Text>
        ) : null}
        {tool && (
          <IconAction
            icon={tool.busy ? 'hourglass' : tool.icon}
            label={tool.label}
            color={palette.surface}
            onPress={tool.run}
          />
        )}
        {isTab && (
          <IconAction
            icon="settings"
            label={t('settings.title')}
            color={palette.surface}
            onPress={() => goTo('Settings')}
          />
        )}
      </View>
      {!isOnline && <Notice icon="cloud-offline" message={t('common.offline')} style={styles.notice} />}
      <StorageNotice style={styles.notice} />
      {top ? <View style={styles.top}>{top}</View> : null}
      <View style={styles.fill}>
        {children}
        <ToastSlot />
      </View>
      {footer && !isTyping ? <View style={styles.footer}>{footer}</View> : null}
      {!isTab && !isTyping && <View style={{ height: insets.bottom }} />}
    </KeyboardAvoidingView>
  );
}

/** For the scroll view or list that fills a page. Its end leaves room to scroll clear of a toast. */
export const pageScroll = {
  keyboardShouldPersistTaps: 'handled',
  contentContainerStyle: { flexGrow: 1, gap: space.md, padding: space.lg, paddingBottom: 80 },
} as const;

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.sm,
    paddingBottom: space.sm,
    backgroundColor: palette.primary,
    borderBottomLeftRadius: radius.bar,
    borderBottomRightRadius: radius.bar,
  },
  tabTitle: { marginLeft: space.md },
  status: { marginLeft: space.xs },
  notice: { marginHorizontal: space.lg, marginTop: space.sm },
  top: { paddingHorizontal: space.lg, paddingTop: space.lg, paddingBottom: space.xs },
  footer: { gap: space.sm, paddingHorizontal: space.lg, paddingTop: space.sm, paddingBottom: space.md },
});
