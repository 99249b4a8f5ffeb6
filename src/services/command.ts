import { onlineManager } from '@tanstack/react-query';
import { autoAdd } from '@/core/command/choose';
import { MAX_COMMAND_LENGTH, parseCommand, termsOf } from '@/core/command/parse';
import { MAX_TERMS, wordsOf, type Term } from '@/core/command/term';
import type { Command } from '@/core/model';
import type { Section } from '@/core/search/section';
import { t } from '@/src/i18n';
import { diagnose } from '@/src/logger';
import { screenInFront } from '@/src/navigation/navigator';
import { announceAddition } from '@/src/services/addition';
import { addTo } from '@/src/services/destination';
import { pay } from '@/src/services/handoff';
import { putEntries } from '@/src/services/lists';
import { notePicks, pickOf, replaceSection, searchFor, showResults, stopWaiting } from '@/src/services/search';
import { queueCommand, rememberCommand, unqueueCommand } from '@/src/stores/commands';
import type { Destination } from '@/src/types';

export interface CommandContext {
  destination: Destination;
  /** The section of the results that this command tries again. */
  replacing?: Section;
  /** Runs the words past the tenth term, when the shopper asks for that from the results. False if refused. */
  runRest: (rest: string) => Promise<boolean>;
}

export interface Outcome {
  /** The words that were not acted on, for the text box. */
  leftover: string;
  notice: string | null;
}

/** The one path of every spoken or typed command, to the cart or to a list. */
export async function runCommand(command: Command, context: CommandContext): Promise<Outcome> {
  const refuse = (notice: string): Outcome => ({ leftover: command.raw, notice });
  const answer = (notice: string | null, leftover = ''): Outcome => ({ leftover, notice });
  if (command.raw.length > MAX_COMMAND_LENGTH) return refuse(t('command.tooLong', { limit: MAX_COMMAND_LENGTH }));

  const { intent } = parseCommand(command.raw);
  const asked = termsOf(command.raw);
  const terms = asked.slice(0, MAX_TERMS);
  const rest = asked.slice(MAX_TERMS).map(wordsOf).join(' mais ');
  const toCart = context.destination.kind === 'cart';
  const payHint = t(toCart ? 'command.payHint' : 'command.payInList');
  if (intent === 'pay' ? !toCart : intent === 'pay-hint') return answer(payHint);
  if (intent !== 'pay' && terms.length === 0) return refuse(t('command.noProduct'));
  if (toCart && !onlineManager.isOnline()) {
    queueCommand(command);
    return answer(t('command.queued'));
  }

  try {
    if (intent === 'pay') pay();
    else await shopFor(terms, command, rest, context);
  } catch (error) {
    return (intent === 'pay' ? answer : refuse)(t(`reason.${diagnose(error)}`));
  }
  unqueueCommand(command);
  rememberCommand(command);
  return answer(rest ? t('command.overflow', { limit: MAX_TERMS }) : null, rest);
}

/** On a list, a term that finds nothing, or cannot be searched now, is kept as text. */
async function find(terms: Term[], destination: Destination): Promise<Section[]> {
  if (destination.kind === 'cart') return searchFor(terms);

  const sections = await searchFor(terms).catch((error: unknown) => {
    if (!['offline', 'unreachable', 'timeout', 'catalogue-unavailable'].includes(diagnose(error))) throw error;
    return terms.map((term, termIndex) => ({ termIndex, term, matches: [], usual: null }));
  });
  const texts = sections
    .filter(({ matches }) => matches.length === 0)
    .map(({ term: { text, quantity, promoOnly } }) => ({
      sku: null,
      name: wordsOf({ text, promoOnly, quantity: 1 }),
      quantity,
    }));
  if (texts.length > 0) {
    const report = putEntries(destination.listId, texts);
    announceAddition({ ...report, note: report.note ?? t('added.asText', { count: texts.length }) });
  }
  return sections.filter(({ matches }) => matches.length > 0);
}

/** Searches, and then adds the one strong match or shows the results. */
async function shopFor(terms: Term[], { source: via }: Command, rest: string, context: CommandContext): Promise<void> {
  const { destination, replacing, runRest } = context;
  const askedFrom = screenInFront();
  const sections = await find(terms, destination);
  const [section] = sections;
  const choice = autoAdd(sections);
  const picks = section && choice ? [pickOf(destination, section, choice.product)] : [];

  if (replacing) {
    replaceSection(replacing, sections);
    notePicks(picks);
    if (choice) addTo(destination, [choice], via);
  } else if (choice) {
    const showOthers = (): void => {
      showResults(destination, { sections, via, picks });
      // The undo stays at hand, for a shopper who finds a better one.
      announceAddition(report);
    };
    const report = addTo(destination, [choice], via, [{ label: t('added.others'), run: showOthers }]);
  } else if (section) {
    const search = async (): Promise<void> => {
      if (await runRest(rest)) stopWaiting(waiting);
    };
    const waiting = { message: t('results.overflow', { limit: MAX_TERMS }), search };
    showResults(destination, { sections, via, waiting: rest ? waiting : undefined }, askedFrom);
  }
}
