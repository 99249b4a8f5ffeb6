import { useIsFocused } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CartBar } from '@/src/components/cart/CartBar';
import { Viewfinder } from '@/src/components/scanner/Viewfinder';
import { ActionButton } from '@/src/components/ui/ActionButton';
import { Page } from '@/src/components/ui/Page';
import { Panel } from '@/src/components/ui/Panel';
import { Placeholder } from '@/src/components/ui/Placeholder';
import { Text } from '@/src/components/ui/Text';
import { useAnnouncement } from '@/src/hooks/useAnnouncement';
import { useScanner } from '@/src/hooks/useScanner';
import type { Routes } from '@/src/types';

export function Scanner({ route }: NativeStackScreenProps<Routes, 'Scanner'>): ReactNode {
  const { t } = useTranslation();
  const { destination } = route.params;
  const { camera, openSettings, onCode, busy, miss, searchByName } = useScanner(destination);
  const [isBroken, setIsBroken] = useState(false);
  const isFocused = useIsFocused();
  const search = { label: t('scanner.search'), run: searchByName };
  const problem = miss && t(miss.reason === 'not-found' ? 'scanner.notFound' : `reason.${miss.reason}`);
  useAnnouncement(problem);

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
      {miss && (
        <Panel>
          <Text variant="titleMedium" role="alert">
            {problem}
          </Text>
          <Text tone="muted">{miss.code}</Text>
          <ActionButton {...(miss.reason === 'not-found' ? search : { label: t('common.retry'), run: miss.retry })} />
        </Panel>
      )}
      {destination.kind === 'cart' && <CartBar />}
    </Viewfinder>
  );
}
