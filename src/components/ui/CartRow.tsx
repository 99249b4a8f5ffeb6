import type { ReactNode } from 'react';
import type { Line } from '@/core/cart';
import { costOf } from '@/core/money';
import type { LineActions } from '../../hooks/useCart';
import { useToday } from '../../hooks/useToday';
import { Price } from './Price';
import { ProductRow } from './ProductRow';
import { Stepper } from './Stepper';
import { SwipeToRemove } from './SwipeToRemove';

interface CartRowProps {
  line: Line;
  actions: LineActions;
}

export function CartRow({ line, actions }: CartRowProps): ReactNode {
  const cost = costOf([line], useToday());
  const { name } = line.product;
  return (
    <SwipeToRemove onRemove={() => actions.remove(line)}>
      <ProductRow name={name} product={line.product} detail={<Price cost={cost} />} isCrowded>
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
