import { useIsFocused } from '@react-navigation/native';
import { useDeferredValue } from 'react';

/** A screen that lies behind another gets the new value a moment later, so that it delays no tap on the one in front. */
export function useDeferredBehind<Value>(value: Value): Value {
  const deferred = useDeferredValue(value);
  return useIsFocused() ? value : deferred;
}
