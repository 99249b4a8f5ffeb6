import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { palette } from '@/constants/theme';
import { UnlinkedNotice } from '@/src/components/account/UnlinkedNotice';
import { Confirmation } from '@/src/components/modals/Confirmation';
import { Sheet } from '@/src/components/modals/Sheet';
import { ActionButton } from '@/src/components/ui/ActionButton';
import { Panel } from '@/src/components/ui/Panel';
import { Text } from '@/src/components/ui/Text';
import { useLeaving, useShopper } from '@/src/hooks/useAccount';
import { goTo } from '@/src/navigation/navigator';

export function AccountPanel(): ReactNode {
  const { t } = useTranslation();
  const shopper = useShopper();
  const leaving = useLeaving();
  const [question, setQuestion] = useState<'signOut' | 'delete' | null>(null);
  const close = (): void => setQuestion(null);

  if (!shopper) {
    return (
      <Panel>
        <Text variant="labelLarge">{t('settings.guest')}</Text>
        <ActionButton label={t('common.signIn')} run={() => goTo('SignIn')} />
      </Panel>
    );
  }

  const losses = [
    leaving.losesCart && t('settings.losesCart'),
    leaving.losesRequests && t('settings.losesRequests'),
    leaving.losesEdits && t('settings.losesEdits'),
  ];
  const warnings = { signOut: losses.filter(Boolean).join(' '), delete: t('settings.deleteWarning') };
  const signOut = warnings.signOut ? () => setQuestion('signOut') : leaving.signOut.run;
  return (
    <Panel>
      <Text variant="labelLarge">{shopper.email}</Text>
      {shopper.retailerCustomerId ? <Text tone="success">{t('account.linked')}</Text> : <UnlinkedNotice />}
      <ActionButton mode="outlined" label={t('settings.signOut')} busy={leaving.signOut.busy} run={signOut} />
      <ActionButton
        mode="text"
        color={palette.danger}
        label={t('settings.delete')}
        busy={leaving.delete.busy}
        run={() => setQuestion('delete')}
      />
      {question && (
        <Sheet title={t(`settings.${question}Question`)} onClose={close}>
          <Confirmation
            warning={warnings[question]}
            label={t(`settings.${question}`)}
            onConfirm={leaving[question].run}
            onClose={close}
          />
        </Sheet>
      )}
    </Panel>
  );
}
