import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../ui/ActionButton';
import { Field } from '../ui/Field';

interface NameFormProps {
  current?: string;
  /** Returns why not, if the name cannot be saved. */
  onSave: (name: string) => string | null;
  onClose: () => void;
}

export function NameForm({ current = '', onSave, onClose }: NameFormProps): ReactNode {
  const { t } = useTranslation();
  const [name, setName] = useState(current);
  const [problem, setProblem] = useState<string | null>(null);
  const save = (): void => {
    const refusal = onSave(name);
    if (refusal) setProblem(refusal);
    else onClose();
  };
  return (
    <>
      <Field
        label={t('lists.name')}
        value={name}
        onChangeText={setName}
        onSubmitEditing={save}
        problem={problem}
        enterKeyHint="done"
        autoFocus
      />
      <ActionButton label={t('common.save')} run={save} />
      <ActionButton mode="text" label={t('common.cancel')} run={onClose} />
    </>
  );
}
