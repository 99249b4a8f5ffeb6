import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/theme';
import { CART } from '@/core/destination';
import { MicButton } from '@/src/components/listening/MicButton';
import { ActionButton } from '@/src/components/ui/ActionButton';
import { useHandoff } from '@/src/hooks/useHandoff';
import { useIsListening } from '@/src/hooks/useMicrophone';

/** Send, with the microphone beside it. An empty cart has only the microphone. */
export function CartButtons(): ReactNode {
  const { t } = useTranslation();
  const { cart, send } = useHandoff();
  const isListening = useIsListening();
  return (
    <View style={styles.row}>
      {cart.lines.length > 0 && (
        <ActionButton label={t('cart.send')} busy={cart.state === 'sending'} run={send} style={styles.send} />
      )}
      {!isListening && <MicButton destination={CART} size="thumb" />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end', gap: space.sm },
  send: { flex: 1 },
});
