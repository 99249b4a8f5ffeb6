import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Placeholder } from '@/src/components/ui/Placeholder';
import { useLink, useShopper } from '@/src/hooks/useAccount';
import { goTo } from '@/src/navigation/navigator';

interface AccountGateProps {
  prompt: string;
  children: ReactNode;
}

/** Shows its content to a linked shopper, and to anyone else the step that they lack. */
export function AccountGate({ prompt, children }: AccountGateProps): ReactNode {
  const { t } = useTranslation();
  const shopper = useShopper();
  const link = useLink();

  if (!shopper) {
    const signIn = { label: t('common.signIn'), run: () => goTo('SignIn') };
    return <Placeholder icon="person" title={prompt} detail={t('account.guestKeeps')} action={signIn} />;
  }
  if (!shopper.retailerCustomerId) {
    const retry = { label: t('account.link'), ...link };
    return (
      <Placeholder icon="unlink" title={t('account.unlinked')} detail={t(`reason.${link.reason}`)} action={retry} />
    );
  }
  return children;
}
