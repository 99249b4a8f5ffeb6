import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import type { Line } from '@/core/cart';
import { HandoffRow } from '@/src/components/handoff/HandoffRow';
import { pageScroll } from '@/src/components/ui/Page';
import { Placeholder } from '@/src/components/ui/Placeholder';

interface OfferedLinesProps {
  lines: Line[];
}

/** What one tap will send. */
export function OfferedLines({ lines }: OfferedLinesProps): ReactNode {
  const { t } = useTranslation();
  return (
    <FlatList
      {...pageScroll}
      tabIndex={0}
      data={lines}
      ListHeaderComponent={<Placeholder icon="cart" title={t('handoff.ready')} isHeading />}
      renderItem={({ item }) => <HandoffRow line={item} />}
    />
  );
}
