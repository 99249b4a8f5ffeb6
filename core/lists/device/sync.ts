import { compacted } from '@/core/lists/device/edits';
import { isDeletedHere, isOverfull, syncProblem } from '@/core/lists/device/read';
import type { DeviceList, DeviceLists } from '@/core/lists/device/saved';
import { editOfKind, editsByItem, fieldsOf, indexed, inOrder, isUse, mergeItem } from '@/core/lists/merge';
import {
  type Edit,
  ITEM_FIELDS,
  type ListItem,
  LISTS_PER_CALL,
  type SyncReply,
  type SyncRequest,
  type Update,
  type Upload,
} from '@/core/lists/schema';

/** Deletions free the room and the names that other lists need. Refused lists take any places left. */
function turnOf(list: DeviceList): number {
  if (list.refusal) return 2;
  return isDeletedHere(list) ? 0 : 1;
}

function uploadOf({ id, name, createdAt, revision, items, edits }: DeviceList): Upload {
  const named = editsByItem(edits);
  return { id, name, createdAt, revision, edits, items: items.filter((item) => revision === 0 || named.has(item.id)) };
}

/** `cursor` is the last reply's, or 0 for the first call. */
export function syncRequest(lists: DeviceLists, cursor: number, now: number): SyncRequest {
  const all = Object.values(lists).filter(({ isDeletedElsewhere }) => !isDeletedElsewhere);
  return {
    sentAt: now,
    cursor,
    known: all.filter(({ revision }) => revision > cursor).map(({ id, revision }) => ({ id, revision })),
    changed: all
      .filter((list) => list.edits.length > 0 && !isOverfull(list))
      .sort((first, second) => turnOf(first) - turnOf(second) || first.createdAt - second.createdAt)
      .slice(0, LISTS_PER_CALL)
      .map(uploadOf),
    skus: [],
  };
}

/** Whether there are edits that the server has yet to see, and would take. */
export function hasEditsToSend(lists: DeviceLists): boolean {
  return Object.values(lists).some((list) => list.edits.length > 0 && !syncProblem(list));
}

/** `lists` are the phone's lists as they are now, with any edits made since `request` was sent. */
export function applyReply(lists: DeviceLists, request: SyncRequest, reply: SyncReply): DeviceLists {
  const next = new Map(Object.entries(lists));
  for (const sent of request.changed) {
    const list = next.get(sent.id);
    if (list) next.set(list.id, answered(list, sent, reply));
  }
  for (const update of reply.lists) next.set(update.id, rebased(next.get(update.id), update));
  for (const id of reply.deleted) {
    const list = next.get(id);
    // A list with unconfirmed edits stays until the server has weighed them against the deletion.
    if (!list || list.edits.length > 0 || list.isDeletedElsewhere) continue;
    if (request.changed.some((sent) => sent.id === id && isDeletedHere(sent))) next.delete(id);
    else next.set(id, { ...list, isDeletedElsewhere: true });
  }

  const untouched = next.size === Object.keys(lists).length && [...next].every(([id, list]) => lists[id] === list);
  return untouched ? lists : Object.fromEntries(next);
}

function answered(list: DeviceList, sent: Upload, { missing, refused }: SyncReply): DeviceList {
  if (missing.includes(list.id)) return { ...list, revision: 0 };
  const numberOf = ({ launchId, serial }: Edit): string => `${launchId} ${serial}`;
  const confirmed = new Set(sent.edits.map(numberOf));
  const since = list.edits.filter((edit) => !confirmed.has(numberOf(edit)));
  const refusal = refused.find(({ id }) => id === list.id)?.reason ?? null;
  if (!refusal) return { ...list, edits: since, refusal };
  // An edit made since may have cured the refusal, so it earns another try.
  return since.length === 0 && refusal !== list.refusal ? { ...list, refusal } : list;
}

/** The server's version, with the phone's unconfirmed edits on top. */
function rebased(list: DeviceList | undefined, { removed, ...latest }: Update): DeviceList {
  if (!list) return { ...latest, edits: [], refusal: null, isDeletedElsewhere: false };
  const items = indexed(list.items);
  const onServer = indexed(latest.items);
  const unconfirmed = editsByItem(list.edits);
  for (const id of new Set([...latest.items.map(({ id }) => id), ...(removed ?? list.items.map(({ id }) => id))])) {
    const item = withEdits(onServer.get(id), items.get(id), unconfirmed.get(id) ?? []);
    if (item) items.set(id, item);
    else items.delete(id);
  }
  // An added item that the server turns out to hold is merged now, and from here on is edited like any other.
  const edits = list.edits.flatMap((edit) =>
    edit.kind === 'addition' && onServer.has(edit.itemId) ? fieldsOf(edit).map((kind) => ({ ...edit, kind })) : edit,
  );
  const ordered = inOrder(items.values());
  return {
    ...latest,
    name: editOfKind(edits, 'rename') ? list.name : latest.name,
    items: ordered,
    edits: compacted(edits, ordered),
    refusal: list.refusal,
    isDeletedElsewhere: false,
  };
}

function withEdits(held: ListItem | undefined, shown: ListItem | undefined, edits: Edit[]): ListItem | undefined {
  if (!shown) return editOfKind(edits, 'removal') ? undefined : held;
  if (!held) return edits.some(isUse) ? shown : undefined;
  const item = mergeItem(held, shown, edits.flatMap(fieldsOf), Boolean(editOfKind(edits, 'addition')));
  // The object that the screen already has keeps its row from being drawn again.
  return ITEM_FIELDS.every((field) => shown[field] === item[field]) ? shown : item;
}
