import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { PurchaseRow } from '@/src/components/purchases/PurchaseRow';
import { pageScroll } from '@/src/components/ui/Page';
import { Placeholder } from '@/src/components/ui/Placeholder';
import type { PurchasesView } from '@/src/hooks/usePurchases';

interface PurchaseListProps {
  view: PurchasesView;
  highlight: 'count' | 'discount';
  empty: ReactElement;
}

export function PurchaseList({ view, highlight, empty }: PurchaseListProps): ReactNode {
  const { t } = useTranslation();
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
    <FlatList
      {...pageScroll}
      data={purchases}
      keyExtractor={({ sku }) => sku}
      windowSize={5}
      refreshing={refresh.busy}
      onRefresh={refresh.run}
      ListEmptyComponent={empty}
      renderItem={({ item }) => <PurchaseRow purchase={item} highlight={highlight} onAdd={add} />}
    />
  );
}
