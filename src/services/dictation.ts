import { quietAfter, SILENCE_MS } from '@/core/listening/conversation';
import { emptyTranscript, phraseOf, withPhraseTaken, withResult, type Phrase } from '@/core/listening/transcript';
import { MARKS_SEGMENTS, recognise, type SpeechFault } from '@/src/services/recogniser';

export type SpeechProblem = SpeechFault | 'silence';

export interface DictationListener {
  /** The phrase so far. */
  onWords: (words: string) => void;
  /** A phrase that is cut short may lack its end: "leite" of "leite sem lactose". */
  onPhrase: (phrase: Phrase, isCutShort: boolean) => void;
  onEnd: (problem: SpeechProblem | null) => void;
}

export interface Dictation {
  /** Ends after the recogniser's last word, for a shopper who has said all. */
  finish: () => void;
  /** Ends at once, wherever the shopper is in a sentence. */
  cut: () => void;
}

/** Listens, and parts what it hears into phrases where the shopper is quiet. */
export function takeDictation({ onWords, onPhrase, onEnd }: DictationListener): Dictation {
  let transcript = emptyTranscript(MARKS_SEGMENTS);
  let problem: SpeechProblem | null = 'silence';
  let isFinished = false;

  const recognition = recognise({
    onResult: (result) => {
      const now = performance.now();
      transcript = withResult(transcript, result, now);
      const { words } = phraseOf(transcript);
      if (!words) return;
      problem = null;
      onWords(words);
      stopTimers();
      const waited = now - transcript.heardAt;
      timers = [
        setTimeout(() => endPhrase(false), quietAfter(words) - waited),
        setTimeout(recognition.abort, SILENCE_MS - waited),
      ];
    },
    onFault: (fault) => {
      // iOS also fails so when it has nothing, or nothing more, to recognise.
      if (fault !== 'unrecognised' || phraseOf(transcript).words) problem = fault;
      endPhrase(true);
      recognition.abort();
    },
    onEnd: () => {
      stopTimers();
      endPhrase(false);
      onEnd(problem);
    },
  });
  let timers = [setTimeout(recognition.abort, SILENCE_MS)];

  function stopTimers(): void {
    for (const timer of timers) clearTimeout(timer);
  }

  function endPhrase(isCutShort: boolean): void {
    const phrase = phraseOf(transcript);
    transcript = withPhraseTaken(transcript);
    if (phrase.words) onPhrase(phrase, isCutShort);
  }

  return {
    finish: () => {
      isFinished = true;
      recognition.stop();
    },
    cut: () => {
      if (problem === 'silence') problem = null;
      endPhrase(!isFinished);
      recognition.abort();
    },
  };
}
