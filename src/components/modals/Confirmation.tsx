import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { palette } from '@/constants/theme';
import { ActionButton } from '../ui/ActionButton';
import { Words } from '../ui/Words';

interface ConfirmationProps {
  warning: string;
  label: string;
  onConfirm: () => void;
  onClose: () => void;
}

export function Confirmation({ warning, label, onConfirm, onClose }: ConfirmationProps): ReactNode {
  const { t } = useTranslation();
  const confirm = (): void => {
    onClose();
    onConfirm();
  };
  return (
    <>
      <Words tone="muted">{warning}</Words>
      <ActionButton color={palette.danger} label={label} run={confirm} />
      <ActionButton mode="text" label={t('common.cancel')} run={onClose} />
    </>
  );
}
