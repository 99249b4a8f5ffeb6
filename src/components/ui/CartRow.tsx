import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { palette, radius } from '@/constants/theme';
import type { Line } from '@/core/cart';
import { costOf } from '@/core/money';
import type { LineActions } from '../../hooks/useCart';
import { useToday } from '../../hooks/useToday';
import { Icon } from './Icon';
import { Price } from './Price';
import { ProductRow } from './ProductRow';
import { RowControl } from './RowControl';
import { SwipeToRemove } from './SwipeToRemove';
import { Words } from './Words';

interface CartRowProps {
  line: Line;
  actions: LineActions;
}

export function CartRow({ line, actions }: CartRowProps): ReactNode {
  const { t } = useTranslation();
  const cost = costOf([line], useToday());
  const { name } = line.product;
  const isLast = line.quantity === 1;
  return (
    <SwipeToRemove onRemove={() => actions.remove(line)}>
      <ProductRow name={name} product={line.product} detail={<Price cost={cost} />} isCrowded>
        <View style={styles.stepper}>
          <RowControl
            aria-label={t(isLast ? 'product.remove' : 'product.takeOne', { name })}
            onPress={() => actions.lower(line)}
          >
            <Icon name={isLast ? 'trash' : 'remove'} size={18} color={palette.deep} />
          </RowControl>
          <Words variant="labelLarge" aria-live="polite">
            {line.quantity}
          </Words>
          <RowControl aria-label={t('product.oneMore', { name })} onPress={() => actions.raise(line)}>
            <Icon name="add" size={20} color={palette.deep} />
          </RowControl>
        </View>
      </ProductRow>
    </SwipeToRemove>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', borderRadius: radius.round, backgroundColor: palette.tint },
});
