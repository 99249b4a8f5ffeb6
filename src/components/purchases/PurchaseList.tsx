import { useIsFocused } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { Activity, type ReactElement, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import type { Purchase } from '@/core/purchases';
import { PurchaseRow } from '@/src/components/purchases/PurchaseRow';
import { pageScroll } from '@/src/components/ui/Page';
import { Placeholder } from '@/src/components/ui/Placeholder';
import type { PurchasesView } from '@/src/hooks/usePurchases';

interface PurchaseListProps {
  view: PurchasesView;
  highlight: 'count' | 'discount';
  empty: ReactElement;
  ref?: Ref<FlashListRef<Purchase>>;
}

const Gap = (): ReactNode => <View style={styles.gap} />;

/** Years of orders make thousands of rows, so the list reuses its rows' views as it scrolls. */
export function PurchaseList({ view, highlight, empty, ref }: PurchaseListProps): ReactNode {
  const { t } = useTranslation();
  // In a browser, a covered screen's rows have no height, so the list would find room to draw them all.
  const isPaused = !useIsFocused() && Platform.OS === 'web';
  const { purchases, failure, retry, refresh, add } = view;
  if (!purchases && failure) {
    return (
      <Placeholder
        icon="cloud-offline"
        title={t(`reason.${failure}`)}
        action={{ label: t('common.retry'), run: retry }}
      />
    );
  }
  if (!purchases) return <Placeholder icon="progress" title={t('common.loading')} />;
  return (
    <Activity mode={isPaused ? 'hidden' : 'visible'}>
      <FlashList
        {...pageScroll}
        ref={ref}
        contentContainerStyle={styles.content}
        ItemSeparatorComponent={Gap}
        data={purchases}
        keyExtractor={({ sku }) => sku}
        // By default, rows that a shorter filter brings back would lie out of sight, above the first one shown.
        maintainVisibleContentPosition={{ disabled: true }}
        refreshing={refresh.busy}
        onRefresh={refresh.run}
        ListEmptyComponent={empty}
        renderItem={({ item }) => <PurchaseRow purchase={item} highlight={highlight} onAdd={add} />}
      />
    </Activity>
  );
}

// FlashList places each row itself, so a `gap` on its content does not part them.
const { gap, ...content } = pageScroll.contentContainerStyle;
const styles = StyleSheet.create({ content, gap: { height: gap } });
