import { useQuery } from '@tanstack/react-query';
import { showSettings } from '@/src/presenter/listening';
import { permissions } from '@/src/services/permissions';
import type { Access, Sensor } from '@/src/types';

interface Permission {
  access: Access;
  openSettings: () => void;
}

/** Checked again whenever the app returns, since the shopper may come from the system's settings. */
export function usePermission(sensor: Sensor): Permission {
  const { data } = useQuery({ queryKey: ['permission', sensor], queryFn: () => permissions[sensor].check() });
  return { access: data?.status ?? 'undetermined', openSettings: showSettings };
}
