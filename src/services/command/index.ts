import { clausesOf } from '@/core/command/clauses';
import { MAX_COMMAND_LENGTH, parseCommand, termsOf } from '@/core/command/parse';
import type { Command } from '@/core/model';
import { isUnanswered } from '@/core/requests/collection';
import { ask } from '@/src/services/command/ask';
import { mayBeTalk, type CommandContext } from '@/src/services/command/context';
import { addUsuals, pickCard, removeNamed, shownChecklist, undoLast } from '@/src/services/command/followUps';
import { recountLast, refineLast } from '@/src/services/command/revisions';
import { pay } from '@/src/services/handoff';
import { declined, type CommandOutcome } from '@/src/services/requests/outcomes';
import { rememberCommand } from '@/src/stores/commands';
import { useVisitStore } from '@/src/stores/visit';

function payFor(command: Command, { destination, followsTalk }: CommandContext): CommandOutcome {
  if (destination.kind === 'list') return declined('pay-in-list');
  if (followsTalk) return declined('pay-hint');
  rememberCommand(command);
  return pay({ hasOpenSections: shownChecklist(destination)?.sections.some(isUnanswered) });
}

async function runClause(command: Command, context: CommandContext): Promise<CommandOutcome> {
  const { destination } = context;
  useVisitStore.setState({ look: null });
  if (context.isCutShort) return ask(termsOf(command.raw), command, context);

  const parsed = parseCommand(command.raw);
  switch (parsed.intent) {
    case 'add':
      return ask(parsed.terms, command, context);
    case 'refine':
      return refineLast(destination, parsed.qualifier) ?? ask(parsed.terms, command, context);
    case 'set-quantity':
      return recountLast(destination, command.source, { to: parsed.quantity });
    case 'raise-quantity':
      return recountLast(destination, command.source, { by: parsed.quantity });
    case 'remove':
      return removeNamed(destination, command.source, parsed.terms);
    case 'undo':
      return undoLast();
    case 'pick':
      return pickCard(destination, parsed.position);
    case 'usuals':
      return addUsuals(destination);
    case 'done':
      return { kind: 'done' };
    case 'pay':
      return payFor(command, context);
    case 'pay-hint':
      return declined(destination.kind === 'list' ? 'pay-in-list' : 'pay-hint');
    case 'other':
      return mayBeTalk(command.raw, context) ? { kind: 'overheard' } : declined('not-a-request');
  }
}

/**
 * The one path of every spoken or typed command, to the cart or to a list. It never throws. Where a follow-up is joined
 * to something else ("tira o leite e põe ovos"), it gives the last clause's outcome with the `earlier` ones.
 */
export async function runCommand(
  command: Command,
  context: CommandContext,
): Promise<CommandOutcome & { earlier?: CommandOutcome[] }> {
  if (command.raw.length > MAX_COMMAND_LENGTH) return declined('too-long');
  const clauses = clausesOf(command.raw);
  const last = clauses.length > 1 && clauses.pop();
  if (!last) return runClause(command, context);

  const earlier: CommandOutcome[] = [];
  for (const raw of clauses) earlier.push(await runClause({ ...command, raw }, context));
  return { ...(await runClause({ ...command, raw: last }, context)), earlier };
}
