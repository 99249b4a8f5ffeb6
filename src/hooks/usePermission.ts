import { useQuery } from '@tanstack/react-query';
import { queryClient } from '../services/connection';
import { openSettings, permissions } from '../services/permissions';
import type { Access, Sensor } from '../types';

interface Permission {
  access: Access;
  openSettings: () => void;
}

export function notePermission(sensor: Sensor, status: Access): void {
  queryClient.setQueryData(['permission', sensor], { status });
}

/** Shows the system's question, unless the shopper has answered it for good. */
export async function askPermission(sensor: Sensor): Promise<Access> {
  const { check, ask } = permissions[sensor];
  const known = await check();
  // Asking pauses an Android app even when no question shows, which would cost the first spoken word.
  const { status } = known.status === 'granted' ? known : await ask();
  await queryClient.cancelQueries({ queryKey: ['permission', sensor] });
  notePermission(sensor, status);
  return status;
}

/** Checked again whenever the app returns, since the shopper may come from the system's settings. */
export function usePermission(sensor: Sensor): Permission {
  const { data } = useQuery({ queryKey: ['permission', sensor], queryFn: () => permissions[sensor].check() });
  return { access: data?.status ?? 'undetermined', openSettings: () => void openSettings() };
}
