import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/theme';
import { useHandoff } from '../../hooks/useHandoff';
import { AccountGate } from '../ui/AccountGate';
import { ActionButton } from '../ui/ActionButton';
import { Page } from '../ui/Page';
import { Placeholder } from '../ui/Placeholder';
import { ReceiptLines } from '../ui/ReceiptLines';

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
