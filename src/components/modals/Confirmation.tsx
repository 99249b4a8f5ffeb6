import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { palette } from '@/constants/theme';
import { ActionButton } from '@/src/components/ui/ActionButton';
import { Text } from '@/src/components/ui/Text';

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
      <Text tone="muted">{warning}</Text>
      <ActionButton color={palette.danger} label={label} run={confirm} />
      <ActionButton mode="text" label={t('common.cancel')} run={onClose} />
    </>
  );
}
