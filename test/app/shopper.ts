// What a shopper does in the app, and then sees.
import { t } from '@/src/i18n';
import { currentCart } from '@/src/stores/cart';
import { camera } from '@/test/app/fakes/camera';
import { end, final, send } from '@/test/app/fakes/recogniser';
import { server, SHOPPER } from '@/test/app/fakes/server';
import { enter, fill, happen, openApp, tap, text, wait } from '@/test/app/phone';

export async function signIn() {
  await enter(t('signIn.email'), SHOPPER.email);
  await fill(t('signIn.code'), '123456');
}

export async function openAsGuest() {
  await openApp();
  await tap(t('signIn.guest'));
}

export async function openAsShopper() {
  await openApp();
  await signIn();
}

/** VoiceOver knows a tab as a button. */
export const openTab = (name) => tap(t(`tabs.${name}`), /^(tab|button)$/);

export const goBack = () => tap(t('common.back'));

export const order = (words) => enter(t('home.field'), words);

/** Has the recogniser send these events. A number is a quiet of so many milliseconds. */
export async function hear(...events) {
  for (const event of events) await (typeof event === 'number' ? wait(event) : happen(() => send(event)));
}

/** Taps the microphone first. */
export async function speak(...events) {
  await tap(t('voice.start'));
  await hear(...events);
}

/** Each term that has been searched, as "2 leite". */
export const searched = () =>
  server
    .callsOf('searchProducts')
    .flatMap(({ terms }) => terms.map(({ quantity, text }) => (quantity > 1 ? `${quantity} ${text}` : text)));

export const cartQuantities = () => Object.fromEntries(currentCart().lines.map(({ sku, quantity }) => [sku, quantity]));

export const say = (words) => speak(final(words), end);

/** The camera reads a code whose middle is at this point of the screen: inside the frame, unless told. */
export function scan(data, type = 'ean13', { x, y } = { x: 195, y: 350 }) {
  const bounds = { origin: { x: x - 40, y: y - 1 }, size: { width: 80, height: 2 } };
  return happen(() => camera.view.onBarcodeScanned({ type, data, bounds }));
}

export async function createList(name) {
  await openTab('Lists');
  await tap(t('lists.create'));
  await enter(t('lists.name'), name);
}

export const addedToast = ({ name }, quantity = 1) => text(t('added.one', { name, quantity }));
