import { addEntries, undoAddition } from '@/core/lists/add';
import { amendItem, moveItem, removeItem, restoreItem } from '@/core/lists/items';
import { createList, deleteList, renameList } from '@/core/lists/manage';
import { itemIdOf } from '@/core/lists/names';
import { liveList, liveLists } from '@/core/lists/read';
import { applyReply, needsAnotherCall, syncRequest } from '@/core/lists/sync';

export const text = (name, quantity = 1) => ({ sku: null, name, quantity });
export const numbered = (prefix, count) => Array.from({ length: count }, (_, index) => `${prefix}${index}`);
const idOf = (name) => itemIdOf(text(name));

/** Drives the rules as the app does. Items are free text, and belong to the list "week" unless another is named. */
export class Phone {
  lists = {};

  constructor(call, clock) {
    this.call = call;
    this.clock = clock;
  }

  edit(change, ...values) {
    this.lists = change(this.lists, ...values, this.clock());
  }

  create = (name, listId = 'week') => this.edit(createList, listId, name);
  rename = (name, listId = 'week') => this.edit(renameList, listId, name);
  delete = (listId = 'week') => this.edit(deleteList, listId);
  tick = (name, checked = true, listId = 'week') => this.edit(amendItem, listId, idOf(name), { checked });
  recount = (name, quantity, listId = 'week') => this.edit(amendItem, listId, idOf(name), { quantity });
  move = (name, index, listId = 'week') => this.edit(moveItem, listId, idOf(name), index);
  remove = (name, listId = 'week') => this.edit(removeItem, listId, idOf(name));
  restore = (item, listId = 'week') => this.edit(restoreItem, listId, item);
  undo = ({ added }, listId = 'week') => this.edit(undoAddition, listId, added);

  add(wanted, listId = 'week') {
    const entries = wanted.map((entry) => (typeof entry === 'string' ? text(entry) : entry));
    const addition = addEntries(this.lists, listId, entries, this.clock());
    this.lists = addition.lists;
    return addition;
  }

  listNames = () => liveLists(this.lists).map(({ name }) => name);
  items = (listId = 'week') => liveList(this.lists, listId).items;
  item = (name) => this.items().find((item) => item.name === name);
  names = (listId = 'week') => this.items(listId).map(({ name }) => name);
  ticked = () => this.items().flatMap(({ name, checked }) => (checked ? name : []));

  /** Makes one call. Its reply is lost unless `receive` is called. */
  async send(openListId) {
    const request = syncRequest(this.lists, this.clock(), openListId);
    const reply = await this.call(request);
    const receive = () => {
      this.lists = applyReply(this.lists, request, reply);
    };
    return { request, reply, receive };
  }

  /** Calls until nothing is left, and returns the calls. */
  async sync() {
    const calls = [];
    do {
      if (calls.length === 50) throw new Error('The sync does not end');
      calls.push(await this.send());
      calls.at(-1).receive();
    } while (needsAnotherCall(this.lists, calls.at(-1).reply));
    return calls;
  }
}

/** Syncs in the order given, and again so that the first hears from the last. */
export async function syncAll(...phones) {
  for (const phone of [...phones, ...phones]) await phone.sync();
}
