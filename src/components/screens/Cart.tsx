import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { useCart } from '../../hooks/useCart';
import { useIsShortPhone } from '../../hooks/useDeviceState';
import { useHandoff } from '../../hooks/useHandoff';
import { goTo } from '../../navigation/navigator';
import { NameForm } from '../modals/NameForm';
import { Sheet } from '../modals/Sheet';
import { ActionButton } from '../ui/ActionButton';
import { CartRow } from '../ui/CartRow';
import { CartSummary } from '../ui/CartSummary';
import { Notice } from '../ui/Notice';
import { Page, pageScroll } from '../ui/Page';
import { Panel } from '../ui/Panel';
import { Placeholder } from '../ui/Placeholder';
import { Subtotal } from '../ui/Subtotal';
import { TapShield } from '../ui/TapShield';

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
      <TapShield key={lines.length} />
      {isNaming && (
        <Sheet title={t('cart.saveAsList')} onClose={stopNaming}>
          <NameForm onSave={saveAsList} onClose={stopNaming} />
        </Sheet>
      )}
    </Page>
  );
}
