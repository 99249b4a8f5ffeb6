import { fireEvent } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';
import { DeviceEventEmitter, KeyboardAvoidingView, Linking, Platform } from 'react-native';
import { t } from '@/src/i18n';
import { BASKET, MILK, server } from '@/test/app/fakes/server';
import { system } from '@/test/app/fakes/system';
import {
  announcements,
  button,
  field,
  happen,
  heading,
  inAnotherApp,
  on,
  openApp,
  pressBackButton,
  tap,
  text,
  wait,
  WINDOW,
} from '@/test/app/phone';
import { addedToast, createList, openAsGuest, openAsShopper, openTab, order } from '@/test/app/shopper';

describe('the keyboard', () => {
  const HEIGHT = 300;

  function keyboard(move) {
    const endCoordinates = { screenX: 0, screenY: WINDOW.height - HEIGHT, width: WINDOW.width, height: HEIGHT };
    const moments = Platform.select({ ios: ['Will', 'Did'], android: ['Did'] });
    return happen(() =>
      moments.map((moment) => DeviceEventEmitter.emit(`keyboard${moment}${move}`, { endCoordinates })),
    );
  }

  async function expectRoomUnder(label) {
    let avoider = field(label);
    while (avoider.type !== KeyboardAvoidingView) avoider = avoider.parent;
    const view = avoider.findByType('View');
    await happen(() => fireEvent(view, 'layout', { persist() {}, nativeEvent: { layout: WINDOW } }));
    await keyboard('Show');
    expect(view).toHaveStyle({ paddingBottom: HEIGHT });
    await keyboard('Hide');
    expect(view).toHaveStyle({ paddingBottom: 0 });
  }

  test.each([
    ['Sign-in', openApp, 'signIn.motto'],
    ['Home', openAsGuest, 'voice.hint'],
  ])('puts away what stands above the fields of %s', async (_, open, words) => {
    await open();
    await keyboard('Show');
    expect(text(t(words))).toBeNull();
    await keyboard('Hide');
    expect(text(t(words))).toBeOnTheScreen();
  });

  test('is given room in Sign-in, in a tab and in a sheet', async () => {
    await openApp();
    await expectRoomUnder(t('signIn.email'));
    await tap(t('signIn.guest'));
    await expectRoomUnder(t('home.field'));
    await openTab('Lists');
    await tap(t('lists.create'));
    await expectRoomUnder(t('lists.name'));
  });
});

describe('paying', () => {
  const hasNoRetailerApp = () => Linking.openURL.mockRejectedValueOnce(new Error('Nothing opens this link'));

  beforeEach(async () => {
    await openAsShopper();
    await order('leite');
  });

  test("announces the result and opens the retailer's app", async () => {
    await order('Pagar');
    expect(announcements()).toContain(t('handoff.accepted', { count: 1 }));
    expect(Linking.openURL.mock.calls).toEqual([[BASKET.appUrl]]);
    expect(openBrowserAsync).not.toHaveBeenCalled();
  });

  test('opens the website in an in-app browser when that app is missing', async () => {
    hasNoRetailerApp();
    await order('Pagar');
    expect(openBrowserAsync.mock.calls).toEqual([[BASKET.webUrl]]);
  });

  test('says so when there is no browser either, and keeps the button', async () => {
    hasNoRetailerApp();
    openBrowserAsync.mockRejectedValueOnce(new Error('No browser'));
    await order('Pagar');
    expect(text(t('handoff.openFailed'))).toBeOnTheScreen();
    expect(button(t('handoff.open'))).toBeOnTheScreen();
  });
});

describe('the network', () => {
  beforeEach(openAsGuest);

  test('a call with no answer fails after 15 s, and keeps the words', async () => {
    server.isHung = true;
    await order('leite');
    await wait(14_500);
    expect(field(t('command.searching'))).toBeOnTheScreen();
    await wait(500);
    expect(text(t('command.queued'))).toBeOnTheScreen();
    expect(text(t('results.toChoose', { count: 1 }))).toBeOnTheScreen();
  });

  test('no third party is asked whether the internet can be reached', async () => {
    await wait(120_000);
    // The empty search at start-up wakes our own function.
    expect(server.requests.filter(({ name }) => name !== 'searchProducts')).toEqual([]);
  });

  test('a connection that came back with no event, behind another app, is noticed on return', async () => {
    await happen(() => system.setConnected(false));
    expect(text(t('common.offline'))).toBeOnTheScreen();
    await inAnotherApp(() => (system.isConnected = true));
    await order('leite');
    expect(addedToast(MILK)).toBeOnTheScreen();
  });
});

test('each toast is announced once, also one that repeats the last', async () => {
  await openAsGuest();
  await order('leite');
  await order('leite');
  expect(announcements()).toEqual(Array(2).fill(t('added.one', { name: MILK.name, quantity: 1 })));
});

test("a row's controls work with no pointer events, which a phone does not send", async () => {
  await openAsGuest();
  await order('leite');
  await openTab('Cart');
  await tap(t('product.oneMore', { name: MILK.name }));
  await tap(t('product.takeOne', { name: MILK.name }));
  await tap(t('product.remove', { name: MILK.name }));
  expect(heading(t('cart.empty'))).toBeOnTheScreen();
});

on('android', () => {
  test('the back button closes a sheet, leaves a screen, goes Home, and only then leaves the app', async () => {
    await openAsGuest();
    await createList('Semana');
    await tap(t('lists.options', { name: 'Semana' }));
    expect(button(t('lists.rename'))).toBeOnTheScreen();

    for (const title of ['Semana', t('tabs.Lists'), t('appName')]) {
      await pressBackButton();
      expect(button(t('lists.rename'))).toBeNull();
      expect(heading(title)).toBeOnTheScreen();
    }
    expect(system.exitApp).not.toHaveBeenCalled();
    await pressBackButton();
    expect(system.exitApp).toHaveBeenCalledTimes(1);
  });
});
