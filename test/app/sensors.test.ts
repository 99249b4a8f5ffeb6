import { Linking, Platform } from 'react-native';
import { t } from '@/src/i18n';
import { camera } from '@/test/app/fakes/camera';
import { end, final, microphone, recogniser, send } from '@/test/app/fakes/recogniser';
import { BUTTER, MILK, server } from '@/test/app/fakes/server';
import { announcements, happen, heading, inAnotherApp, on, tap, text, wait } from '@/test/app/phone';
import { addedToast, goBack, openAsGuest, order, say, scan } from '@/test/app/shopper';

const openScanner = () => tap(t('scanner.title'));
const answer = ({ permission }, status) => happen(() => permission.answer(status));

async function grantInSettings({ permission }) {
  await tap(t('common.openSettings'));
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  await inAnotherApp(() => permission.reset('granted'));
}

describe('the microphone permission', () => {
  test('is asked for at the first tap, and listening outlasts the dialog', async () => {
    microphone.permission.reset('undetermined');
    await openAsGuest();
    expect(microphone.permission.answer).toBeNull();
    await tap(t('voice.start'));
    await wait(20_000);
    expect(recogniser.start).not.toHaveBeenCalled();

    await answer(microphone, 'granted');
    await happen(() => send(final('leite'), end));
    expect(recogniser.start).toHaveBeenCalledTimes(1);
    expect(addedToast(MILK)).toBeOnTheScreen();
  });

  test('denied for good, leaves typing and scanning working', async () => {
    microphone.permission.reset('denied');
    await openAsGuest();
    await tap(t('voice.off'));
    expect(text(t('voice.denied'))).toBeOnTheScreen();
    expect(recogniser.start).not.toHaveBeenCalled();

    await order('leite');
    expect(addedToast(MILK)).toBeOnTheScreen();
    await openScanner();
    await scan(BUTTER.ean[0]);
    expect(addedToast(BUTTER)).toBeOnTheScreen();
  });

  test('granted later in Settings, works on return', async () => {
    microphone.permission.reset('denied');
    await openAsGuest();
    await tap(t('voice.off'));
    await grantInSettings(microphone);
    await say('leite');
    expect(addedToast(MILK)).toBeOnTheScreen();
  });
});

describe('the camera permission', () => {
  beforeEach(async () => {
    camera.permission.reset('undetermined');
    await openAsGuest();
    await openScanner();
  });

  test('keeps the camera off until it is granted', async () => {
    expect(camera.view).toBeNull();
    expect(heading(t('scanner.denied'))).toBeNull();
    await answer(camera, 'granted');
    expect(camera.view).not.toBeNull();
  });

  test('denied for good, leaves speaking and typing working', async () => {
    await answer(camera, 'denied');
    await goBack();
    camera.permission.reset('denied');
    await openScanner();
    expect(text(t('scanner.why'))).toBeOnTheScreen();
    await goBack();

    await say('leite');
    expect(addedToast(MILK)).toBeOnTheScreen();
    await order('manteiga');
    expect(addedToast(BUTTER)).toBeOnTheScreen();
  });

  test('granted later in Settings, scans on return', async () => {
    await answer(camera, 'denied');
    await grantInSettings(camera);
    await scan(MILK.ean[0]);
    expect(addedToast(MILK)).toBeOnTheScreen();
  });

  on('android', () => {
    test('denied once, is asked for at the next opening and not as the dialog closes', async () => {
      await answer(camera, 'denied');
      expect(camera.permission.answer).toBeNull();
      await goBack();
      await openScanner();
      await answer(camera, 'granted');
      expect(camera.view).not.toBeNull();
    });
  });
});

describe('the scanner', () => {
  beforeEach(async () => {
    await openAsGuest();
    await openScanner();
  });

  test('finds a UPC-A by its 12 digits', async () => {
    await scan('036000291452', Platform.select({ ios: 'ean13', android: 'upc_a' }));
    expect(addedToast(BUTTER)).toBeOnTheScreen();
  });

  test('passes over codes on every side of the frame', async () => {
    for (const [x, y] of [
      [195, 250],
      [195, 460],
      [40, 350],
      [350, 350],
    ])
      await scan(BUTTER.ean[0], 'ean13', { x, y });
    expect(server.callsOf('lookupBarcode')).toEqual([]);
    await scan(BUTTER.ean[0], 'ean13', { x: 60, y: 270 });
    expect(addedToast(BUTTER)).toBeOnTheScreen();
  });

  test('takes a code whose place the camera does not tell', async () => {
    const bounds = { origin: { x: 0, y: 0 }, size: { width: 0, height: 0 } };
    await happen(() => camera.view.onBarcodeScanned({ type: 'ean13', data: MILK.ean[0], bounds }));
    expect(addedToast(MILK)).toBeOnTheScreen();
  });

  test('zooms in a little on iPhones only', () => {
    expect(camera.view.zoom > 0).toBe(Platform.OS === 'ios');
  });

  test('adds a code that is reported every frame once, and again after it was out of view', async () => {
    for (let frame = 0; frame < 150; frame++) await scan(MILK.ean[0]);
    expect(server.callsOf('lookupBarcode')).toHaveLength(1);
    expect(announcements()).toHaveLength(1);
    await wait(3_000);
    await scan(MILK.ean[0]);
    expect(announcements()).toHaveLength(2);
  });

  test('announces an unknown code, and turns the camera off behind the search by name', async () => {
    await scan('5609999999992');
    expect(announcements()).toEqual([`5609999999992: ${t('scanner.notFound')}`]);
    await tap(t('scanner.search'));
    expect(camera.view).toBeNull();

    await goBack();
    await scan(MILK.ean[0]);
    expect(addedToast(MILK)).toBeOnTheScreen();
  });

  test('says when the camera cannot start', async () => {
    await happen(() => camera.view.onMountError({ message: 'In use by another app' }));
    expect(heading(t('scanner.broken'))).toBeOnTheScreen();
  });
});
