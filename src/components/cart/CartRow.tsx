import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Line } from '@/core/cart';
import { costOf } from '@/core/money';
import { ChooseAnother } from '@/src/components/cart/ChooseAnother';
import { Price } from '@/src/components/product/Price';
import { ProductRow } from '@/src/components/product/ProductRow';
import { Stepper } from '@/src/components/ui/Stepper';
import { SwipeToRemove } from '@/src/components/ui/SwipeToRemove';
import { useRejection, type LineActions } from '@/src/hooks/useCart';
import { useToday } from '@/src/hooks/useToday';

interface CartRowProps {
  line: Line;
  actions: LineActions;
}

export function CartRow({ line, actions }: CartRowProps): ReactNode {
  const { t } = useTranslation();
  const rejection = useRejection(line.sku);
  const cost = costOf([line], useToday());
  const { name } = line.product;
  return (
    <SwipeToRemove onRemove={() => actions.remove(line)}>
      <ProductRow
        name={name}
        product={line.product}
        detail={<Price cost={cost} />}
        problem={rejection && t(`handoff.rejection.${rejection}`)}
        below={rejection && <ChooseAnother line={line} />}
        isCrowded
      >
        <Stepper
          name={name}
          quantity={line.quantity}
          onLower={() => actions.lower(line)}
          onRaise={() => actions.raise(line)}
        />
      </ProductRow>
    </SwipeToRemove>
  );
}
