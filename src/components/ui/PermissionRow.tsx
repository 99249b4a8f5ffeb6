import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePermission } from '../../hooks/usePermission';
import type { Sensor } from '../../types';
import { LinkCard } from './LinkCard';

interface PermissionRowProps {
  sensor: Sensor;
}

export function PermissionRow({ sensor }: PermissionRowProps): ReactNode {
  const { t } = useTranslation();
  const { access, openSettings } = usePermission(sensor);
  return (
    <LinkCard
      icon={sensor === 'camera' ? 'camera' : 'mic'}
      fill={access === 'denied' ? 'amber' : 'tint'}
      title={t(`settings.${sensor}`)}
      detail={t(`settings.access.${access}`)}
      onPress={openSettings}
    />
  );
}
