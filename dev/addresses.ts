/** With a project named `demo-…`, the emulators need no account and reach no real Firebase service. */
export const PROJECT_ID = 'demo-dito-e-cesto';
export const LOOPBACK = '127.0.0.1';
export const DEFAULT_APP_PORT = 8081;

const OFFSETS = {
  app: 0,
  shop: 9,
  auth: 10,
  functions: 11,
  firestore: 12,
  smtp: 13,
  hub: 14,
  logging: 15,
  eventarc: 16,
  tasks: 17,
  firestoreWebsocket: 18,
};

export type Ports = Record<keyof typeof OFFSETS, number>;

/** Every port follows from the app's, so the app finds its own stack and several stacks can run side by side. */
export function portsFrom(appPort: number): Ports {
  return Object.fromEntries(Object.entries(OFFSETS).map(([name, offset]) => [name, appPort + offset])) as Ports;
}
