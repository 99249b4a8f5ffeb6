import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { ActionButton } from '@/src/components/ui/ActionButton';
import { Field } from '@/src/components/ui/Field';

/** Android opens no keyboard for a field that takes the focus before the sheet's window has it. */
const WINDOW_OPENS_MS = 150;

interface NameFormProps {
  label?: string;
  current?: string;
  /** Returns why not, if the name cannot be saved. */
  onSave: (name: string) => string | null;
  onClose: () => void;
}

export function NameForm({ label, current = '', onSave, onClose }: NameFormProps): ReactNode {
  const { t } = useTranslation();
  const [name, setName] = useState(current);
  const [problem, setProblem] = useState<string | null>(null);
  const field = useRef<TextInput>(null);
  useEffect(() => {
    const timer = setTimeout(() => field.current?.focus(), WINDOW_OPENS_MS);
    return () => clearTimeout(timer);
  }, []);

  const save = (): void => {
    const refusal = onSave(name);
    if (refusal) setProblem(refusal);
    else onClose();
  };
  return (
    <>
      <Field
        label={label ?? t('lists.name')}
        value={name}
        onChangeText={setName}
        onSubmitEditing={save}
        problem={problem}
        enterKeyHint="done"
        ref={field}
      />
      <ActionButton label={t('common.save')} run={save} />
      <ActionButton mode="text" label={t('common.cancel')} run={onClose} />
    </>
  );
}
