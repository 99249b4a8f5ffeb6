import { useIsFocused } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useScanner } from '../../hooks/useScanner';
import type { Routes } from '../../types';
import { ActionButton } from '../ui/ActionButton';
import { CartBar } from '../ui/CartBar';
import { Page } from '../ui/Page';
import { Panel } from '../ui/Panel';
import { Placeholder } from '../ui/Placeholder';
import { Viewfinder } from '../ui/Viewfinder';
import { Words } from '../ui/Words';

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
          <Words variant="titleMedium" role="alert">
            {problem}
          </Words>
          <Words tone="muted">{miss.code}</Words>
          <ActionButton {...(miss.reason === 'not-found' ? search : { label: t('common.retry'), run: miss.retry })} />
        </Panel>
      )}
      {destination.kind === 'cart' && <CartBar />}
    </Viewfinder>
  );
}
