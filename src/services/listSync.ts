import { focusManager } from '@tanstack/react-query';
import pTimeout from 'p-timeout';
import { MINUTE_MS } from '@/core/durations';
import { liveList, skusOf } from '@/core/lists/device/read';
import { applyReply, hasEditsToSend, syncRequest } from '@/core/lists/device/sync';
import { MAX_LIST_ITEMS } from '@/core/lists/schema';
import { isTransient } from '@/core/refusal';
import { diagnose } from '@/src/logger';
import { call } from '@/src/services/backend';
import { useListsStore, useSyncStore } from '@/src/stores/lists';
import { keepListedProducts, listedProduct, rememberProducts } from '@/src/stores/products';
import { shopperId, useSessionStore } from '@/src/stores/session';

/** Long enough for a run of ticks to travel together. */
const AFTER_EDIT_MS = 400;
const WHILE_WATCHED_MS = 5_000;
/** After the last of these, edits wait for another edit, a look at the lists or a return to the app. */
const AFTER_FAILURES_MS = [5_000, 20_000, MINUTE_MS, 5 * MINUTE_MS];
const REFRESH_TIMEOUT_MS = 2_000;

/** Never stored, so the first call of each launch or shopper checks every list, and brings back any that was lost. */
let cursor = 0;
const skusToLookUp = new Set<string>();
let failures = 0;
let watchers = 0;
let timer: ReturnType<typeof setTimeout> | undefined;
let running: Promise<void> | undefined;
let isWanted = false;

function syncIn(milliseconds: number | undefined): void {
  clearTimeout(timer);
  if (milliseconds !== undefined) timer = setTimeout(() => void syncLists(), milliseconds);
}

async function callOnce(): Promise<void> {
  const lists = useListsStore.getState();
  // Products get a call of their own, so that no edit waits for the catalogue.
  const skus = hasEditsToSend(lists) ? [] : [...skusToLookUp].slice(0, MAX_LIST_ITEMS);
  const request = { ...syncRequest(lists, cursor, Date.now()), skus };
  const reply = await call('syncLists', request);
  useListsStore.setState((held) => applyReply(held, request, reply), true);
  cursor = reply.cursor;

  keepListedProducts([
    ...reply.products.map((product) => [product.sku, product] as const),
    ...reply.droppedSkus.map((sku) => [sku, null] as const),
  ]);
  rememberProducts(reply.products);
  for (const sku of reply.lists.flatMap(skusOf)) if (listedProduct(sku) === undefined) skusToLookUp.add(sku);
  for (const sku of skus) skusToLookUp.delete(sku);
  isWanted ||= reply.more || skusToLookUp.size > 0 || hasEditsToSend(useListsStore.getState());
}

function nextDelay(): number | undefined {
  const { failure } = useSyncStore.getState();
  // Such a failure would only happen again.
  if (failure && !isTransient(failure)) return undefined;
  if (watchers > 0 && focusManager.isFocused()) return WHILE_WATCHED_MS;
  return AFTER_FAILURES_MS[failures - 1];
}

async function callWhileWanted(): Promise<void> {
  do {
    isWanted = false;
    const failure = await callOnce().then(() => null, diagnose);
    // The shopper has changed, and the new one has had no failure.
    if (failure === 'interrupted' || !shopperId()) continue;
    failures = failure ? failures + 1 : 0;
    useSyncStore.setState({ failure });
  } while (isWanted && shopperId());
  running = undefined;
  syncIn(nextDelay());
}

/** Makes one call at a time, until nothing is left to do. A failure loses nothing, and goes to `useSyncStore`. */
export async function syncLists(): Promise<void> {
  if (!shopperId()) return;
  isWanted = true;
  await (running ??= callWhileWanted());
}

function syncWithProducts(listId: string): Promise<void> {
  for (const { sku } of liveList(useListsStore.getState(), listId)?.items ?? []) if (sku) skusToLookUp.add(sku);
  return syncLists();
}

/** Waits a moment for other phones' edits to a list, and for its products. Without them the phone's copy stands. */
export async function refreshList(listId: string): Promise<void> {
  await pTimeout(syncWithProducts(listId), { milliseconds: REFRESH_TIMEOUT_MS, message: false });
}

/** Keeps asking for other phones' edits, and gets an open list's products. Returns a function that stops it. */
export function watchLists(openListId?: string): () => void {
  watchers++;
  void (openListId ? syncWithProducts(openListId) : syncLists());
  return () => void watchers--;
}

function startAfresh(): void {
  clearTimeout(timer);
  cursor = 0;
  failures = 0;
  skusToLookUp.clear();
  useSyncStore.setState({ failure: null });
}

/** Syncs shortly after each edit, and from the start for each shopper. Returns a function that unsubscribes. */
export function syncAfterEdits(): () => void {
  const stops = [
    useListsStore.subscribe((lists) => {
      if (hasEditsToSend(lists)) syncIn(AFTER_EDIT_MS);
    }),
    useSessionStore.subscribe((session, before) => {
      if (session.shopper?.id !== before.shopper?.id) startAfresh();
    }),
    startAfresh,
  ];
  return () => stops.forEach((stop) => stop());
}
