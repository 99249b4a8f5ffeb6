import { randomInt } from 'node:crypto';
import { createServer } from 'node:net';
import { LOOPBACK, portsFrom } from '@/dev/addresses';

function isFree(port: number): Promise<boolean> {
  return new Promise((resolve) => {
    const probe = createServer().once('error', () => resolve(false));
    probe.listen(port, LOOPBACK, () => probe.close(() => resolve(true)));
  });
}

async function busyPorts(appPort: number): Promise<string[]> {
  const busy = [];
  for (const [name, port] of Object.entries(portsFrom(appPort))) {
    if (!(await isFree(port))) busy.push(`${port} (${name})`);
  }
  return busy;
}

export async function requireFreePorts(appPort: number): Promise<void> {
  const busy = await busyPorts(appPort);
  if (busy.length === 0) return;
  throw new Error(
    `Already in use: port ${busy.join(', ')}.\nStop what is running there, or move every port: PORT=${await freeAppPort()} npm run dev`,
  );
}

/** Chosen at random, so that stacks starting together differ, and below the ports that outgoing connections take. */
export async function freeAppPort(): Promise<number> {
  const appPort = 20 * randomInt(600, 1600);
  return (await busyPorts(appPort)).length === 0 ? appPort : freeAppPort();
}
