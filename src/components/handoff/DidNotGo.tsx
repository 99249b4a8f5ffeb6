import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/theme';
import type { Line } from '@/core/cart';
import { UnsentRow } from '@/src/components/handoff/UnsentRow';
import { Caption } from '@/src/components/ui/Caption';

interface DidNotGoProps {
  lines: Line[];
}

/** All that the shopper asked for and the retailer does not have, each with its way forward. */
export function DidNotGo({ lines }: DidNotGoProps): ReactNode {
  const { t } = useTranslation();
  if (lines.length === 0) return null;
  return (
    <View role="region" aria-label={t('handoff.didNotGo')} style={styles.group}>
      <Caption>{t('handoff.didNotGo')}</Caption>
      {lines.map((line) => (
        <UnsentRow key={line.id} line={line} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: space.md },
});
