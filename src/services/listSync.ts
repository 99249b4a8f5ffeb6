import { hasUnsynced } from '@/core/lists/read';
import { applyReply, needsAnotherCall, syncRequest } from '@/core/lists/sync';
import { isTransient } from '@/core/refusal';
import { diagnose } from '@/src/logger';
import { call } from '@/src/services/backend';
import { editLists, useListsStore } from '@/src/stores/lists';
import { rememberProducts } from '@/src/stores/products';
import { shopperId } from '@/src/stores/session';

/** Long enough for a run of ticks to travel together. */
const AFTER_EDIT_MS = 400;
const AFTER_FAILURE_MS = 20_000;

let timer: ReturnType<typeof setTimeout> | undefined;
let isRunning = false;
let isWanted = false;
let listToPrice: string | undefined;

function syncIn(milliseconds: number): void {
  clearTimeout(timer);
  timer = setTimeout(() => void syncLists(), milliseconds);
}

/** Any other failure would only happen again. It waits for the next edit, or the next return to the app. */
function retryIfTransient(error: unknown): void {
  if (isTransient(diagnose(error))) syncIn(AFTER_FAILURE_MS);
}

async function syncOnce(): Promise<void> {
  const request = syncRequest(useListsStore.getState(), Date.now(), listToPrice);
  isWanted = false;
  listToPrice = undefined;
  const reply = await call('syncLists', request);
  editLists((lists) => applyReply(lists, request, reply));
  rememberProducts(reply.products, reply.droppedSkus);
  isWanted ||= needsAnotherCall(useListsStore.getState(), reply);
}

/** Runs one call at a time, until nothing is left to do. An opened list also gets today's products. */
export async function syncLists(openedListId?: string): Promise<void> {
  isWanted = true;
  listToPrice = openedListId ?? listToPrice;
  if (isRunning) return;
  isRunning = true;
  // A failed sync loses nothing: the edits stay on the device for the next one.
  while (isWanted && shopperId()) await syncOnce().catch(retryIfTransient);
  isRunning = false;
}

/** Fetches other phones' edits to a list, and its products. It never fails: the phone's copy then stands. */
export async function refreshList(listId: string): Promise<void> {
  await syncLists(listId);
}

/** Syncs shortly after each edit. Returns a function that unsubscribes. */
export function syncAfterEdits(): () => void {
  const unsubscribe = useListsStore.subscribe((lists) => {
    if (hasUnsynced(lists)) syncIn(AFTER_EDIT_MS);
  });
  return () => {
    unsubscribe();
    clearTimeout(timer);
  };
}
