import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { palette } from '@/constants/theme';
import type { List } from '@/core/lists/schema';
import { Confirmation } from '@/src/components/modals/Confirmation';
import { NameForm } from '@/src/components/modals/NameForm';
import { Sheet } from '@/src/components/modals/Sheet';
import { ActionButton } from '@/src/components/ui/ActionButton';
import { useListActions } from '@/src/hooks/useLists';

interface ListOptionsProps {
  list: List;
  onClose: () => void;
}

export function ListOptions({ list: { id, name, items }, onClose }: ListOptionsProps): ReactNode {
  const { t } = useTranslation();
  const listActions = useListActions();
  const [step, setStep] = useState<'choose' | 'rename' | 'delete'>('choose');
  const titles = { choose: name, rename: t('lists.rename'), delete: t('lists.deleteQuestion', { name }) };
  const untickAll = (): void => {
    onClose();
    listActions.untickAll(id);
  };
  return (
    <Sheet title={titles[step]} onClose={onClose}>
      {step === 'choose' && (
        <>
          {items.some(({ checked }) => checked) && (
            <ActionButton mode="outlined" label={t('list.untickAll')} run={untickAll} />
          )}
          <ActionButton mode="outlined" label={t('lists.rename')} run={() => setStep('rename')} />
          <ActionButton
            mode="outlined"
            color={palette.danger}
            label={t('lists.delete')}
            run={() => setStep('delete')}
          />
          <ActionButton mode="text" label={t('common.cancel')} run={onClose} />
        </>
      )}
      {step === 'rename' && (
        <NameForm current={name} onSave={(typed) => listActions.rename(id, typed)} onClose={onClose} />
      )}
      {step === 'delete' && (
        <Confirmation
          warning={t('lists.deleteWarning')}
          label={t('lists.delete')}
          onConfirm={() => listActions.remove(id)}
          onClose={onClose}
        />
      )}
    </Sheet>
  );
}
