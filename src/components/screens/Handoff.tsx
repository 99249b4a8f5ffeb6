import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { AccountGate } from '@/src/components/account/AccountGate';
import { EmptyCart } from '@/src/components/cart/EmptyCart';
import { OfferedLines } from '@/src/components/handoff/OfferedLines';
import { RemovalNotice } from '@/src/components/handoff/RemovalNotice';
import { ResultActions } from '@/src/components/handoff/ResultActions';
import { ResultLines } from '@/src/components/handoff/ResultLines';
import { ActionButton } from '@/src/components/ui/ActionButton';
import { Page, pageScroll } from '@/src/components/ui/Page';
import { Placeholder } from '@/src/components/ui/Placeholder';
import { useIsLinked } from '@/src/hooks/useAccount';
import { useFailure, useHandoff } from '@/src/hooks/useHandoff';

export function Handoff(): ReactNode {
  const { t } = useTranslation();
  const { cart, send } = useHandoff();
  const { state, lines, result } = cart;
  const failure = useFailure();
  const isLinked = useIsLinked();

  let content = <OfferedLines lines={lines} />;
  let actions: ReactNode = <ActionButton label={t(state === 'failed' ? 'common.retry' : 'cart.send')} run={send} />;
  if (lines.length === 0) {
    content = <EmptyCart />;
    actions = null;
  } else if (state === 'sending') {
    content = <Placeholder icon="progress" title={t('handoff.sending')} />;
    actions = null;
  } else if (result && state !== 'offered') {
    content = <ResultLines result={result} lines={lines} />;
    actions = <ResultActions handoff={result.handoff} />;
  } else if (state === 'failed') {
    const detail = [failure && t(`reason.${failure}`), t('handoff.unchanged')].filter(Boolean).join(' ');
    content = (
      <ScrollView {...pageScroll}>
        <Placeholder icon="close" tone="danger" title={t('handoff.failed')} detail={detail} />
      </ScrollView>
    );
  }

  const footer = (
    <>
      <RemovalNotice />
      {actions}
    </>
  );
  return (
    <Page title={t('handoff.title')} footer={isLinked && actions && footer}>
      <AccountGate prompt={t('account.handoff')}>{content}</AccountGate>
    </Page>
  );
}
