import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { CART } from '@/core/destination';
import { CartButtons } from '@/src/components/cart/CartButtons';
import { CartRow } from '@/src/components/cart/CartRow';
import { CartSummary } from '@/src/components/cart/CartSummary';
import { EmptyCart } from '@/src/components/cart/EmptyCart';
import { Subtotal } from '@/src/components/cart/Subtotal';
import { HandoffNotice } from '@/src/components/handoff/HandoffNotice';
import { ListeningBar } from '@/src/components/listening/ListeningBar';
import { NameForm } from '@/src/components/modals/NameForm';
import { Sheet } from '@/src/components/modals/Sheet';
import { ToChooseCard } from '@/src/components/requests/ToChooseCard';
import { ActionButton } from '@/src/components/ui/ActionButton';
import { Page, pageScroll } from '@/src/components/ui/Page';
import { Panel } from '@/src/components/ui/Panel';
import { useCart } from '@/src/hooks/useCart';
import { useIsShortPhone } from '@/src/hooks/useDeviceState';
import { useIsListening } from '@/src/hooks/useMicrophone';
import { useLeftToChoose } from '@/src/hooks/useRequests';

export function Cart(): ReactNode {
  const { t } = useTranslation();
  const { lines, cost, actions, saveAsList } = useCart();
  const hasRequests = useLeftToChoose(CART).requests.length > 0;
  const isListening = useIsListening();
  // Then the summary would crowd out the lines, so it scrolls with them and only the subtotal and Send stay put.
  const isCrowded = useIsShortPhone() || isListening;
  const [isNaming, setIsNaming] = useState(false);
  const stopNaming = (): void => setIsNaming(false);

  const subtotal = lines.length > 0 && <Subtotal cents={cost.due} />;
  const essentials = (
    <>
      {subtotal}
      <CartButtons />
    </>
  );
  const summary =
    lines.length === 0 ? null : (
      <Panel>
        <CartSummary cost={cost}>{!isCrowded && subtotal}</CartSummary>
        {!isCrowded && <CartButtons />}
        <ActionButton mode="outlined" label={t('cart.saveAsList')} run={() => setIsNaming(true)} />
      </Panel>
    );
  // An edit changes the notice. Below the lines, that moves no stepper from under the finger.
  const footer = (
    <>
      <HandoffNotice />
      {summary && !isCrowded ? summary : essentials}
      <ListeningBar destination={CART} />
    </>
  );

  return (
    <Page isTab title={t('tabs.Cart')} footer={footer}>
      <FlatList
        {...pageScroll}
        data={lines}
        windowSize={5}
        ListHeaderComponent={hasRequests ? <ToChooseCard destination={CART} /> : null}
        ListFooterComponent={isCrowded ? summary : null}
        ListEmptyComponent={<EmptyCart />}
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
