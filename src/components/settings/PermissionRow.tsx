import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NavigationCard } from '@/src/components/ui/NavigationCard';
import { usePermission } from '@/src/hooks/usePermission';
import type { Sensor } from '@/src/types';

interface PermissionRowProps {
  sensor: Sensor;
}

export function PermissionRow({ sensor }: PermissionRowProps): ReactNode {
  const { t } = useTranslation();
  const { access, openSettings } = usePermission(sensor);
  return (
    <NavigationCard
      icon={sensor === 'camera' ? 'camera' : 'mic'}
      fill={access === 'denied' ? 'amber' : 'tint'}
      title={t(`settings.${sensor}`)}
      detail={t(`settings.access.${access}`)}
      onPress={openSettings}
    />
  );
}
