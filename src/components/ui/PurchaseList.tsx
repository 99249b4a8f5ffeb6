import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import type { History } from '../../hooks/useHistory';
import { pageScroll } from './Page';
import { Placeholder } from './Placeholder';
import { PurchaseRow } from './PurchaseRow';

interface PurchaseListProps {
  history: History;
  highlight: 'count' | 'discount';
  empty: ReactElement;
}

export function PurchaseList({ history, highlight, empty }: PurchaseListProps): ReactNode {
  const { t } = useTranslation();
  const { purchases, failure, retry, refresh, add } = history;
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
