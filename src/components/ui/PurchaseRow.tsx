import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Product, Purchase } from '@/core/model';
import { costOf, percentOff } from '@/core/money';
import { useUnitsInCart } from '../../hooks/useCart';
import { useFormats } from '../../hooks/useLanguage';
import { useToday } from '../../hooks/useToday';
import { AddButton } from './AddButton';
import { Price } from './Price';
import { ProductRow } from './ProductRow';
import { Words } from './Words';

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
  if (!product) return <ProductRow name={name} product={null} detail={bought} problem={t('product.dropped')} />;

  const cost = costOf([{ product, quantity: 1 }], today);
  const until = product.promoEnds ? ` ${t('product.until', { day: day(product.promoEnds) })}` : '';
  const detail = (
    <>
      <Price cost={cost} />
      {'\n'}
      <Words variant="labelMedium" tone="muted">
        {highlight === 'count' ? bought : `−${percentOff(cost)}%${until}`}
      </Words>
    </>
  );
  return (
    <ProductRow name={product.name} product={product} detail={detail}>
      <AddButton name={product.name} held={held} onPress={() => onAdd(product)} />
    </ProductRow>
  );
}
