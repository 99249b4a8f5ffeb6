import { rm } from 'node:fs/promises';
import path from 'node:path';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getAuth, type Auth } from 'firebase-admin/auth';
import { getFirestore, type Firestore } from 'firebase-admin/firestore';
import type { MiddlewareHandler } from 'hono';
import type { Product } from '@/core/model';
import { LOOPBACK, portsFrom, PROJECT_ID, type Ports } from '@/dev/addresses';
import { sampleShop } from '@/dev/sample';
import { API_KEY } from '@/dev/shop/api';
import type { Shop } from '@/dev/shop/shop';
import { shopSite } from '@/dev/shop/site';
import { restoreSignIns } from '@/dev/stack/authEmulator';
import { connectClient, warmUp, type Client } from '@/dev/stack/client';
import { offlineEnv } from '@/dev/stack/emulatorProject';
import { startEmulators, type Emulators } from '@/dev/stack/emulators';
import { startInbox, type Inbox, type MailMiddleware } from '@/dev/stack/inbox';
import { freeAppPort, requireFreePorts } from '@/dev/stack/ports';
import { requireEmulatorTools } from '@/dev/stack/prerequisites';
import { serve } from '@/dev/stack/serve';
import { copyCatalogue } from '@/functions/src/catalogue/copyCatalogue';
import { usersRef } from '@/functions/src/firestore';
import { NO_HISTORY, writeHistory } from '@/functions/src/purchases/storedHistory';
import { httpRetailer } from '@/functions/src/retailer/httpRetailer';
import { ROOT } from '@/scripts/root';

export interface StackOptions {
  /** Every other port follows from it. A free one by default. */
  appPort?: number;
  /** This computer's address on the local network, to let a phone in. Without it, all listens on loopback. */
  lanAddress?: string;
  /** The sample catalogue by default. */
  products?: Product[];
  /** Keeps accounts and documents for the next stack on the same port. */
  keepData?: boolean;
  retailerMiddleware?: MiddlewareHandler;
  mailMiddleware?: MailMiddleware;
}

export interface Stack extends Client {
  ports: Ports;
  folder: string;
  shopUrl: string;
  shop: Shop;
  inbox: Inbox;
  emulators: Emulators;
  db: Firestore;
  auth: Auth;
  /** Does what the scheduled function does, since the emulator fires no schedule. */
  refreshCatalogue(timeoutMs?: number): Promise<number>;
  /** Sells these products from now on, however few they are. */
  replaceCatalogue(products: Product[]): Promise<number>;
  stop(): Promise<void>;
}

/** The stand-in starts with its first orders again, so the saved copies of them no longer hold. */
function forgetHistories(db: Firestore): Promise<void> {
  return db.runTransaction(async (transaction) => {
    for (const { id } of (await transaction.get(usersRef().select())).docs) writeHistory(transaction, id, NO_HISTORY);
  });
}

/** Starts all that the app talks to. It becomes firebase-admin's default app, so a process runs one stack at a time. */
export async function startStack(options: StackOptions = {}): Promise<Stack> {
  const { appPort = await freeAppPort(), lanAddress, keepData = false } = options;
  requireEmulatorTools();
  await requireFreePorts(appPort);

  const ports = portsFrom(appPort);
  const folder = path.join(ROOT, '.cache', `stack-${appPort}`);
  const host = lanAddress ? '0.0.0.0' : LOOPBACK;
  const shopUrl = `http://${lanAddress ?? 'localhost'}:${ports.shop}`;
  const retailer = { url: `http://${LOOPBACK}:${ports.shop}/api`, apiKey: API_KEY };

  const stops: (() => Promise<void>)[] = keepData ? [] : [() => rm(folder, { recursive: true, force: true })];
  async function stop(): Promise<void> {
    for (const stopPart of stops.splice(0).reverse()) await stopPart();
  }

  try {
    const inbox = await startInbox(ports.smtp, options.mailMiddleware);
    stops.push(inbox.stop);

    const shop = sampleShop(shopUrl, options.products);
    stops.push(await serve(shopSite(shop, shopUrl, inbox.mails, options.retailerMiddleware), ports.shop, host));

    const emulators = await startEmulators({ folder, ports, host, retailer }, keepData);
    stops.push(emulators.stop);

    Object.assign(process.env, offlineEnv(ports), {
      FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK}:${ports.auth}`,
      FIRESTORE_EMULATOR_HOST: `${LOOPBACK}:${ports.firestore}`,
    });
    const admin = initializeApp({ projectId: PROJECT_ID });
    const [db, auth] = [getFirestore(admin), getAuth(admin)];
    stops.push(() => db.terminate().then(() => deleteApp(admin)));

    const client = connectClient(ports, inbox);
    const refreshCatalogue: Stack['refreshCatalogue'] = (timeoutMs) =>
      copyCatalogue(db, httpRetailer({ ...retailer, timeoutMs }));
    const replaceCatalogue: Stack['replaceCatalogue'] = async (products) => {
      shop.products = products;
      await db.doc('catalogue/current').set({ products: 0 }, { merge: true });
      return refreshCatalogue();
    };
    await Promise.all([replaceCatalogue(shop.products), restoreSignIns(ports, auth), forgetHistories(db)]);
    await warmUp(client).catch((cause) => {
      throw new Error(`The functions do not answer:\n${emulators.log()}`, { cause });
    });
    return {
      ...client,
      ports,
      folder,
      shopUrl,
      shop,
      inbox,
      emulators,
      db,
      auth,
      refreshCatalogue,
      replaceCatalogue,
      stop,
    };
  } catch (error) {
    await stop();
    throw error;
  }
}
