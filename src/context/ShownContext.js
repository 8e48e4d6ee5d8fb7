import { useQueryClient } from '@tanstack/react-query';
import { createContext, useCallback, useContext, useEffect, useLayoutEffect, useRef } from 'react';

const ShownContext = createContext(null);

/** Returns a function that says whether the screen is in front. Covering it renders nothing again. */
export const useIsShown = () => useContext(ShownContext);

const OUTDATED = { type: 'active', predicate: (query) => query.isStaleByTime(Infinity) };

/** A covered screen keeps what it has, and looks again when it is shown if anything was written. */
export default function ShownProvider({ isShown, children }) {
  const queryClient = useQueryClient();
  const latest = useRef(isShown);

  useLayoutEffect(() => {
    latest.current = isShown;
  });

  useEffect(() => {
    if (isShown) queryClient.refetchQueries(OUTDATED, { cancelRefetch: false });
  }, [isShown, queryClient]);

  return <ShownContext value={useCallback(() => latest.current, [])}>{children}</ShownContext>;
}
