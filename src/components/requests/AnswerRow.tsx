import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Card } from '@/core/requests/steps';
import { ProductRow } from '@/src/components/product/ProductRow';
import { ActionButton } from '@/src/components/ui/ActionButton';
import { Stepper } from '@/src/components/ui/Stepper';
import { Text } from '@/src/components/ui/Text';
import { useAnswer } from '@/src/hooks/useCard';

export const AnswerRow = memo(function AnswerRow({ request, match }: Card): ReactNode {
  const { t } = useTranslation();
  const { held, raise, lower, swap, takeUsual } = useAnswer({ request, match });
  const { product, usualQuantity: quantity } = match;
  const { name } = product;

  return (
    <ProductRow
      name={name}
      product={product}
      isCrowded
      detail={
        <Text variant="labelMedium" tone="primary">
          {t('results.swap')}
        </Text>
      }
      action={{ label: t('results.swapNamed', { name }), run: swap }}
      below={
        takeUsual && (
          <ActionButton isSmall mode="outlined" label={t('results.takeUsual', { quantity })} run={takeUsual} />
        )
      }
    >
      <Stepper name={name} quantity={held} onLower={lower} onRaise={raise} />
    </ProductRow>
  );
});
