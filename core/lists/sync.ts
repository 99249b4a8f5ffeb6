import { bounded } from '@/core/lists/edits';
import { indexed, merge } from '@/core/lists/merge';
import { isDeleted, isOverfull, liveList, skusOf, syncProblem } from '@/core/lists/read';
import {
  type DeviceList,
  type DeviceLists,
  type List,
  type ListItem,
  listItemSchema,
  LISTS_PER_CALL,
  MAX_LIST_ITEMS,
  type SyncReply,
  type SyncRequest,
} from '@/core/lists/schema';

/** Deletions free the room and the names that other lists need. Refused lists take any places left. */
function turnOf(list: DeviceList): number {
  if (list.refusal) return 2;
  return isDeleted(list) ? 0 : 1;
}

/** With `openListId`, the reply also has that list's products, changed or not. */
export function syncRequest(lists: DeviceLists, now: number, openListId?: string): SyncRequest {
  const all = Object.values(lists);
  const open = openListId && liveList(lists, openListId);
  return {
    sentAt: now,
    changed: all
      .filter((list) => list.edits.length > 0 && !isOverfull(list))
      .sort((first, second) => turnOf(first) - turnOf(second) || first.createdAt - second.createdAt)
      .slice(0, LISTS_PER_CALL)
      .map(({ format, lastSerial, refusal, ...copy }) => copy),
    known: all.filter(({ revision }) => revision > 0).map(({ id, revision }) => ({ id, revision })),
    skus: open ? skusOf(open).slice(0, MAX_LIST_ITEMS) : [],
  };
}

/** `lists` are the phone's lists as they are now, with any edits made since `request` was sent. */
export function applyReply(lists: DeviceLists, request: SyncRequest, reply: SyncReply): DeviceLists {
  const next = new Map(Object.entries(lists));
  const refused = indexed(reply.refused);

  for (const sent of request.changed) {
    const list = next.get(sent.id);
    if (!list) continue;
    const lastSent = Math.max(...sent.edits.map(({ serial }) => serial));
    const since = list.edits.filter(({ serial }) => serial > lastSent);
    const refusal = refused.get(list.id)?.reason ?? null;
    if (!refusal) next.set(list.id, { ...list, edits: since, refusal });
    // An edit made since may have cured the refusal, so it earns another try.
    else if (since.length === 0 && refusal !== list.refusal) next.set(list.id, { ...list, refusal });
  }
  for (const latest of reply.lists) {
    const list = next.get(latest.id);
    const fresh: DeviceList = { ...latest, format: 1, copyId: reply.copyId, edits: [], lastSerial: 0, refusal: null };
    next.set(latest.id, list ? rebased(list, latest) : fresh);
  }
  // A list with unconfirmed edits stays until the server has weighed them against the deletion.
  for (const id of reply.deleted) if (next.get(id)?.edits.length === 0) next.delete(id);

  const untouched = next.size === Object.keys(lists).length && [...next].every(([id, list]) => lists[id] === list);
  return untouched ? lists : Object.fromEntries(next);
}

/** Whether to call again at once. `lists` is what `applyReply` returned. */
export function needsAnotherCall(lists: DeviceLists, reply: SyncReply): boolean {
  return reply.more || Object.values(lists).some((list) => list.edits.length > 0 && !syncProblem(list));
}

/** The server's version, with the phone's unconfirmed edits on top. */
function rebased(list: DeviceList, latest: List): DeviceList {
  const { name, items } = merge(latest, list, list.edits);
  const shown = indexed(list.items);
  const onServer = indexed(latest.items);
  const edits = list.edits.map((edit) => ({ ...edit, isNew: edit.itemId !== null && !onServer.has(edit.itemId) }));
  return {
    ...list,
    ...latest,
    name,
    items: items.map((item) => reused(item, shown.get(item.id))),
    edits: bounded(edits, items),
  };
}

const itemFields = listItemSchema.keyof().options;

/** Keeps the object that the screen already has when nothing in it changed, so that its row is not drawn again. */
function reused(item: ListItem, shown: ListItem | undefined): ListItem {
  return shown && itemFields.every((field) => shown[field] === item[field]) ? shown : item;
}
