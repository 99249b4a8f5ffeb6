import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/theme';
import { AccountGate } from '@/src/components/account/AccountGate';
import { ReceiptLines } from '@/src/components/handoff/ReceiptLines';
import { ActionButton } from '@/src/components/ui/ActionButton';
import { Page } from '@/src/components/ui/Page';
import { Placeholder } from '@/src/components/ui/Placeholder';
import { useHandoff } from '@/src/hooks/useHandoff';

export function Handoff(): ReactNode {
  const { t } = useTranslation();
  const { state, receipt, failure, send, visitRetailer, answerReceipt } = useHandoff();
  const retry = { label: t('common.retry'), run: send };

  let content = <Placeholder icon="cart" title={t('handoff.ready')} action={{ label: t('cart.send'), run: send }} />;
  if (state === 'sending') content = <Placeholder icon="progress" title={t('handoff.sending')} />;
  else if (receipt) content = <ReceiptLines receipt={receipt} />;
  else if (failure) {
    const detail = `${t(`reason.${failure}`)} ${t('handoff.unchanged')}`;
    content = <Placeholder icon="close" tone="danger" title={t('handoff.failed')} detail={detail} action={retry} />;
  }

  let footer = null;
  if (receipt && state === 'failed') footer = <ActionButton {...retry} />;
  else if (receipt) {
    footer = (
      <>
        <ActionButton label={t('handoff.open')} run={() => visitRetailer(receipt.handoff)} />
        <View style={styles.answers}>
          {(['clear', 'keep'] as const).map((answer) => (
            <ActionButton
              key={answer}
              mode="outlined"
              label={t(`handoff.${answer}`)}
              run={() => answerReceipt(answer)}
              style={styles.answer}
            />
          ))}
        </View>
      </>
    );
  }

  return (
    <Page title={t('handoff.title')} footer={footer}>
      <AccountGate prompt={t('account.handoff')}>{content}</AccountGate>
    </Page>
  );
}

const styles = StyleSheet.create({
  answers: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  answer: { flexGrow: 1 },
});
