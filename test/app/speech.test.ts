// What each platform's recogniser sends, in its order, and what the app makes of that.
import { Platform } from 'react-native';
import { t } from '@/src/i18n';
import {
  answering,
  end,
  error,
  final,
  microphone,
  nomatch,
  partial,
  recogniser,
  start,
} from '@/test/app/fakes/recogniser';
import { MILK } from '@/test/app/fakes/server';
import { system } from '@/test/app/fakes/system';
import { announcements, button, happen, heading, on, tap, text, wait } from '@/test/app/phone';
import { cartQuantities, hear, openAsGuest, say, searched, speak } from '@/test/app/shopper';

const QUIET = 2_000;

/** "dois leite… manteiga… leite", and a tap on stop straight after the last word. */
const SHOPS = Platform.select({
  ios: {
    'iOS 17, with one growing transcript': {
      open: [partial('Dois'), partial('Dois leite'), QUIET, partial('2 leite'), partial('2 leite manteiga'), QUIET],
      lastWord: [partial('2 leite manteiga'), partial('2 leite manteiga lei')],
      afterStop: [final('2 leite manteiga leite'), end],
    },
    'iOS 17, starting afresh after each pause': {
      open: [partial('Dois'), partial('Dois leite'), QUIET, partial('2 leite'), partial('Manteiga'), QUIET],
      lastWord: [partial('Manteiga'), partial('Lei')],
      afterStop: [final('Leite'), end],
    },
    'iOS 18, with late final results and an empty last one': {
      open: [partial('Dois'), partial('Dois leite'), QUIET, final('2 leite'), partial(' Manteiga'), QUIET],
      lastWord: [final(' Manteiga'), partial(' Lei')],
      afterStop: [final(' Leite'), final(), end],
    },
    'iOS 18, repeating its last final result': {
      open: [partial('Dois leite'), final('2 leite'), QUIET, partial(' Manteiga'), final(' Manteiga'), QUIET],
      lastWord: [partial(' Leite'), final(' Leite')],
      afterStop: [final(' Leite'), end],
    },
  },
  android: {
    'Android 13, with a final result for each segment': {
      open: [
        partial('dois'),
        partial('2 lei'),
        final('2 leite'),
        QUIET,
        partial(' manteiga'),
        final(' manteiga'),
        QUIET,
      ],
      lastWord: [nomatch, partial(' lei')],
      afterStop: [final(' leite'), end, error('client'), end],
    },
    'Android 13, taking back what it heard and never answering the stop': {
      open: [partial('2 leite'), nomatch, QUIET, partial('manteiga'), QUIET, nomatch],
      lastWord: [partial('leite')],
      afterStop: [],
    },
  },
});

const ENDS = Platform.select({
  ios: {
    'iOS reaches its time limit': [partial('Dois'), partial('Dois leite'), final('2 leite'), end],
    'iOS never makes its words final': [partial('2 leite'), nomatch, end],
  },
  android: {
    'Android 12 stops at the first pause': [partial('dois'), partial('2 lei'), final('2 leite'), end],
    'Android 12 takes back what it heard': [partial('2 leite'), nomatch, error('no-speech'), end],
    'Android 12 ends twice': [final('2 leite'), end, error('client'), end],
  },
});

const FAILED_STARTS = Platform.select({
  ios: {
    'it may not listen, and sends no end': ['denied', error('not-allowed')],
    'dictation is turned off': ['unavailable', error('service-not-allowed'), end],
    'another app has the microphone': ['failed', error('audio-capture'), end],
  },
  android: {
    'the speech service lacks its own permission': ['service-denied', error('service-not-allowed'), end],
    'it has no Portuguese': ['unavailable', error('language-not-supported'), end],
    'it is busy': ['failed', error('busy'), end],
  },
});

const SILENCES = Platform.select({
  ios: { 'hears no speech': [error('no-speech'), end], 'fails to recognise': [error('audio-capture'), end] },
  android: { 'matches nothing': [nomatch, error('no-speech'), end], 'times out': [error('speech-timeout'), end] },
});

const FAULTS = Platform.select({
  ios: { interrupted: 'interrupted', 'audio-capture': 'unrecognised' },
  android: { network: 'network', 'audio-capture': 'failed' },
});

beforeEach(openAsGuest);

test.each(Object.entries(SHOPS))('each phrase runs once on %s', async (_, { open, lastWord, afterStop }) => {
  await speak(...open, ...lastWord);
  expect(searched()).toEqual(['2 leite', 'manteiga']);
  await tap(t('voice.stop'));
  expect(button(t('voice.stop'))).toBeNull();
  await hear(...afterStop, 10_000);

  expect(searched()).toEqual(['2 leite', 'manteiga', 'leite']);
  expect(cartQuantities()).toEqual({ milk: 3, butter: 1 });
  expect(recogniser.start.mock.calls).toEqual([[expect.objectContaining({ lang: 'pt-PT', continuous: true })]]);
  expect(microphone.isOn).toBe(false);
});

test.each(Object.entries(ENDS))('the words run at once, with no restart, when %s', async (_, events) => {
  await speak(...events);
  expect(cartQuantities()).toEqual({ milk: 2 });
  expect(button(t('voice.stop'))).toBeNull();
  await wait(10_000);
  expect(announcements()).toEqual([t('added.one', { name: MILK.name, quantity: 2 })]);
  expect(recogniser.start).toHaveBeenCalledTimes(1);
});

test.each(Object.entries(FAILED_STARTS))('one message says that %s', async (_, [problem, ...events]) => {
  recogniser.start.mockImplementationOnce(answering(...events));
  await speak(10_000);
  expect(announcements()).toEqual([t(`voice.${problem}`)]);
  expect(button(t('voice.stop'))).toBeNull();
});

test.each(Object.entries(SILENCES))('a recogniser that %s did not catch that', async (_, events) => {
  await speak(...events, 10_000);
  expect(announcements()).toEqual([t('voice.silence')]);
});

test.each(Object.entries(SILENCES))('a recogniser that %s after a phrase just closes', async (_, events) => {
  await speak(partial('leite'), QUIET, ...events);
  expect(announcements()).toEqual([t('added.one', { name: MILK.name, quantity: 1 })]);
  expect(button(t('voice.stop'))).toBeNull();
});

test.each(Object.entries(FAULTS))('words that "%s" cuts short are asked for, not added', async (code, problem) => {
  await speak(partial('leite'), error(code), end);
  expect(heading(t('results.title'))).toBeOnTheScreen();
  expect(text(MILK.name)).toBeOnTheScreen();
  expect(text(t(`voice.${problem}`))).toBeOnTheScreen();
  await wait(10_000);
  expect(searched()).toEqual(['leite']);
  expect(cartQuantities()).toEqual({});
});

test('the alternatives of a final result are tried, and those of a partial one are not', async () => {
  await speak(final('lente', 'leite'), QUIET, partial('mantilha', 'manteiga'), QUIET);
  expect(searched()).toEqual(['lente', 'leite', 'mantilha']);
  expect(cartQuantities()).toEqual({ milk: 1 });
});

test('the last events of one listening do not reach the next', async () => {
  await speak(partial('leite'));
  await tap(t('voice.stop'));
  recogniser.abort.mockImplementationOnce(answering(final('leite'), error('aborted'), end, error('client'), end));
  recogniser.start.mockImplementationOnce(answering());
  await speak(start, partial('manteiga'), QUIET);
  expect(cartQuantities()).toEqual({ milk: 1, butter: 1 });
  expect(button(t('voice.stop'))).toBeOnTheScreen();
  expect(recogniser.setAudioSessionActiveIOS).not.toHaveBeenCalled();
});

test('a phone with no recogniser says so, but iOS is not asked, since it would answer for another language', async () => {
  await recogniser.isRecognitionAvailable.withImplementation(
    () => false,
    () => speak(),
  );
  expect(announcements()).toEqual(Platform.select({ ios: [], android: [t('voice.unavailable')] }));
  expect(microphone.isOn).toBe(Platform.OS === 'ios');
});

on('ios', () => {
  test('a recogniser that is unavailable offline blames the connection, not the phone', async () => {
    await happen(() => system.setConnected(false));
    recogniser.start.mockImplementationOnce(answering(error('service-not-allowed'), end));
    await speak();
    expect(text(t('voice.network'))).toBeOnTheScreen();
  });

  test('other apps get the sound back', async () => {
    await say('leite');
    expect(recogniser.setAudioSessionActiveIOS).toHaveBeenCalledWith(false, { notifyOthersOnDeactivation: true });
  });
});
