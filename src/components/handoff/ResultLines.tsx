import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { space } from '@/constants/theme';
import { surplus, type HandoffResult, type Line } from '@/core/cart';
import { acceptedLines } from '@/core/handoff/states';
import { DidNotGo } from '@/src/components/handoff/DidNotGo';
import { HandoffRow } from '@/src/components/handoff/HandoffRow';
import { Caption } from '@/src/components/ui/Caption';
import { pageScroll } from '@/src/components/ui/Page';
import { Placeholder } from '@/src/components/ui/Placeholder';
import { tallyOf } from '@/src/i18n/handoff';

interface ResultLinesProps {
  result: HandoffResult;
  /** The cart's lines as they are now. */
  lines: Line[];
}

/** The retailer's answer, with what did not go first. */
export function ResultLines({ result, lines }: ResultLinesProps): ReactNode {
  const { t } = useTranslation();
  const accepted = acceptedLines(result);
  const title = tallyOf(result.handoff, t);
  return (
    <FlatList
      {...pageScroll}
      tabIndex={0}
      data={accepted}
      ListHeaderComponentStyle={styles.header}
      ListHeaderComponent={
        <>
          {accepted.length > 0 ? (
            <Placeholder icon="checkmark" tone="success" title={title} detail={t('handoff.finish')} isHeading />
          ) : (
            <Placeholder icon="close" tone="danger" title={title} detail={t('handoff.unchanged')} isHeading />
          )}
          <DidNotGo lines={surplus(lines, accepted)} />
          {accepted.length > 0 && <Caption>{t('handoff.acceptedTitle', { count: accepted.length })}</Caption>}
        </>
      }
      renderItem={({ item }) => <HandoffRow line={item} />}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: space.md },
});
