import { Platform } from 'react-native';
import { t } from '@/src/i18n';
import { end, error, final, nomatch, partial, recogniser, send } from '@/test/app/fakes/recogniser';
import { MILK, server } from '@/test/app/fakes/server';
import { system } from '@/test/app/fakes/system';
import { announcements, button, happen, on, tap, text, wait } from '@/test/app/phone';
import { addedToast, openAsGuest, openTab, say, speak } from '@/test/app/shopper';

const SENTENCES = Platform.select({
  ios: {
    'it stops by itself after a pause': [partial('Dois'), partial('Dois leite'), final('2 leite'), end],
    'an empty final result follows the real one': [partial('Dois'), final('2 leite'), final(), end],
    'the final result comes twice': [final('2 leite'), final(' 2 leite'), end],
    'the last partial result is never made final': [partial('2 leite'), nomatch, end],
  },
  android: {
    'partial results lead to a final one': [partial('dois'), partial('2 lei'), final('2 leite'), end],
    'it takes back what it heard': [partial('2 leite'), nomatch, error('no-speech'), end],
    'closing the recogniser ends it a second time': [final('2 leite'), end, error('client'), end],
  },
});

const FAILURES = Platform.select({
  ios: {
    'it hears nothing and stops by itself': ['silence', error('no-speech'), end],
    'it cannot start, and sends no end': ['denied', error('not-allowed')],
    'dictation is turned off': ['unavailable', error('service-not-allowed'), end],
    'a phone call cuts the sentence short': ['failed', partial('leite'), error('interrupted'), end],
  },
  android: {
    'it matches nothing': ['silence', nomatch, error('no-speech'), end],
    'it times out': ['silence', error('speech-timeout'), end],
    'it has no Portuguese': ['unavailable', error('language-not-supported'), end],
    'the network cuts the sentence short': ['network', partial('leite'), error('network'), end],
  },
});

const searches = () => server.callsOf('searchProducts');

beforeEach(openAsGuest);

test.each(Object.entries(SENTENCES))('one command runs when %s', async (_, events) => {
  await speak(...events);
  await wait(10_000);
  expect(searches()).toHaveLength(1);
  expect(announcements()).toEqual([t('added.one', { name: MILK.name, quantity: 2 })]);
  expect(button(t('voice.start'))).toBeOnTheScreen();
});

test.each(Object.entries(FAILURES))('one message and no command when %s', async (_, [problem, ...events]) => {
  await speak(...events);
  expect(text(t(`voice.${problem}`))).toBeOnTheScreen();
  expect(button(t('voice.stop'))).toBeNull();
  await wait(10_000);
  expect(searches()).toEqual([]);
  expect(announcements()).toEqual([t(`voice.${problem}`)]);
});

test('words show as they are heard, unannounced, and a second tap ends the sentence', async () => {
  await speak(partial('lei'));
  expect(recogniser.start).toHaveBeenCalledWith(expect.objectContaining({ lang: 'pt-PT', interimResults: true }));
  expect(text('lei')).toBeOnTheScreen();
  expect(announcements()).toEqual([]);

  await tap(t('voice.stop'));
  expect(recogniser.stop).toHaveBeenCalledTimes(1);
  await happen(() => send(final('leite'), end));
  expect(addedToast(MILK)).toBeOnTheScreen();
});

test('8 s with no event closes the microphone and says so, and the next sentence works', async () => {
  await speak();
  await wait(7_500);
  expect(text(t('voice.listening'))).toBeOnTheScreen();
  await wait(500);
  expect(announcements()).toEqual([t('voice.silence')]);
  expect(recogniser.abort).toHaveBeenCalledTimes(1);

  await say('leite');
  expect(addedToast(MILK)).toBeOnTheScreen();
});

test('leaving the screen closes the microphone and drops what it heard', async () => {
  await speak(partial('leite'));
  await openTab('Cart');
  expect(recogniser.abort).toHaveBeenCalledTimes(1);
  await happen(() => send(final('leite'), end));
  await wait(10_000);
  await openTab('Home');
  expect(searches()).toEqual([]);
  expect(announcements()).toEqual([]);
  expect(button(t('voice.start'))).toBeOnTheScreen();
});

on('ios', () => {
  test('a recogniser that is unavailable offline blames the connection, not the phone', async () => {
    await happen(() => system.setConnected(false));
    recogniser.isRecognitionAvailable.mockReturnValueOnce(false);
    await speak();
    expect(text(t('voice.network'))).toBeOnTheScreen();
  });

  test('other apps get the sound back after a sentence', async () => {
    await say('leite');
    expect(recogniser.setAudioSessionActiveIOS).toHaveBeenCalledWith(false, { notifyOthersOnDeactivation: true });
  });
});
