import { MAX_LIST_ITEMS, MAX_LIST_NAME, MAX_LISTS } from '@/core/lists/schema';
import { t } from '@/src/i18n';
import { showUndoable } from '@/src/presenter/toasts';
import type { ListProblem, Unticked } from '@/src/services/lists';

export function describeListProblem(problem: ListProblem): string {
  return t(`lists.problem.${problem}`, { name: MAX_LIST_NAME, lists: MAX_LISTS, items: MAX_LIST_ITEMS });
}

export const listsPresenters = {
  unticked: ({ count, undo }: Unticked): void => showUndoable(t('list.unticked', { count }), undo),
};
