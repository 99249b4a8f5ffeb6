import { create } from 'zustand';
import type { Destination } from '@/core/destination';
import { MINUTE_MS } from '@/core/durations';
import type { Product } from '@/core/model';
import type { Undo } from '@/src/types';

/** What a follow-up such as "anular" or "mais um" refers to. */
interface Recall {
  change: { description: string; undo: () => ReturnType<Undo> | void };
  /** The last thing asked for or added. It has a request, a product or both. */
  subject: { destination: Destination; requestId?: string; product?: Product };
}

type Stamped = { [Key in keyof Recall]?: { value: Recall[Key]; at: number } };

const useRecallStore = create<Stamped>(() => ({}));

export function remember<Key extends keyof Recall>(key: Key, value: Recall[Key]): void {
  useRecallStore.setState({ [key]: { value, at: Date.now() } });
}

/** "The last" reaches back a minute. */
export function recall<Key extends keyof Recall>(key: Key): Recall[Key] | undefined {
  const stamped: Stamped[Key] = useRecallStore.getState()[key];
  return stamped && Date.now() - stamped.at <= MINUTE_MS ? stamped.value : undefined;
}

export function forgetLast(): void {
  useRecallStore.setState({}, true);
}
