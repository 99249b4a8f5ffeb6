import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/theme';
import type { Line } from '@/core/cart';
import { CART } from '@/core/destination';
import { HandoffRow } from '@/src/components/handoff/HandoffRow';
import { ToChooseCard } from '@/src/components/requests/ToChooseCard';
import { Caption } from '@/src/components/ui/Caption';
import { useLeftToChoose } from '@/src/hooks/useRequests';

interface DidNotGoProps {
  lines: Line[];
}

/** All that the shopper asked for and the retailer does not have, each with its way forward. */
export function DidNotGo({ lines }: DidNotGoProps): ReactNode {
  const { t } = useTranslation();
  const { requests } = useLeftToChoose(CART);
  if (lines.length + requests.length === 0) return null;
  return (
    <View role="region" aria-label={t('handoff.didNotGo')} style={styles.group}>
      <Caption>{t('handoff.didNotGo')}</Caption>
      {lines.map((line) => (
        <HandoffRow key={line.id} line={line} problem={t('handoff.notSentYet')} />
      ))}
      <ToChooseCard destination={CART} namesAll />
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: space.md },
});
