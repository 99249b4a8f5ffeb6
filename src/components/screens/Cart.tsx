import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { CartRow } from '@/src/components/cart/CartRow';
import { CartSummary } from '@/src/components/cart/CartSummary';
import { Subtotal } from '@/src/components/cart/Subtotal';
import { NameForm } from '@/src/components/modals/NameForm';
import { Sheet } from '@/src/components/modals/Sheet';
import { ActionButton } from '@/src/components/ui/ActionButton';
import { Notice } from '@/src/components/ui/Notice';
import { Page, pageScroll } from '@/src/components/ui/Page';
import { Panel } from '@/src/components/ui/Panel';
import { Placeholder } from '@/src/components/ui/Placeholder';
import { useCart } from '@/src/hooks/useCart';
import { useIsShortPhone } from '@/src/hooks/useDeviceState';
import { useHandoff } from '@/src/hooks/useHandoff';
import { goTo } from '@/src/navigation/navigator';

export function Cart(): ReactNode {
  const { t } = useTranslation();
  const { lines, cost, actions, saveAsList } = useCart();
  const { state, receipt, send } = useHandoff();
  // There the summary would crowd out the lines, so it scrolls with them and only the subtotal and Send stay put.
  const isShort = useIsShortPhone();
  const [isNaming, setIsNaming] = useState(false);
  const stopNaming = (): void => setIsNaming(false);

  const seeResult = { label: t('cart.seeResult'), run: () => goTo('Handoff') };
  let status = null;
  if (state === 'failed') status = <Notice icon="warning" message={t('handoff.failed')} action={seeResult} />;
  else if (receipt)
    status = <Notice message={t(state === 'sent' ? 'cart.sent' : 'cart.editedSince')} action={seeResult} />;

  const sendButton = <ActionButton label={t('cart.send')} busy={state === 'sending'} run={send} />;
  const subtotal = <Subtotal cents={cost.due} />;
  const essentials = (
    <>
      {subtotal}
      {sendButton}
    </>
  );
  const summary =
    lines.length === 0 ? null : (
      <Panel>
        <CartSummary cost={cost}>{!isShort && subtotal}</CartSummary>
        {!isShort && sendButton}
        <ActionButton mode="outlined" label={t('cart.saveAsList')} run={() => setIsNaming(true)} />
      </Panel>
    );
  const goHome = { label: t('cart.goHome'), run: () => goTo('Tabs', { screen: 'Home' }) };

  return (
    <Page isTab title={t('tabs.Cart')} footer={summary && isShort ? essentials : summary}>
      <FlatList
        {...pageScroll}
        data={lines}
        windowSize={5}
        ListHeaderComponent={status}
        ListFooterComponent={isShort ? summary : null}
        ListEmptyComponent={<Placeholder icon="cart" title={t('cart.empty')} action={goHome} />}
        renderItem={({ item }) => <CartRow line={item} actions={actions} />}
      />
      {isNaming && (
        <Sheet title={t('cart.saveAsList')} onClose={stopNaming}>
          <NameForm onSave={saveAsList} onClose={stopNaming} />
        </Sheet>
      )}
    </Page>
  );
}
