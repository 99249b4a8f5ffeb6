import { isUnfinished } from '@/core/command/unfinished';
import { breaksOff, joined, NO_PHRASE, QUIET_MS, standApart } from '@/core/listening/phrases';
import { emptyTranscript, phraseOf, withPhraseTaken, withResult, type Phrase } from '@/core/listening/transcript';
import { MARKS_SEGMENTS, recognise, type SpeechFault } from '@/src/services/recogniser';

export type SpeechProblem = SpeechFault | 'silence';

interface DictationListener {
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
  /** Taken from the transcript, and waiting for the rest of its words. */
  let held = NO_PHRASE;
  let problem: SpeechProblem | null = 'silence';
  let isFinished = false;

  const recognition = recognise({
    onResult: (result) => {
      const now = performance.now();
      transcript = withResult(transcript, result, now);
      const phrase = phraseOf(transcript);
      if (!phrase.words) return;
      problem = null;
      onWords(joined(held, phrase).words);
      awaitQuiet(now - transcript.heardAt);
    },
    onFault: (fault) => {
      hold();
      // iOS also fails so when it has nothing, or nothing more, to recognise.
      if (fault !== 'unrecognised' || held.words) problem = fault;
      release(true);
      recognition.abort();
    },
    onEnd: () => {
      timers.forEach(clearTimeout);
      hold();
      release();
      onEnd(problem);
    },
  });
  let timers = [setTimeout(recognition.abort, QUIET_MS.closing)];

  function awaitQuiet(waited: number): void {
    timers.forEach(clearTimeout);
    timers = [
      setTimeout(() => {
        hold();
        if (!isUnfinished(held.words)) release();
      }, QUIET_MS.finished - waited),
      setTimeout(() => release(), QUIET_MS.unfinished - waited),
      setTimeout(recognition.abort, QUIET_MS.closing - waited),
    ];
  }

  function hold(): void {
    const phrase = phraseOf(transcript);
    transcript = withPhraseTaken(transcript);
    if (standApart(held, phrase)) release();
    held = joined(held, phrase);
  }

  function release(isCutShort = false): void {
    const phrase = held;
    held = NO_PHRASE;
    if (phrase.words) onPhrase(phrase, isCutShort || breaksOff(phrase));
  }

  return {
    finish: () => {
      isFinished = true;
      recognition.stop();
    },
    cut: () => {
      if (problem === 'silence') problem = null;
      hold();
      release(!isFinished);
      recognition.abort();
    },
  };
}
