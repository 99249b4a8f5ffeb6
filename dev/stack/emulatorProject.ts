import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { LOOPBACK, type Ports } from '@/dev/addresses';
import release from '@/firebase.json';
import { bundleFunctions } from '@/scripts/bundleFunctions';
import { ROOT } from '@/scripts/root';

export interface EmulatorProject {
  folder: string;
  ports: Ports;
  /** Where Auth and Functions listen. The app calls nothing else, so the rest stays on loopback. */
  host: string;
  retailer: { url: string; apiKey: string };
}

/** Lays out a Firebase project that runs the release's functions and rules, with the stand-ins as their settings. */
export async function writeEmulatorProject({ folder, ports, host, retailer }: EmulatorProject): Promise<void> {
  const files = {
    'firebase.json': JSON.stringify({
      firestore: { rules: path.join(ROOT, release.firestore.rules) },
      functions: { source: 'functions', runtime: release.functions.runtime },
      emulators: {
        auth: { host, port: ports.auth },
        functions: { host, port: ports.functions },
        firestore: { host: LOOPBACK, port: ports.firestore, websocketPort: ports.firestoreWebsocket },
        hub: { host: LOOPBACK, port: ports.hub },
        logging: { host: LOOPBACK, port: ports.logging },
        eventarc: { host: LOOPBACK, port: ports.eventarc },
        tasks: { host: LOOPBACK, port: ports.tasks },
        ui: { enabled: false },
      },
    }),
    'functions/.env.local': [
      `RETAILER_URL=${retailer.url}`,
      'CATALOGUE_CHECK_SECONDS=0',
      'MAIL_FROM="Dito e Cesto <codigos@example.com>"',
    ].join('\n'),
    'functions/.secret.local': `RETAILER_API_KEY=${retailer.apiKey}\nSMTP_URL=smtp://${LOOPBACK}:${ports.smtp}\n`,
    // The CLI's own settings: nobody logged in, no usage reports, and today's news already fetched.
    'configstore/firebase-tools.json': JSON.stringify({ usage: false, motd: { fetched: Date.now() } }),
  };
  for (const [name, text] of Object.entries(files)) {
    const file = path.join(folder, name);
    await mkdir(path.dirname(file), { recursive: true });
    await writeFile(file, text);
  }
  await bundleFunctions(path.join(folder, 'functions'));
}

/** Google's libraries look for cloud services even beside emulators. This sends each look to the stand-in's 404. */
export function offlineEnv(ports: Ports): Record<string, string> {
  return {
    METADATA_SERVER_DETECTION: 'none',
    GCE_METADATA_HOST: `${LOOPBACK}:${ports.shop}`,
    CLOUD_SECRET_MANAGER_URL: `http://${LOOPBACK}:${ports.shop}`,
    VSCODE_WEBHOOK_PORT: String(ports.shop),
  };
}
