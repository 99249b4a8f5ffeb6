import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Line } from '@/core/cart';
import { ChooseAnother } from '@/src/components/cart/ChooseAnother';
import { HandoffRow } from '@/src/components/handoff/HandoffRow';
import { ProductRow } from '@/src/components/product/ProductRow';
import { useRejection } from '@/src/hooks/useCart';

interface UnsentRowProps {
  line: Line;
}

/** A line that the retailer rejected, or that was added after the send. */
export function UnsentRow({ line }: UnsentRowProps): ReactNode {
  const { t } = useTranslation();
  const rejection = useRejection(line.sku);
  if (!rejection) return <HandoffRow line={line} problem={t('handoff.notSentYet')} />;
  return (
    <ProductRow name={line.product.name} product={line.product} problem={t(`handoff.rejection.${rejection}`)} isCrowded>
      <ChooseAnother line={line} />
    </ProductRow>
  );
}
