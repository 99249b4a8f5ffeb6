import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/theme';
import { CartBar } from '@/src/components/cart/CartBar';
import { CommandBar } from '@/src/components/command/CommandBar';
import { ListeningBar } from '@/src/components/listening/ListeningBar';
import { MicButton } from '@/src/components/listening/MicButton';
import { RequestList } from '@/src/components/requests/RequestList';
import { ActionButton } from '@/src/components/ui/ActionButton';
import { Page } from '@/src/components/ui/Page';
import { useIsListening } from '@/src/hooks/useMicrophone';
import { useResults } from '@/src/hooks/useResults';
import { goTo } from '@/src/navigation/navigator';
import type { Routes } from '@/src/types';

export function Results({ route }: NativeStackScreenProps<Routes, 'Results'>): ReactNode {
  const { t } = useTranslation();
  const { destination } = route.params;
  const results = useResults(destination);
  const { toChoose, waiting, bulk, box, toggleBox } = results;
  const isListening = useIsListening();

  // Searching the rest comes first, so that one tap can then add for them all.
  let main = bulk && { label: t(`results.add.${bulk.of}`, { count: bulk.count }), run: bulk.add };
  if (waiting && (waiting.reason === 'overflow' || !bulk)) {
    main = { label: t('results.searchWaiting', { count: waiting.count }), run: waiting.run };
  }

  const footer = (
    <>
      {main && <ActionButton {...main} />}
      {!isListening && (
        <View style={styles.row}>
          <View style={styles.fill}>
            {destination.kind === 'cart' ? (
              <CartBar />
            ) : (
              <ActionButton mode="outlined" label={t('results.viewList')} run={() => goTo('ListDetail', destination)} />
            )}
          </View>
          <MicButton destination={destination} size="thumb" />
        </View>
      )}
      <ListeningBar destination={destination} />
    </>
  );

  return (
    <Page
      title={t('results.title')}
      status={toChoose > 0 ? t('results.toChoose', { count: toChoose }) : undefined}
      tool={{ icon: box ? 'close' : 'search', label: t(box ? 'results.stopTyping' : 'results.type'), run: toggleBox }}
      top={
        box && (
          <CommandBar
            key={box.key}
            destination={destination}
            placeholder={t('command.field')}
            initialText={box.text}
            autoFocus
          />
        )
      }
      footer={footer}
    >
      <RequestList destination={destination} results={results} />
    </Page>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  fill: { flex: 1 },
});
