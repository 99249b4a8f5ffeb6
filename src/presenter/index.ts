import { accountPresenters } from '@/src/presenter/account';
import { cartPresenters } from '@/src/presenter/cart';
import { announceChange } from '@/src/presenter/change';
import { commandPresenters } from '@/src/presenter/command';
import { handoffPresenters } from '@/src/presenter/handoff';
import { listeningPresenters } from '@/src/presenter/listening';
import { listsPresenters } from '@/src/presenter/lists';
import { inOneToast } from '@/src/presenter/toasts';

/** How each kind of outcome is shown. */
const presenters = {
  changed: announceChange,
  ...accountPresenters,
  ...cartPresenters,
  ...commandPresenters,
  ...handoffPresenters,
  ...listeningPresenters,
  ...listsPresenters,
};

/** What a service did, as a union that `kind` discriminates. */
export type Outcome = Parameters<(typeof presenters)[keyof typeof presenters]>[0];

function presentOne(outcome: Outcome): void {
  (presenters[outcome.kind] as (outcome: Outcome) => void)(outcome);
}

/** The one place where what the services did becomes toasts and navigation. */
export function present(outcome: (Outcome & { earlier?: Outcome[] }) | null): void {
  if (outcome?.earlier) inOneToast([...outcome.earlier, outcome], presentOne);
  else if (outcome) presentOne(outcome);
}
