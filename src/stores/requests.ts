import { z } from 'zod';
import { create } from 'zustand';
import { idSchema } from '@/core/model';
import { edited, isUnanswered, type Edit } from '@/core/requests/collection';
import { requestSchema, type Requests } from '@/core/requests/schema';
import { waiting } from '@/core/requests/states';
import { createSavedStore } from '@/src/stores/saved';

export const useRequestsStore = createSavedStore('requests', z.record(idSchema, requestSchema));

/** The ids of the requests whose search or look-up the shopper is waiting for. */
export const usePendingStore = create<{ ids: readonly string[] }>(() => ({ ids: [] }));

export const currentRequests = (): Requests => useRequestsStore.getState();

export function editRequests(edit: Edit): void {
  useRequestsStore.setState(edited(currentRequests(), edit), true);
}

/** Takes in another owner's unanswered requests. They are searched again, so that their cards are this shopper's. */
export function adoptRequests(requests: Requests): void {
  const put = Object.values(requests)
    .filter(isUnanswered)
    .map((request) =>
      request.state === 'open' ? waiting(request.term, request, request.position, request.id) : request,
    );
  editRequests({ put });
}
