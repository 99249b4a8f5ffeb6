import type { ReactNode } from 'react';
import type { Line } from '@/core/cart';
import { ProductRow } from '@/src/components/product/ProductRow';
import { Text } from '@/src/components/ui/Text';

interface HandoffRowProps {
  line: Line;
  problem?: string;
}

export function HandoffRow({ line: { product, quantity }, problem }: HandoffRowProps): ReactNode {
  return (
    <ProductRow name={product.name} product={product} problem={problem}>
      <Text variant="labelLarge">{`${quantity}×`}</Text>
    </ProductRow>
  );
}
