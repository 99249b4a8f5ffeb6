import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList } from 'react-native';
import type { Receipt } from '@/core/cart';
import { acceptedLines } from '@/core/handoff/states';
import { ProductRow } from '@/src/components/product/ProductRow';
import { Caption } from '@/src/components/ui/Caption';
import { pageScroll } from '@/src/components/ui/Page';
import { Placeholder } from '@/src/components/ui/Placeholder';
import { Text } from '@/src/components/ui/Text';

interface ReceiptLinesProps {
  receipt: Receipt;
}

/** The retailer's answer, with what it rejected first. */
export function ReceiptLines({ receipt }: ReceiptLinesProps): ReactNode {
  const { t } = useTranslation();
  const reasons = new Map(receipt.handoff.rejected.map(({ sku, reason }) => [sku, t(`handoff.rejection.${reason}`)]));
  const groups = [
    { key: 'accepted' as const, data: acceptedLines(receipt) },
    { key: 'rejected' as const, data: receipt.lines.filter(({ sku }) => reasons.has(sku)) },
  ].filter(({ data }) => data.length > 0);
  const title = groups.map(({ key, data }) => t(`handoff.${key}`, { count: data.length })).join(', ');

  return (
    <SectionList
      {...pageScroll}
      tabIndex={0}
      sections={[...groups].reverse()}
      stickySectionHeadersEnabled={false}
      ListHeaderComponent={
        receipt.handoff.status === 'error' ? (
          <Placeholder icon="close" tone="danger" title={title} detail={t('handoff.unchanged')} />
        ) : (
          <Placeholder icon="checkmark" tone="success" title={title} detail={t('handoff.finish')} />
        )
      }
      renderSectionHeader={({ section: { key, data } }) => (
        <Caption>{t(`handoff.${key}Title`, { count: data.length })}</Caption>
      )}
      renderItem={({ item: { sku, product, quantity } }) => (
        <ProductRow name={product.name} product={product} problem={reasons.get(sku)}>
          <Text variant="labelLarge">{`${quantity}×`}</Text>
        </ProductRow>
      )}
    />
  );
}
