// When the open microphone runs a phrase, and when it closes.
import { getAuth, signOut } from 'firebase/auth';
import { AccessibilityInfo, DeviceEventEmitter } from 'react-native';
import { t } from '@/src/i18n';
import { unansweredCount } from '@/src/services/requests/record';
import { end, final, microphone, partial } from '@/test/app/fakes/recogniser';
import { MILK, server } from '@/test/app/fakes/server';
import { system } from '@/test/app/fakes/system';
import { announcements, button, happen, heading, tap, text, wait } from '@/test/app/phone';
import {
  cartQuantities,
  createList,
  goBack,
  hear,
  openAsGuest,
  openAsShopper,
  openTab,
  order,
  searched,
  speak,
} from '@/test/app/shopper';

const { requireNativeModule } = jest.requireActual('expo-modules-core');
const { impactAsync: vibrate } = requireNativeModule('ExpoHaptics');
const wakeLock = requireNativeModule('ExpoKeepAwake');

const phrases = (...said) => said.flatMap((words) => [partial(words), final(words), 1_600]);
const TALK = ['o teu irmão já chegou', 'ele disse que vinha tarde', 'o jogo começa logo à noite'];

const keyboard = (move) =>
  happen(() => DeviceEventEmitter.emit(`keyboardDid${move}`, { endCoordinates: { screenY: 500, height: 344 } }));

function expectOpen(isOpen) {
  expect({ bar: button(t('voice.stop')) !== null, microphone: microphone.isOn }).toEqual({
    bar: isOpen,
    microphone: isOpen,
  });
}

describe('a phrase', () => {
  beforeEach(openAsGuest);

  test('shows unannounced as it is heard, and runs after 1.5 s of quiet', async () => {
    await speak(partial('lei'));
    expect(text('lei')).toBeOnTheScreen();
    await hear(500, partial('leite'), 1_000, final('leite'), 200);
    expect(searched()).toEqual([]);
    expect(announcements()).toEqual([]);
    await wait(300);
    expect(cartQuantities()).toEqual({ milk: 1 });
    expectOpen(true);
  });

  test('waits longer when it is unfinished, but not for ever', async () => {
    await speak(...phrases('leite', 'tira o'), 1_500, ...phrases('leite', 'manteiga e'));
    expect(cartQuantities()).toEqual({});
    await wait(2_500);
    expect(cartQuantities()).toEqual({ butter: 1 });
  });

  test('that might have gone on runs as it is when a follow-up comes next', async () => {
    await speak(...phrases('leite', 'mais um', 'é tudo'));
    expect(cartQuantities()).toEqual({ milk: 2 });
    expectOpen(false);
  });

  test('that breaks off inside a name adds nothing unasked', async () => {
    await speak(final('leite sem'), end);
    expect(cartQuantities()).toEqual({});
    expect(unansweredCount()).toBe(1);
  });

  test('waits for the one before it, however slow the search', async () => {
    const match = { product: MILK, score: 1, bought: 0, units: 1, isAmountInDoubt: false };
    server.functions.searchProducts = async ({ terms: [term] }) => {
      await new Promise((resolve) => setTimeout(resolve, 5_000));
      return { sections: [{ termIndex: 0, term, matches: [match], usual: MILK.sku }] };
    };
    await speak(...phrases('leite', 'tira o leite'));
    expect(text(t('voice.searching'))).toBeOnTheScreen();
    await wait(4_000);
    expect(text(t('product.removed', MILK))).toBeOnTheScreen();
    expect(cartQuantities()).toEqual({});
  });
});

describe('talk', () => {
  beforeEach(openAsShopper);

  test('is shown and makes no request, and three phrases in a row close the microphone', async () => {
    await speak(...phrases('leite', TALK[0]));
    expect(text(TALK[0])).toBeOnTheScreen();
    expect(text(t('voice.overheard'))).toBeOnTheScreen();
    await hear(...phrases(TALK[1], 'manteiga', TALK[0], TALK[1]));
    expectOpen(true);

    await hear(...phrases(TALK[2]));
    expectOpen(false);
    expect(text(t('voice.talk'))).toBeOnTheScreen();
    expect(cartQuantities()).toEqual({ milk: 1, butter: 1 });
    expect(unansweredCount()).toBe(0);
  });

  test('makes "Pagar" need saying twice', async () => {
    await speak(...phrases('leite', TALK[0], 'pagar'));
    expect(text(t('command.declined.pay-hint'))).toBeOnTheScreen();
    expect(server.callsOf('handoff')).toEqual([]);
    await hear(...phrases('pagar'));
    expect(server.callsOf('handoff')).toHaveLength(1);
    expectOpen(false);
  });
});

describe('the microphone', () => {
  beforeEach(openAsGuest);

  test('stays open across Home, Results and Cart, and keeps the screen awake until it closes', async () => {
    await speak(...phrases('leite mais manteiga'));
    expect(heading(t('results.title'))).toBeOnTheScreen();
    await hear(...phrases('o primeiro', 'o primeiro'), partial('tira o'));
    await goBack();
    await openTab('Cart');
    await hear(...phrases('tira o leite'));
    expect(cartQuantities()).toEqual({ butter: 1 });
    expectOpen(true);
    expect(wakeLock.deactivate).toHaveBeenCalledTimes(wakeLock.activate.mock.calls.length - 1);
    expect(vibrate).not.toHaveBeenCalled();

    await hear(...phrases('é tudo'));
    expectOpen(false);
    expect(wakeLock.deactivate.mock.calls).toEqual(wakeLock.activate.mock.calls);
    expect(vibrate).toHaveBeenCalledTimes(1);
  });

  test('stays open on a list and its results, and closes on the way to the cart', async () => {
    await createList('Semana');
    await speak(...phrases('leite mais manteiga', 'o primeiro', 'o primeiro'));
    await goBack();
    expectOpen(true);
    expect(cartQuantities()).toEqual({});
    await tap(t('list.addAll'));
    expect(cartQuantities()).toEqual({ milk: 1, butter: 1 });
    expectOpen(false);
  });

  test('closes on "Pagar" with an empty cart', async () => {
    await speak(...phrases('pagar'));
    expect(text(t('reason.cart-empty'))).toBeOnTheScreen();
    expectOpen(false);
  });

  test('closes after 8 s with no word, and says so only if it heard none at all', async () => {
    await speak(7_500);
    expectOpen(true);
    await wait(500);
    expectOpen(false);
    expect(announcements()).toEqual([t('voice.silence')]);

    await speak(7_000, partial('leite'), 3_000, final('leite'), 4_500);
    expectOpen(true);
    await wait(500);
    expectOpen(false);
    expect(text(t('voice.silence'))).toBeNull();
    expect(vibrate).toHaveBeenCalledTimes(2);
  });

  test.each([
    ['another tab', () => openTab('Lists')],
    ['another screen', () => tap(t('settings.title'))],
    ['a sheet', () => tap(t('cart.saveAsList'))],
    ['the keyboard', () => keyboard('Show').then(() => keyboard('Hide'))],
    ['another app', () => happen(() => system.setAppState('background'))],
  ])('closes when %s hides its bar, and the last words wait to be chosen', async (_, hideBar) => {
    await order('manteiga');
    await openTab('Cart');
    await speak(partial('leite'));
    await hideBar();
    expectOpen(false);
    expect(vibrate).toHaveBeenCalledTimes(1);

    await hear(final('leite'), end, 10_000);
    expect(heading(t('results.title'))).toBeNull();
    expect(cartQuantities()).toEqual({ butter: 1 });
    expect(unansweredCount()).toBe(1);
  });

  test('says so when leaving cuts off a follow-up', async () => {
    await speak(...phrases('leite'), partial('tira o leite'));
    await openTab('Lists');
    expect(text(t('voice.cut-off'))).toBeOnTheScreen();
    expect(cartQuantities()).toEqual({ milk: 1 });
  });

  test('opens while the keyboard slides away, but not under one that stays', async () => {
    await createList('Semana');
    await keyboard('Show');
    await speak(1_000);
    expectOpen(false);
    await speak(300);
    await keyboard('Hide');
    await wait(2_000);
    expectOpen(true);
  });

  test('does not open for a shopper who left while the system was asking', async () => {
    microphone.permission.reset('undetermined');
    await speak();
    await openTab('Lists');
    await happen(() => microphone.permission.answer('granted'));
    expectOpen(false);
  });

  test('hears one phrase a tap under a screen reader, which it would otherwise hear too', async () => {
    await AccessibilityInfo.isScreenReaderEnabled.withImplementation(
      async () => true,
      () => speak(...phrases('leite')),
    );
    expect(cartQuantities()).toEqual({ milk: 1 });
    expectOpen(false);
  });
});

test('a sign-in that ends closes the microphone, and its last words go to nobody else', async () => {
  await openAsShopper();
  await speak(partial('leite'));
  await happen(() => signOut(getAuth()));
  expectOpen(false);
  await tap(t('signIn.guest'));
  await wait(10_000);
  expect(searched()).toEqual([]);
  expect(unansweredCount()).toBe(0);
});
