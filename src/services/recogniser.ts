import { onlineManager } from '@tanstack/react-query';
import {
  ExpoSpeechRecognitionModule as recogniser,
  type ExpoSpeechRecognitionErrorCode as ErrorCode,
} from 'expo-speech-recognition';
import { Platform } from 'react-native';
import type { SpeechResult } from '@/core/listening/transcript';

/** How long a recogniser has to end once it is told to. Android's may never answer a stop between segments. */
const ENDING_MS = 1_000;
/** The app's own words. The shopper's products are not given away. */
const VOCABULARY = ['mais', 'em promoção', 'pagar', 'anular', 'os habituais', 'é tudo'];

export type SpeechFault =
  'denied' | 'service-denied' | 'unavailable' | 'network' | 'interrupted' | 'unrecognised' | 'failed';

/** Null is no fault: the recogniser heard nothing more, or was told to stop. */
const FAULTS: Partial<Record<ErrorCode, SpeechFault | null>> = {
  'no-speech': null,
  'speech-timeout': null,
  aborted: null,
  // Android reports a stop before the first word so.
  client: null,
  'not-allowed': 'denied',
  'service-not-allowed': Platform.OS === 'android' ? 'service-denied' : 'unavailable',
  'language-not-supported': 'unavailable',
  network: 'network',
  interrupted: 'interrupted',
};

function faultOf(code: ErrorCode, hasStarted: boolean): SpeechFault | null {
  const { [code]: fault = 'failed' } = FAULTS;
  if (Platform.OS !== 'ios') return fault;
  // Once iOS has the microphone, this code stands for any failure of its speech service.
  const isUnrecognised = code === 'audio-capture' && hasStarted;
  if ((isUnrecognised || fault === 'unavailable') && !onlineManager.isOnline()) return 'network';
  return isUnrecognised ? 'unrecognised' : fault;
}

/** iOS may end a segment with no final result, or with two. */
export const MARKS_SEGMENTS = Platform.OS !== 'ios';

/** iOS would answer for the phone's own language. There, starting tells whether Portuguese is missing. */
export function hasRecogniser(): boolean {
  return Platform.OS === 'ios' || recogniser.isRecognitionAvailable();
}

interface RecognitionListener {
  onResult: (result: SpeechResult) => void;
  onFault: (fault: SpeechFault) => void;
  /** Called once, when the microphone is free again. */
  onEnd: () => void;
}

interface Recognition {
  /** Ends after a last result. */
  stop: () => void;
  abort: () => void;
}

let latest: Recognition | null = null;

/** On iOS the recogniser keeps the audio session, so the shopper's radio would stay silent. */
function releaseAudio(): void {
  try {
    if (Platform.OS === 'ios') recogniser.setAudioSessionActiveIOS(false, { notifyOthersOnDeactivation: true });
  } catch {
    // A phone call has already taken the session.
  }
}

/** Recognises Portuguese until it is stopped, or ends by itself. */
export function recognise({ onResult, onFault, onEnd }: RecognitionListener): Recognition {
  // Events carry no id. Those that come before our `start` are the last recognition's, but for a failure to start.
  let state: 'starting' | 'started' | 'aborted' | 'ended' = 'starting';
  let timer: ReturnType<typeof setTimeout> | undefined;

  const subscriptions = [
    recogniser.addListener('start', () => {
      if (state === 'starting') state = 'started';
    }),
    recogniser.addListener('result', ({ results, isFinal }) => {
      if (state === 'started') onResult({ readings: results.map(({ transcript }) => transcript), isFinal });
    }),
    recogniser.addListener('nomatch', () => {
      if (state === 'started') onResult({ readings: [], isFinal: true });
    }),
    recogniser.addListener('error', ({ error }) => {
      const fault = faultOf(error, state === 'started');
      if (fault && (state === 'starting' || state === 'started')) onFault(fault);
    }),
    recogniser.addListener('end', () => {
      if (state === 'started' || state === 'aborted') end();
    }),
  ];

  function end(): void {
    state = 'ended';
    clearTimeout(timer);
    for (const subscription of subscriptions) subscription.remove();
    if (latest === recognition) releaseAudio();
    onEnd();
  }

  function abort(): void {
    if (state === 'aborted' || state === 'ended') return;
    state = 'aborted';
    clearTimeout(timer);
    timer = setTimeout(end, ENDING_MS);
    recogniser.abort();
  }

  function stop(): void {
    if (state !== 'started') return abort();
    timer = setTimeout(abort, ENDING_MS);
    recogniser.stop();
  }

  const recognition = { stop, abort };
  latest = recognition;
  // Phones give five alternatives unasked. A browser is not asked, since the library would run its partial ones together.
  recogniser.start({ lang: 'pt-PT', continuous: true, interimResults: true, contextualStrings: VOCABULARY });
  return recognition;
}
