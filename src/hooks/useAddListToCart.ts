import { useState } from 'react';
import { useTask, type Task } from '@/src/hooks/useTask';
import { present } from '@/src/presenter';
import { addListToCart } from '@/src/services/requests/fromList';

/** "Add all to cart", and the names of what it last found no room for. */
export function useAddListToCart(listId: string): Task & { leftOut: string[] } {
  const [leftOut, setLeftOut] = useState<string[]>([]);
  const task = useTask(async () => {
    const outcome = await addListToCart(listId);
    setLeftOut(outcome.leftOut);
    present(outcome);
  });
  return { ...task, leftOut };
}
