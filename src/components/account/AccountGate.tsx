import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { space } from '@/constants/theme';
import { ActionButton } from '@/src/components/ui/ActionButton';
import { Placeholder } from '@/src/components/ui/Placeholder';
import { useShopper } from '@/src/hooks/useAccount';
import { useCustomerLink } from '@/src/hooks/useCustomerLink';
import { goTo } from '@/src/navigation/navigator';

interface AccountGateProps {
  prompt: string;
  children: ReactNode;
}

/** Shows its content to a linked shopper, and to anyone else the step that they lack. */
export function AccountGate({ prompt, children }: AccountGateProps): ReactNode {
  const { t } = useTranslation();
  const shopper = useShopper();
  const missing = useCustomerLink();

  if (!shopper) {
    const signIn = { label: t('common.signIn'), run: () => goTo('SignIn') };
    return <Placeholder icon="person" title={prompt} detail={t('account.guestKeeps')} action={signIn} />;
  }
  if (!missing) return children;
  if (missing.retry.busy) return <Placeholder icon="progress" title={t('account.linking')} />;
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <Placeholder isHeading icon="unlink" title={t('account.unlinked')} detail={missing.why} />
      <ActionButton {...missing.retry} />
      {missing.anotherAddress && <ActionButton mode="outlined" {...missing.anotherAddress} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: space.md, padding: space.xl },
});
