import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { useStorageFault } from '../../hooks/useDeviceState';
import { Notice } from './Notice';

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
