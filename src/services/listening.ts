import { AccessibilityInfo, AppState, Platform } from 'react-native';
import { afterPhrase, doubtsIn, isOnlyTalk, NEW_CONVERSATION, type Conversation } from '@/core/listening/conversation';
import type { Phrase } from '@/core/listening/transcript';
import { logUnexpected } from '@/src/logger';
import { askPermission, notePermission } from '@/src/services/access';
import { takeDictation, type Dictation, type SpeechProblem } from '@/src/services/dictation';
import { hasRecogniser } from '@/src/services/recogniser';
import { runCommand, type CommandOutcome } from '@/src/services/spokenCommand';
import { useListeningStore } from '@/src/stores/listening';
import { shopperId } from '@/src/stores/session';
import type { Destination } from '@/src/types';

export interface MicrophoneClosed {
  kind: 'microphone-closed';
  problem: SpeechProblem | 'talk' | null;
}

type Report = (outcome: CommandOutcome | MicrophoneClosed) => void;

/** From one tap on the microphone until its last phrase has run. */
interface Listening {
  destination: Destination;
  owner: string | undefined;
  report: Report;
  conversation: Conversation;
  dictation: Dictation | null;
  /** The shopper has moved on. What is still to run becomes requests, and shows nothing. */
  isLeft: boolean;
}

/** What "é tudo" and "Pagar" give. */
const FAREWELLS: CommandOutcome['kind'][] = ['done', 'handoff-begun', 'cart-empty'];

const { getState, setState } = useListeningStore;
let latest: Listening | null = null;
let lastRun = Promise.resolve();

const isOpen = (listening: Listening): boolean => listening === latest && getState().isOpen;

function leave(listening: Listening): void {
  listening.isLeft = true;
  if (isOpen(listening)) setState({ isOpen: false });
  listening.dictation?.cut();
}

async function runPhrase(listening: Listening, { words, alternatives }: Phrase, isCutShort: boolean): Promise<void> {
  const { destination, owner, report, conversation, isLeft } = listening;
  if (owner !== shopperId()) return;
  const outcome = await runCommand(
    { raw: words, source: 'voice', createdAt: new Date().toISOString() },
    { destination, alternatives, isCutShort: isCutShort || isLeft, ...doubtsIn(conversation) },
  );
  const wasOverheard = outcome.kind === 'overheard';
  listening.conversation = afterPhrase(conversation, wasOverheard);
  if (wasOverheard && getState().words === words) setState({ stage: 'overheard' });
  if (FAREWELLS.includes(outcome.kind) || isOnlyTalk(listening.conversation)) leave(listening);
  if (!isLeft) report(outcome);
}

/** Phrases run one after another, since "afinal são 3" is about what the one before it added. */
function queuePhrase(listening: Listening, phrase: Phrase, isCutShort: boolean): void {
  setState(({ running }) => ({ running: running + 1, stage: 'taken' }));
  lastRun = lastRun
    .then(() => runPhrase(listening, phrase, isCutShort))
    .catch(logUnexpected)
    .finally(() => setState(({ running }) => ({ running: running - 1 })));
}

function reportClosed(listening: Listening, problem: SpeechProblem | null): void {
  if (problem === 'denied') notePermission('microphone', 'denied');
  if (isOpen(listening)) setState({ isOpen: false });
  listening.report({ kind: 'microphone-closed', problem: isOnlyTalk(listening.conversation) ? 'talk' : problem });
}

async function listen(listening: Listening): Promise<void> {
  if (!hasRecogniser()) return reportClosed(listening, 'unavailable');
  if ((await askPermission('microphone')) !== 'granted') return reportClosed(listening, 'denied');
  // An open microphone would hear a screen reader say "Leite adicionado". A browser cannot tell whether there is one.
  const hearsOnePhrase = Platform.OS !== 'web' && (await AccessibilityInfo.isScreenReaderEnabled());
  if (!isOpen(listening)) return;

  // Only now, since the system's question also takes the app out of the front.
  const visibility = AppState.addEventListener('change', (state) => state !== 'active' && leave(listening));
  listening.dictation = takeDictation({
    onWords: (words) => setState({ words, stage: 'hearing' }),
    onPhrase: (phrase, isCutShort) => {
      queuePhrase(listening, phrase, isCutShort);
      if (hearsOnePhrase) listening.dictation?.cut();
    },
    onEnd: (problem) => {
      visibility.remove();
      reportClosed(listening, problem);
    },
  });
}

/** Opens the app's one microphone. `report` gets the outcome of each phrase, and the closing. */
export function openMicrophone(destination: Destination, report: Report): void {
  latest?.dictation?.cut();
  const listening = {
    destination,
    report,
    owner: shopperId(),
    conversation: NEW_CONVERSATION,
    dictation: null,
    isLeft: false,
  };
  latest = listening;
  setState({ isOpen: true, words: '', stage: 'hearing' });
  listen(listening).catch((error: unknown) => {
    logUnexpected(error);
    reportClosed(listening, 'failed');
  });
}

/** The shopper has said all, so the last words run as any others. */
export function finishListening(): void {
  setState({ isOpen: false });
  latest?.dictation?.finish();
}

/** Closes the microphone at once, unless it listens for the destination whose bar is in sight. */
export function leaveListening(inSight?: Destination): void {
  if (latest && !(inSight && isSameDestination(inSight, latest.destination))) leave(latest);
}

function isSameDestination(first: Destination, second: Destination): boolean {
  return first.kind === 'list' && second.kind === 'list' ? first.listId === second.listId : first.kind === second.kind;
}
