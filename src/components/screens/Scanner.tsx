import { useIsFocused } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { space } from '@/constants/theme';
import { CartBar } from '@/src/components/cart/CartBar';
import { RequestRow } from '@/src/components/requests/RequestRow';
import { Viewfinder } from '@/src/components/scanner/Viewfinder';
import { Page } from '@/src/components/ui/Page';
import { Placeholder } from '@/src/components/ui/Placeholder';
import { useAnnouncement } from '@/src/hooks/useAnnouncement';
import { useScanner } from '@/src/hooks/useScanner';
import type { Routes } from '@/src/types';

export function Scanner({ route }: NativeStackScreenProps<Routes, 'Scanner'>): ReactNode {
  const { t } = useTranslation();
  const { destination } = route.params;
  const { camera, openSettings, onCode, busy, misses, searchByName } = useScanner(destination);
  const [isBroken, setIsBroken] = useState(false);
  const isFocused = useIsFocused();
  const search = { label: t('scanner.search'), run: searchByName };
  const [latest] = misses;
  useAnnouncement(
    latest && `${latest.term.text}: ${t(latest.state === 'open' ? 'scanner.notFound' : 'results.waiting')}`,
  );

  if (camera === 'denied' || isBroken) {
    const settings = { label: t('common.openSettings'), run: openSettings };
    return (
      <Page title={t('scanner.title')}>
        {camera === 'denied' ? (
          <Placeholder icon="camera" title={t('scanner.denied')} detail={t('scanner.why')} action={settings} />
        ) : (
          <Placeholder icon="camera" title={t('scanner.broken')} action={search} />
        )}
      </Page>
    );
  }

  return (
    <Viewfinder isOn={camera === 'allowed' && isFocused} busy={busy} onCode={onCode} onBroken={() => setIsBroken(true)}>
      <ScrollView role={latest && 'alert'} style={styles.misses} contentContainerStyle={styles.rows}>
        {misses.map((request) => (
          <RequestRow key={request.id} request={request} />
        ))}
      </ScrollView>
      {destination.kind === 'cart' && <CartBar />}
    </Viewfinder>
  );
}

const styles = StyleSheet.create({
  misses: { maxHeight: 170 },
  rows: { gap: space.sm },
});
