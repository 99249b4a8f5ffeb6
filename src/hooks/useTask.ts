import { useMutation } from '@tanstack/react-query';
import { showFailure } from '@/src/presenter/toasts';

export interface Task {
  run: () => void;
  busy: boolean;
}

/** Work behind a button: it runs once at a time, shows progress, and says in a toast why it failed. */
export function useTask(work: () => Promise<unknown>): Task {
  const { mutate, isPending } = useMutation({ mutationFn: work, onError: showFailure });
  return { run: () => (isPending ? undefined : mutate()), busy: isPending };
}
