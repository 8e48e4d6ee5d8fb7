import { useCallback, useLayoutEffect, useRef } from 'react';

/** A handler that keeps its identity, so that the memoized part it is given to does not render again. */
export function useStableCallback(callback) {
  const latest = useRef(callback);
  useLayoutEffect(() => {
    latest.current = callback;
  });
  return useCallback((...inputs) => latest.current(...inputs), []);
}
