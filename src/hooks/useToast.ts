import { useIsFocused } from '@react-navigation/native';
import { dismissToast, useToastStore } from '@/src/stores/toast';
import type { Toast } from '@/src/types';

/** The current toast, for the screen that is in front. */
export function useToast(): { toast: Toast | null; dismiss: () => void } {
  const isFocused = useIsFocused();
  return { toast: useToastStore(({ toast }) => (isFocused ? toast : null)), dismiss: dismissToast };
}
