import type { Auth } from 'firebase-admin/auth';
import { LOOPBACK, PROJECT_ID, type Ports } from '@/dev/addresses';

async function post(ports: Ports, method: string, body: object): Promise<Response> {
  const response = await fetch(`http://${LOOPBACK}:${ports.auth}/identitytoolkit.googleapis.com/v1/${method}`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', Authorization: 'Bearer owner' },
    body: JSON.stringify(body),
  });
  if (!response.ok) throw new Error(`The Auth emulator refused ${method}: ${await response.text()}`);
  return response;
}

export async function idTokenFor(ports: Ports, customToken: string): Promise<string> {
  const response = await post(ports, 'accounts:signInWithCustomToken', { token: customToken, returnSecureToken: true });
  return (await response.json()).idToken;
}

/** Loading saved accounts revokes their earlier tokens, which would sign everyone out at each restart. */
export async function restoreSignIns(ports: Ports, auth: Auth): Promise<void> {
  for (const { uid } of (await auth.listUsers()).users) {
    await post(ports, `projects/${PROJECT_ID}/accounts:update`, { localId: uid, validSince: '0' });
  }
}
