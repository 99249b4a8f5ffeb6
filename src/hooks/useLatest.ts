import { useCallback, useEffect, useRef } from 'react';

/** One function for the component's whole life, which runs the latest `callback`. */
export function useLatest<Input>(callback: (input: Input) => void): (input: Input) => void {
  const latest = useRef(callback);
  useEffect(() => {
    latest.current = callback;
  });
  return useCallback((input) => latest.current(input), []);
}
