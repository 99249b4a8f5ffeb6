import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Line } from '@/core/cart';
import { ActionButton } from '@/src/components/ui/ActionButton';
import { useChooseAnother } from '@/src/hooks/useRequests';

interface ChooseAnotherProps {
  line: Line;
}

/** The way forward for a line that the retailer rejected. */
export function ChooseAnother({ line }: ChooseAnotherProps): ReactNode {
  const { t } = useTranslation();
  const chooseAnother = useChooseAnother();
  return <ActionButton isSmall mode="outlined" label={t('cart.chooseAnother')} run={() => chooseAnother(line)} />;
}
