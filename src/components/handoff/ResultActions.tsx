import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/theme';
import type { Handoff } from '@/core/handoff/schema';
import { removalsOf } from '@/core/handoff/states';
import { Confirmation } from '@/src/components/modals/Confirmation';
import { Sheet } from '@/src/components/modals/Sheet';
import { ActionButton } from '@/src/components/ui/ActionButton';
import { useHandoff } from '@/src/hooks/useHandoff';
import { counted } from '@/src/i18n/formats';

interface ResultActionsProps {
  handoff: Handoff;
}

/** What to do once the retailer has accepted something. */
export function ResultActions({ handoff }: ResultActionsProps): ReactNode {
  const { t } = useTranslation();
  const { cart, send, visitRetailer, clear, keep } = useHandoff();
  const [isAsking, setIsAsking] = useState(false);
  const stopAsking = (): void => setIsAsking(false);
  const isEdited = cart.state !== 'sent';
  // After Clear, no send can take these out of the retailer's basket.
  const names = removalsOf(cart)
    .map(({ quantity, name }) => counted(quantity, name))
    .join(', ');

  return (
    <>
      <View style={styles.row}>
        <ActionButton
          mode={isEdited ? 'outlined' : 'contained'}
          label={t('handoff.open')}
          run={() => visitRetailer(handoff)}
          style={styles.button}
        />
        {isEdited && <ActionButton label={t('handoff.sendAgain')} run={send} style={styles.button} />}
      </View>
      <View style={styles.row}>
        <ActionButton
          mode="outlined"
          label={t('handoff.clear')}
          run={names ? () => setIsAsking(true) : clear}
          style={styles.button}
        />
        <ActionButton mode="outlined" label={t('handoff.keep')} run={keep} style={styles.button} />
      </View>
      {isAsking && (
        <Sheet title={t('handoff.clearQuestion')} onClose={stopAsking}>
          <Confirmation
            warning={t('handoff.clearWarning', { names })}
            label={t('handoff.clear')}
            onConfirm={clear}
            onClose={stopAsking}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  button: { flexGrow: 1 },
});
