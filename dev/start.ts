import path from 'node:path';
import { z } from 'zod';
import { productSchema } from '@/core/model';
import { DEFAULT_APP_PORT } from '@/dev/addresses';
import { readJsonLines } from '@/dev/jsonLines';
import { LOGINS } from '@/dev/sample/logins';
import { startStack, type Stack } from '@/dev/stack';
import { startMetro } from '@/dev/stack/app';
import { run } from '@/scripts/run';

const optionsSchema = z.object({
  PORT: z.coerce.number('Expected a port number').int().min(1024).max(65_500).default(DEFAULT_APP_PORT),
  LAN: z.ipv4("Expected this computer's address on the local network, such as 192.168.1.20").optional(),
  CATALOGUE: z.string().optional(),
});

function welcome({ ports, shopUrl, shop, emulators }: Stack): string {
  const logins = Object.values(LOGINS).map(({ email, about }) => `  ${email.padEnd(24)}${about}`);
  return `
Dito e Cesto is running, with ${shop.products.length} products.

  App        http://${new URL(shopUrl).hostname}:${ports.app}
  Inbox      ${shopUrl}/inbox
  Basket     ${shopUrl}/basket
  Barcodes   ${shopUrl}/barcodes
  Log        ${path.relative('', emulators.logFile)}

Sign in as one of these, with the code from the inbox:

${logins.join('\n')}

Ctrl-C stops it all.`;
}

run(async () => {
  const { data: options, error } = optionsSchema.safeParse(process.env);
  if (error) throw new Error(z.prettifyError(error));
  const products = options.CATALOGUE ? readJsonLines(options.CATALOGUE, productSchema) : undefined;

  const interrupted = new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve)).then(() =>
    console.log('\nStopping…'),
  );
  console.log('Starting the emulators and building the app. The first time takes a minute or two.');
  const stack = await startStack({ appPort: options.PORT, lanAddress: options.LAN, products, keepData: true });
  const metro = startMetro(options.PORT, options.LAN);
  const ended = Promise.race([
    interrupted,
    metro.exited.then(() => Promise.reject(new Error('Expo stopped.'))),
    stack.emulators.exited.then(() => Promise.reject(new Error(`Firebase stopped: see ${stack.emulators.logFile}`))),
  ]);

  try {
    if (await Promise.race([ended, metro.ready])) console.log(welcome(stack));
    await ended;
  } finally {
    await Promise.all([metro.stop(), stack.stop()]);
  }
});
