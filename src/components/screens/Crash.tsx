import type { ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { palette } from '@/constants/theme';
import { Placeholder } from '@/src/components/ui/Placeholder';

/** Stands in for the whole app after an error that no screen caught. */
export function Crash({ resetErrorBoundary }: FallbackProps): ReactNode {
  const { t } = useTranslation();
  const restart = { label: t('crash.restart'), run: resetErrorBoundary };
  return (
    <View style={styles.screen}>
      <Placeholder icon="warning" tone="danger" title={t('crash.title')} detail={t('crash.detail')} action={restart} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: palette.background },
});
