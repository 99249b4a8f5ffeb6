import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { Notice } from '@/src/components/ui/Notice';
import { useStorageFault } from '@/src/hooks/useDeviceState';

interface StorageNoticeProps {
  style?: StyleProp<ViewStyle>;
}

export function StorageNotice({ style }: StorageNoticeProps): ReactNode {
  const { t } = useTranslation();
  const { fault, dismiss } = useStorageFault();
  // Nothing is saved while the store is unreadable, so that notice stays.
  const close = fault === 'unreadable' ? undefined : { label: t('common.close'), run: dismiss };
  return fault && <Notice icon="warning" message={t(`storage.${fault}`)} action={close} style={style} />;
}
