import { changeUnits, undoUnits } from '@/core/lists/device/change';
import { momentsOf } from '@/core/lists/device/edits';
import { moveItem, recountItem, removeItem, restoreItem, rewordItem, setTicks } from '@/core/lists/device/items';
import { adoptList, createList, deleteList, renameList } from '@/core/lists/device/manage';
import { liveList, liveLists } from '@/core/lists/device/read';
import { applyReply, hasEditsToSend, syncRequest } from '@/core/lists/device/sync';

export const text = (name, quantity = 1) => ({ sku: null, name, quantity });
export const numbered = (prefix, count) => Array.from({ length: count }, (_, index) => `${prefix}${index}`);

let launches = 0;

/** Drives the rules as the app does. Items are free text, and belong to the list "week" unless another is named. */
export class Phone {
  lists = {};

  constructor(call, clock) {
    this.call = call;
    this.clock = clock;
    this.launch(this.lists);
  }

  /** Starts the app on what is stored. */
  launch(lists) {
    this.lists = lists;
    this.cursor = 0;
    this.moment = momentsOf(`launch${++launches}`, this.clock);
  }

  edit(change, ...values) {
    this.lists = change(this.lists, ...values, this.moment());
  }

  create = (name, listId = 'week') => this.edit(createList, listId, name);
  rename = (name, listId = 'week') => this.edit(renameList, listId, name);
  delete = (listId = 'week') => this.edit(deleteList, listId);
  adopt = (list) => this.edit(adoptList, list);
  tick = (name, checked = true, listId = 'week') => this.edit(setTicks, listId, [this.item(name, listId)?.id], checked);
  recount = (name, quantity, listId = 'week') => this.edit(recountItem, listId, this.item(name, listId)?.id, quantity);
  reword = (name, words, listId = 'week') => this.edit(rewordItem, listId, this.item(name, listId)?.id, words);
  move = (name, index, listId = 'week') => this.edit(moveItem, listId, this.item(name, listId)?.id, index);
  remove = (name, listId = 'week') => this.edit(removeItem, listId, this.item(name, listId)?.id);
  restore = (item, listId = 'week') => this.edit(restoreItem, listId, item);
  undo = (changed, listId = 'week') => this.edit(undoUnits, listId, changed);
  add = (wanted, listId) => this.change({ add: wanted.map((each) => (each.quantity ? each : text(each))) }, listId);

  change(units, listId = 'week') {
    const changed = changeUnits(this.lists, listId, units, this.moment());
    this.lists = changed.lists;
    return changed;
  }

  listNames = () => liveLists(this.lists).map(({ name }) => name);
  items = (listId = 'week') => liveList(this.lists, listId)?.items;
  item = (name, listId) => this.items(listId)?.find((item) => item.name === name);
  names = (listId = 'week') => this.items(listId).map(({ name }) => name);
  ticked = () => this.items().flatMap(({ name, checked }) => (checked ? name : []));

  /** Makes one call. Its reply is lost unless `receive` is called. */
  async send(skus = []) {
    const request = { ...syncRequest(this.lists, this.cursor, this.clock()), skus };
    const reply = await this.call(request);
    const receive = () => {
      this.lists = applyReply(this.lists, request, reply);
      this.cursor = reply.cursor;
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
    } while (calls.at(-1).reply.more || hasEditsToSend(this.lists));
    return calls;
  }
}

/** Syncs in the order given, and again so that the first hears from the last. */
export async function syncAll(...phones) {
  for (const phone of [...phones, ...phones]) await phone.sync();
}
