import type { CallRequest } from '@/core/calls';
import { t } from '@/src/i18n';
import { call, dropSignIn, signInWithToken, type SignInEnd } from '@/src/services/backend';
import { syncLists } from '@/src/services/listSync';
import { loadOwner, passToShopper } from '@/src/services/ownership';
import { eraseOwner } from '@/src/stores/saved';
import { shopperId, useSessionStore } from '@/src/stores/session';
import { showToast } from '@/src/stores/toast';

export async function signIn(request: CallRequest<'confirmCode'>): Promise<void> {
  const { token, shopper } = await call('confirmCode', request);
  await signInWithToken(token);
  await passToShopper(shopper);
  void syncLists();
}

export async function linkAccount(): Promise<void> {
  useSessionStore.setState({ shopper: await call('linkCustomer', {}) });
}

/** Returns to Sign-in. The shopper's data is either erased, or kept unseen for their next sign-in. */
async function leave(data: 'erase' | 'keep'): Promise<void> {
  const switchToGuest = await loadOwner(null);
  const id = shopperId();
  if (!id) return;
  switchToGuest();
  useSessionStore.setState(({ expired }) => ({
    shopper: null,
    isGuest: false,
    expired: data === 'keep' ? [...expired, id] : expired,
  }));
  await Promise.all([dropSignIn(), data === 'erase' && eraseOwner(id)]);
}

export function signOut(): Promise<void> {
  return leave('erase');
}

export async function deleteAccount(): Promise<void> {
  await call('deleteAccount', {});
  await endSignIn('account-deleted');
}

export async function endSignIn(why: SignInEnd): Promise<void> {
  if (why === 'account-deleted') {
    await leave('erase');
    showToast('done', t('reason.account-deleted'));
  } else {
    await leave('keep');
    await eraseDeletedAccounts();
  }
}

/** A deletion from another phone can look like an expired sign-in, so the server is asked about each of those. */
export async function eraseDeletedAccounts(): Promise<void> {
  await Promise.allSettled(
    useSessionStore.getState().expired.map(async (id) => {
      if ((await call('accountExists', { id })).exists) return;
      await eraseOwner(id);
      useSessionStore.setState(({ expired }) => ({ expired: expired.filter((other) => other !== id) }));
    }),
  );
}
