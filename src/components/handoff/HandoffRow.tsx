import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Line } from '@/core/cart';
import { ChooseAnother } from '@/src/components/cart/ChooseAnother';
import { ProductRow } from '@/src/components/product/ProductRow';
import { Text } from '@/src/components/ui/Text';
import { useRejection } from '@/src/hooks/useCart';

interface HandoffRowProps {
  line: Line;
  /** Shown unless the retailer rejected the line, which then gives its own reason. */
  problem?: string;
}

export function HandoffRow({ line, problem }: HandoffRowProps): ReactNode {
  const { t } = useTranslation();
  const rejection = useRejection(line.sku);
  const { product, quantity } = line;
  return (
    <ProductRow
      name={product.name}
      product={product}
      problem={rejection ? t(`handoff.rejection.${rejection}`) : problem}
      isCrowded={Boolean(rejection)}
    >
      {rejection ? <ChooseAnother line={line} /> : <Text variant="labelLarge">{`${quantity}×`}</Text>}
    </ProductRow>
  );
}
