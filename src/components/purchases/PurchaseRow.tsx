import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Product } from '@/core/model';
import { costOf, percentOff } from '@/core/money';
import type { Purchase } from '@/core/purchases';
import { AddButton } from '@/src/components/product/AddButton';
import { Price } from '@/src/components/product/Price';
import { ProductRow } from '@/src/components/product/ProductRow';
import { Text } from '@/src/components/ui/Text';
import { useUnitsInCart } from '@/src/hooks/useCart';
import { useFormats } from '@/src/hooks/useLanguage';
import { useToday } from '@/src/hooks/useToday';

interface PurchaseRowProps {
  purchase: Purchase;
  highlight: 'count' | 'discount';
  onAdd: (product: Product) => void;
}

export function PurchaseRow({
  purchase: { sku, name, count, product },
  highlight,
  onAdd,
}: PurchaseRowProps): ReactNode {
  const { t } = useTranslation();
  const { day } = useFormats();
  const today = useToday();
  const held = useUnitsInCart(sku);
  const bought = t('product.bought', { times: count });
  if (!product) {
    const label = name || t('purchases.unnamed', { sku });
    return <ProductRow name={label} product={null} detail={bought} problem={t('product.dropped')} />;
  }

  const cost = costOf([{ product, quantity: 1 }], today);
  const until = product.promoEnds ? ` ${t('product.until', { day: day(product.promoEnds, today) })}` : '';
  const detail = (
    <>
      <Price cost={cost} />
      {'\n'}
      <Text variant="labelMedium" tone="muted">
        {highlight === 'count' ? bought : `−${percentOff(cost)}%${until}`}
      </Text>
    </>
  );
  return (
    <ProductRow name={product.name} product={product} detail={detail}>
      <AddButton name={product.name} held={held} onPress={() => onAdd(product)} />
    </ProductRow>
  );
}
