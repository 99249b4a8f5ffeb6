import { once } from 'node:events';
import { createServer } from 'node:http';
import { getRequestListener } from '@hono/node-server';
import type { Hono } from 'hono';

/** Serves `app`, and returns the function that stops it. */
export async function serve(app: Hono, port: number, host: string): Promise<() => Promise<void>> {
  const server = createServer(getRequestListener(app.fetch, { overrideGlobalObjects: false }));
  await once(server.listen(port, host), 'listening');
  return async () => {
    server.close().closeAllConnections();
    await once(server, 'close');
  };
}
