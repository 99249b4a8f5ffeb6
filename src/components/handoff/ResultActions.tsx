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
import { describeRemovals } from '@/src/i18n/handoff';

interface ResultActionsProps {
  handoff: Handoff;
}

/** What to do once the retailer has answered. */
export function ResultActions({ handoff }: ResultActionsProps): ReactNode {
  const { t } = useTranslation();
  const { cart, send, visitRetailer, clear, keep } = useHandoff();
  const [isAsking, setIsAsking] = useState(false);
  const stopAsking = (): void => setIsAsking(false);
  const isSent = cart.state === 'sent';
  const hasFailed = cart.state === 'failed';
  // After Clear, no send can take these out of the retailer's basket.
  const names = describeRemovals(removalsOf(cart), Infinity, t);

  return (
    <>
      <View style={styles.row}>
        <ActionButton
          mode={isSent ? 'contained' : 'outlined'}
          label={t('handoff.open')}
          run={() => visitRetailer(handoff)}
          style={styles.button}
        />
        {!isSent && (
          <ActionButton label={t(hasFailed ? 'common.retry' : 'handoff.sendAgain')} run={send} style={styles.button} />
        )}
      </View>
      {!hasFailed && (
        <View style={styles.row}>
          <ActionButton
            mode="outlined"
            label={t('handoff.clear')}
            run={names ? () => setIsAsking(true) : clear}
            style={styles.button}
          />
          <ActionButton mode="outlined" label={t('handoff.keep')} run={keep} style={styles.button} />
        </View>
      )}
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
