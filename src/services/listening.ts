import { AccessibilityInfo, AppState, Platform } from 'react-native';
import { isSameDestination, type Destination } from '@/core/destination';
import { afterPhrase, doubtsIn, isOnlyTalk, NEW_CONVERSATION, type Conversation } from '@/core/listening/conversation';
import type { Phrase } from '@/core/listening/transcript';
import { logUnexpected } from '@/src/logger';
import { askPermission, notePermission } from '@/src/services/access';
import { runCommand } from '@/src/services/command';
import { takeDictation, type Dictation, type SpeechProblem } from '@/src/services/dictation';
import { hasRecogniser } from '@/src/services/recogniser';
import type { CommandOutcome } from '@/src/services/requests/outcomes';
import { useListeningStore } from '@/src/stores/listening';
import { shopperId } from '@/src/stores/session';

export interface MicrophoneClosed {
  kind: 'microphone-closed';
}

export interface NotHeard {
  kind: 'not-heard';
  why: SpeechProblem | 'talk' | 'cut-off';
}

type Report = (outcome: CommandOutcome | MicrophoneClosed | NotHeard) => void;

/** From one tap on the microphone until its last phrase has run. */
interface Listening {
  destination: Destination;
  owner: string | undefined;
  report: Report;
  conversation: Conversation;
  dictation?: Dictation;
  /** The shopper has turned to something else. */
  isLeft?: boolean;
}

/** What "é tudo" and "Pagar" give. */
const FAREWELLS: CommandOutcome['kind'][] = ['done', 'handoff-begun', 'cart-empty'];

const { getState, setState } = useListeningStore;
let latest: Listening | null = null;
let lastTurn = Promise.resolve();

const isOpen = (listening: Listening): boolean => listening === latest && getState().isOpen;

/** Phrases run one after another, since "afinal são 3" is about what the one before it added. */
function inTurn(work: () => void | Promise<void>): void {
  setState(({ running }) => ({ running: running + 1 }));
  lastTurn = lastTurn
    .then(work)
    .catch(logUnexpected)
    .finally(() => setState(({ running }) => ({ running: running - 1 })));
}

function leave(listening: Listening): void {
  if (!isOpen(listening)) return;
  listening.isLeft = true;
  setState({ isOpen: false });
  listening.dictation?.cut();
}

async function runPhrase(listening: Listening, { words, alternatives }: Phrase, isCutShort: boolean): Promise<void> {
  const { destination, owner, report, conversation } = listening;
  if (owner !== shopperId()) return;
  const outcome = await runCommand(
    { raw: words, source: 'voice', createdAt: new Date().toISOString() },
    { destination, alternatives, isCutShort, ...doubtsIn(conversation) },
  );
  if (isCutShort && listening.isLeft) {
    // Its requests wait under "to choose", and do not call the shopper back.
    if (outcome.kind === 'declined') report({ kind: 'not-heard', why: 'cut-off' });
    return;
  }

  listening.conversation = afterPhrase(conversation, outcome.kind === 'overheard');
  if (outcome.kind === 'overheard' && getState().words === words) setState({ stage: 'overheard' });
  const isTalk = isOnlyTalk(listening.conversation);
  if (isTalk || FAREWELLS.includes(outcome.kind)) leave(listening);
  report(isTalk ? { kind: 'not-heard', why: 'talk' } : outcome);
}

function close(listening: Listening, problem: SpeechProblem | null): void {
  if (problem === 'denied') notePermission('microphone', 'denied');
  if (isOpen(listening)) setState({ isOpen: false });
  listening.report({ kind: 'microphone-closed' });
  // After the last phrase, whose outcome would hide the message.
  if (problem) inTurn(() => listening.report({ kind: 'not-heard', why: problem }));
}

async function listen(listening: Listening): Promise<void> {
  if (!hasRecogniser()) return close(listening, 'unavailable');
  if ((await askPermission('microphone')) !== 'granted') return close(listening, 'denied');
  // An open microphone would hear a screen reader say "Leite adicionado". A browser cannot tell whether there is one.
  const hearsOnePhrase = Platform.OS !== 'web' && (await AccessibilityInfo.isScreenReaderEnabled());
  if (!isOpen(listening)) return;

  listening.dictation = takeDictation({
    onWords: (words) => setState({ words, stage: 'hearing' }),
    onPhrase: (phrase, isCutShort) => {
      setState({ stage: 'taken' });
      inTurn(() => runPhrase(listening, phrase, isCutShort));
      if (hearsOnePhrase) listening.dictation?.cut();
    },
    onEnd: (problem) => {
      visibility.remove();
      close(listening, problem);
    },
  });
  // Only now, since the system's question also takes the app out of the front.
  const visibility = AppState.addEventListener('change', (state) => state !== 'active' && leave(listening));
}

/** Opens the app's one microphone. `report` gets the outcome of each phrase, and the closing. */
export function openMicrophone(destination: Destination, report: Report): void {
  // The last listening may still be waiting for its final result.
  latest?.dictation?.cut();
  const listening = { destination, report, owner: shopperId(), conversation: NEW_CONVERSATION };
  latest = listening;
  setState({ isOpen: true, words: '', stage: 'hearing' });
  listen(listening).catch((error: unknown) => {
    logUnexpected(error);
    close(listening, 'failed');
  });
}

/** The shopper has said all, so the last words are not cut short. */
export function finishListening(): void {
  setState({ isOpen: false });
  latest?.dictation?.finish();
}

/** Closes the microphone at once, unless it listens for the destination whose bar is in sight. */
export function leaveListening(inSight?: Destination): void {
  if (latest && !(inSight && isSameDestination(inSight, latest.destination))) leave(latest);
}
