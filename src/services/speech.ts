import {
  ExpoSpeechRecognitionModule as recogniser,
  type ExpoSpeechRecognitionErrorCode,
} from 'expo-speech-recognition';
import { Platform } from 'react-native';

const SILENCE_MS = 8_000;

export type SpeechProblem = 'silence' | 'denied' | 'unavailable' | 'network' | 'failed';
/** Null when the listening was cancelled. */
export type Heard = { words: string } | { problem: SpeechProblem } | null;

export interface Listening {
  heard: Promise<Heard>;
  /** Ends early, with what was said so far. */
  finish: () => void;
  cancel: () => void;
}

const PROBLEMS: Partial<Record<ExpoSpeechRecognitionErrorCode, SpeechProblem>> = {
  'no-speech': 'silence',
  'speech-timeout': 'silence',
  // Android reports a stop before the first word as `client`.
  client: 'silence',
  aborted: 'silence',
  'not-allowed': 'denied',
  'service-not-allowed': 'unavailable',
  'language-not-supported': 'unavailable',
  network: 'network',
};

export function canRecogniseSpeech(): boolean {
  return recogniser.isRecognitionAvailable();
}

/**
 * On iOS the recogniser keeps the audio session, so the shopper's radio would stay silent.
 * Returns a function that unsubscribes.
 */
export function releaseAudioAfterListening(): () => void {
  const subscription = recogniser.addListener('end', () => {
    try {
      if (Platform.OS === 'ios') recogniser.setAudioSessionActiveIOS(false, { notifyOthersOnDeactivation: true });
    } catch {
      // The session is busy with the next sentence, whose end will release it.
    }
  });
  return () => subscription.remove();
}

/** Listens for one Portuguese sentence, telling `onWords` the words as they come. */
export function listen(onWords: (words: string) => void): Listening {
  let words = '';
  let isOver = false;
  let timer = setTimeout(giveUp, SILENCE_MS);
  let resolve: (heard: Heard) => void;
  const heard = new Promise<Heard>((resolver) => (resolve = resolver));
  const soFar = (): Heard => (words ? { words } : { problem: 'silence' });

  const subscriptions = [
    recogniser.addListener('result', ({ results }) => {
      const transcript = results[0]?.transcript.trim();
      if (isOver || !transcript) return;
      words = transcript;
      onWords(words);
      clearTimeout(timer);
      timer = setTimeout(giveUp, SILENCE_MS);
    }),
    // iOS can fail to start without a later `end`. And words cut short by a fault ("leite sem…") are not acted on.
    recogniser.addListener('error', ({ error }) => {
      const problem = PROBLEMS[error] ?? 'failed';
      if (problem !== 'silence') abort({ problem });
    }),
    recogniser.addListener('end', () => settle(soFar())),
  ];

  function settle(outcome: Heard): void {
    isOver = true;
    clearTimeout(timer);
    for (const subscription of subscriptions) subscription.remove();
    resolve(outcome);
  }

  function abort(outcome: Heard): void {
    if (isOver) return;
    settle(outcome);
    recogniser.abort();
  }

  function giveUp(): void {
    abort(soFar());
  }

  recogniser.start({ lang: 'pt-PT', interimResults: true, contextualStrings: ['mais', 'em promoção', 'pagar'] });
  return { heard, finish: () => recogniser.stop(), cancel: () => abort(null) };
}
