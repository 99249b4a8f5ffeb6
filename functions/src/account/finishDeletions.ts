import { getAuth, type UserRecord } from 'firebase-admin/auth';
import * as logger from 'firebase-functions/logger';
import { HOUR_MS } from '@/core/durations';
import { eraseAccount } from '@/functions/src/account/deleteAccount';
import { findShopper } from '@/functions/src/account/shopper';
import { usersRef } from '@/functions/src/firestore';

/** The Auth users who should have a user document. One with a provider is not this app's, and a new one may not yet. */
async function authUserIds(now: number): Promise<Set<string>> {
  const isShopper = ({ providerData, metadata }: UserRecord): boolean =>
    providerData.length === 0 && now - Date.parse(metadata.creationTime) > HOUR_MS;
  const ids = new Set<string>();
  let pageToken: string | undefined;
  do {
    const page = await getAuth().listUsers(undefined, pageToken);
    for (const { uid } of page.users.filter(isShopper)) ids.add(uid);
    pageToken = page.pageToken;
  } while (pageToken);
  return ids;
}

/**
 * Erases every account that lacks its user document or its Auth user. The first is a deletion that broke halfway, and
 * the second a deletion in the Firebase console.
 */
export async function finishDeletions(now = Date.now()): Promise<void> {
  // Unlike a query, `listDocuments` also finds a deleted document that still has collections under it.
  const [inAuth, users, withData] = await Promise.all([
    authUserIds(now),
    usersRef().select().get(),
    usersRef().listDocuments(),
  ]);
  const whole = new Set(users.docs.map(({ id }) => id).filter((id) => inAuth.has(id)));

  for (const id of new Set([...inAuth, ...withData.map((ref) => ref.id)])) {
    // Read again, since the three lists are not of one moment.
    if (whole.has(id) || (await findShopper(id))) continue;
    await eraseAccount(id);
    logger.info('Finished deleting an account', { id });
  }
}
