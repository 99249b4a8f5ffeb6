import { termsOf } from '@/core/command/parse';
import { MAX_TERMS, type Term } from '@/core/command/term';
import type { Command } from '@/core/model';
import type { Request } from '@/core/requests/schema';
import { notFound } from '@/core/requests/states';
import { usualCard } from '@/core/requests/visit';
import { autoAdd } from '@/core/search/choice';
import type { Section } from '@/core/search/section';
import { diagnose } from '@/src/logger';
import { mayBeTalk, type CommandContext } from '@/src/services/command/context';
import { addCards, keepWordsAsText } from '@/src/services/requests/answer';
import { commit, undoAll } from '@/src/services/requests/commit';
import { declined, type CommandOutcome } from '@/src/services/requests/outcomes';
import { record, type Recorded } from '@/src/services/requests/record';
import { keepWaiting, openedNow, searchTerms, stillWantsReply, whilePending } from '@/src/services/requests/search';
import { rememberCommand } from '@/src/stores/commands';
import { remember } from '@/src/stores/recall';
import { currentRequests } from '@/src/stores/requests';
import { moveOn, shownVisit, useVisitStore } from '@/src/stores/visit';

/** With more words left out than this, a product's name was only a part of somebody's sentence. */
const MOST_STRAY_WORDS = 2;

const isFound = ({ matches, leftOut }: Section): boolean => matches.length > 0 && !leftOut;

const namesProduct = ({ matches, leftOut = '' }: Section): boolean =>
  matches.length > 0 && leftOut.split(' ').length <= MOST_STRAY_WORDS;

/** Each term's sections. If they find nothing, those of the likeliest other transcript that is found whole. */
async function searchTranscripts(terms: Term[], alternatives: readonly string[] = []): Promise<Section[][]> {
  const found = await searchTerms(terms);
  if (found.flat().some(isFound)) return found;
  const others = await Promise.all(alternatives.map(async (words) => (await searchTerms(termsOf(words))).flat()));
  const better = others.find((sections) => sections.length > 0 && sections.every(isFound));
  return better ? [better] : found;
}

function noteAsked(command: Command, requests: readonly Request[]): void {
  const last = requests.at(-1);
  if (last) remember('subject', { destination: last.destination, requestId: last.id });
  rememberCommand(command);
  moveOn();
  useVisitStore.setState(({ box }) => ({ box: box?.retrying ? null : box }));
}

/** A list keeps as text what cannot be searched now. For the cart it waits. */
function putOff({ origin, requests: all, undo }: Recorded, command: Command, error: unknown): CommandOutcome {
  const reason = diagnose(error);
  const requests = all.filter(stillWantsReply);
  if (requests.length === 0) return { kind: 'failed', reason };
  noteAsked(command, requests);
  keepWaiting(requests, reason);
  const kept = origin.destination.kind === 'list' && keepWordsAsText(requests);
  if (!kept) return { kind: 'queued', reason, requests, undo };
  return { ...kept, changed: { ...kept.changed, undo: undoAll([undo, kept.changed.undo]) } };
}

/** Opens the command's requests. Then it adds the usual of a single term, and a list keeps as text what found nothing. */
function open(recorded: Recorded, found: Section[][], command: Command, context: CommandContext): CommandOutcome {
  const { origin, requests: asked } = recorded;
  const drop = asked.slice(0, MAX_TERMS).filter(stillWantsReply);
  const put = drop.flatMap((request) => openedNow(request, found[asked.indexOf(request)] ?? []));
  const undos = [recorded.undo, commit({ ...origin, put, drop }).undo];
  noteAsked(command, put);

  const mayAdd = asked.length <= MAX_TERMS && !context.isCutShort && autoAdd(found.flat());
  const added = mayAdd && addCards(put.flatMap((request) => usualCard(request) ?? []));
  if (added) return { ...added, changed: { ...added.changed, undo: undoAll([...undos, added.changed.undo]) } };

  const unmatched = origin.destination.kind === 'list' ? put.filter(({ matches }) => matches.length === 0) : [];
  const keptAsText = keepWordsAsText(unmatched)?.changed;
  const requests = [...put, ...asked.slice(MAX_TERMS)].filter(({ id }) => currentRequests()[id]);
  return {
    kind: 'searched',
    origin,
    requests,
    keptAsText,
    undo: undoAll(keptAsText ? [...undos, keptAsText.undo] : undos),
  };
}

/** Saves the terms as requests before anything can go wrong, and then searches the first ten. */
export async function ask(terms: Term[], command: Command, context: CommandContext): Promise<CommandOutcome> {
  const { destination, alternatives } = context;
  const isDoubted = mayBeTalk(command.raw, context);
  const askedNothing = isDoubted ? ({ kind: 'overheard' } as const) : declined('no-product');
  if (terms.length === 0) return askedNothing;

  const retried = currentRequests()[shownVisit(destination)?.box?.retrying ?? ''];
  const recorded = record(terms, destination, command.source, retried);
  if (!recorded) return declined('too-many');
  keepWaiting(recorded.requests.slice(MAX_TERMS), 'overflow');

  function conclude(recorded: Recorded, found: Section[][]): CommandOutcome {
    const sections = found.flat();
    if (isDoubted ? sections.some(namesProduct) : sections.length > 0) return open(recorded, found, command, context);
    // A list also takes a note that names no product.
    if (!isDoubted && destination.kind === 'list')
      return open(
        recorded,
        terms.map((term) => [notFound(term)]),
        command,
        context,
      );
    recorded.undo();
    return askedNothing;
  }

  const outcome = searchTranscripts(terms.slice(0, MAX_TERMS), alternatives).then(
    (found) => conclude(recorded, found),
    (error: unknown) => putOff(recorded, command, error),
  );
  return whilePending(recorded.requests, outcome);
}
