import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { palette } from '@/constants/theme';
import { useLeaving, useShopper } from '../../hooks/useAccount';
import { goTo } from '../../navigation/navigator';
import { Confirmation } from '../modals/Confirmation';
import { Sheet } from '../modals/Sheet';
import { ActionButton } from './ActionButton';
import { LinkNotice } from './LinkNotice';
import { Panel } from './Panel';
import { Words } from './Words';

export function AccountPanel(): ReactNode {
  const { t } = useTranslation();
  const shopper = useShopper();
  const leaving = useLeaving();
  const [question, setQuestion] = useState<'signOut' | 'delete' | null>(null);
  const close = (): void => setQuestion(null);

  if (!shopper) {
    return (
      <Panel>
        <Words variant="labelLarge">{t('settings.guest')}</Words>
        <ActionButton label={t('common.signIn')} run={() => goTo('SignIn')} />
      </Panel>
    );
  }

  const losses = [leaving.losesCart && t('settings.losesCart'), leaving.losesEdits && t('settings.losesEdits')];
  const warnings = { signOut: losses.filter(Boolean).join(' '), delete: t('settings.deleteWarning') };
  const signOut = warnings.signOut ? () => setQuestion('signOut') : leaving.signOut.run;
  return (
    <Panel>
      <Words variant="labelLarge">{shopper.email}</Words>
      {shopper.retailerCustomerId ? <Words tone="success">{t('account.linked')}</Words> : <LinkNotice />}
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
