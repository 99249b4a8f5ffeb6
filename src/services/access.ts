import { queryClient } from '@/src/services/connection';
import { permissions } from '@/src/services/permissions';
import type { Access, Sensor } from '@/src/types';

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
