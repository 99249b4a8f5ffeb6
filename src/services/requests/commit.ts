import { inverse } from '@/core/requests/collection';
import { answersOf } from '@/core/requests/states';
import type { Step } from '@/core/requests/steps';
import { changeCart } from '@/src/services/cart';
import type { Changed } from '@/src/services/change';
import { contentsOf, unitsHeld } from '@/src/services/destination';
import { changeList, putTextOnList } from '@/src/services/lists';
import { remember } from '@/src/stores/recall';
import { currentRequests, editRequests } from '@/src/stores/requests';
import type { Undo } from '@/src/types';

export interface Committed extends Changed {
  undo: Undo;
}

const UNCHANGED: Changed = { kind: 'changed', added: [], taken: [], capped: [], unfit: [], undo: () => {} };

function changeDestination({ destination, via, add = [], take = [], texts = [] }: Step): Changed {
  if (add.length + take.length + texts.length === 0) return UNCHANGED;
  if (destination.kind === 'cart') return changeCart({ add, take }, via);
  return texts.length > 0 ? putTextOnList(destination.listId, texts) : changeList(destination.listId, { add, take });
}

/** Makes a step happen. A request whose product or text found no room stays as it was. */
export function commit(step: Step): Committed {
  const changed = changeDestination(step);
  const { destination, add, texts, put = [], drop = [] } = step;
  const contents = contentsOf(destination);
  const edit = {
    put: put.filter((request) =>
      answersOf(request)
        .slice(-1)
        .every(({ sku }) => unitsHeld(contents, sku) > 0),
    ),
    drop: drop.filter((_, index) => !changed.unfit.some(({ name }) => name === texts?.[index]?.name)),
  };
  const back = inverse(currentRequests(), edit);
  editRequests(edit);

  const product = add?.at(-1)?.product;
  if (product) remember('subject', { destination, product, requestId: edit.put.at(-1)?.id });
  const undo: Undo = () => {
    changed.undo();
    editRequests(back);
    return () => commit(step).undo;
  };
  return { ...changed, undo };
}

/** One undo for steps that followed each other. It also takes in those that join the list before it is used. */
export function undoAll(undos: readonly Undo[]): Undo {
  return () => {
    const redos = [...undos].reverse().map((undo) => undo());
    return () => undoAll(redos.reverse().map((redo) => redo()));
  };
}
