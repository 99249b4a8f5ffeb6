import type { CallReply } from '@/core/calls';
import type { Language, Shopper } from '@/core/model';
import type { Reason } from '@/core/refusal';
import { diagnose } from '@/src/logger';
import { call, dropSignIn, signInWithToken } from '@/src/services/backend';
import type { Changed } from '@/src/services/change';
import { newId } from '@/src/services/ids';
import { syncLists } from '@/src/services/listSync';
import { forgetPurchases, loadOwner, passTo } from '@/src/services/ownership';
import { eraseOwner } from '@/src/stores/saved';
import { shopperId, useSessionStore } from '@/src/stores/session';

export interface AccountDeleted {
  kind: 'account-deleted';
}

function signInKey(): string {
  const key = useSessionStore.getState().signInKey ?? newId();
  useSessionStore.setState({ signInKey: key });
  return key;
}

export function requestCode(email: string, language: Language): Promise<CallReply<'requestCode'>> {
  return call('requestCode', { email, language, signInKey: signInKey() });
}

export async function linkCustomer(): Promise<Shopper> {
  const shopper = await call('linkCustomer', {});
  useSessionStore.setState({ shopper, refusedEmail: null });
  return shopper;
}

/** Has an outcome only if some of the guest's cart did not fit in the shopper's. */
export async function signIn(email: string, code: string): Promise<Changed | null> {
  const { token, shopper } = await call('confirmCode', { email, code, signInKey: signInKey() });
  await signInWithToken(token, shopper.id);
  useSessionStore.setState({ signInKey: null, refusedEmail: null });
  const overflow = await passTo(shopper);
  void syncLists();
  // The sign-in stands without the link, and the screens say what is missing.
  await linkCustomer().catch(diagnose);
  return overflow;
}

/** Returns to Sign-in. The shopper's data becomes a guest's, and so joins the next account. */
export async function changeAddress(): Promise<void> {
  await syncLists();
  useSessionStore.setState({ isGuest: false });
  await passTo(null);
  await dropSignIn();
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
    refusedEmail: null,
    expired: data === 'keep' ? [...expired, id] : expired,
  }));
  await Promise.all([dropSignIn(), data === 'erase' && eraseOwner(id)]);
}

export function signOut(): Promise<void> {
  return leave('erase');
}

async function leaveDeletedAccount(): Promise<AccountDeleted> {
  await leave('erase');
  return { kind: 'account-deleted' };
}

export async function deleteAccount(): Promise<AccountDeleted> {
  await call('deleteAccount', {});
  return leaveDeletedAccount();
}

/** A deletion from another phone can look like an expired sign-in, so the server is asked about each of those. */
export async function eraseDeletedAccounts(): Promise<void> {
  await Promise.all(
    useSessionStore.getState().expired.map(async (id) => {
      if ((await call('accountExists', { id })).exists) return;
      await eraseOwner(id);
      useSessionStore.setState(({ expired }) => ({ expired: expired.filter((other) => other !== id) }));
    }),
  ).catch(diagnose);
}

function unlinkCustomer(isRefused: boolean): void {
  const { shopper } = useSessionStore.getState();
  if (!shopper) return;
  forgetPurchases();
  useSessionStore.setState({
    shopper: { ...shopper, retailerCustomerId: null },
    ...(isRefused && { refusedEmail: shopper.email }),
  });
}

/** Brings the phone into line with what a refusal says about the account, whichever call it came from. */
export async function heedRefusal(reason: Reason): Promise<AccountDeleted | null> {
  if (reason === 'account-deleted') return leaveDeletedAccount();
  if (reason === 'sign-in-required') await leave('keep').then(eraseDeletedAccounts);
  if (reason === 'not-linked' || reason === 'link-refused') unlinkCustomer(reason === 'link-refused');
  return null;
}
