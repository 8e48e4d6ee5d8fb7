import { useEffect, useRef } from 'react';

/** Returns a ref for a list that goes back to its top whenever `view` changes. */
export function useTopOnChange(view) {
  const list = useRef(null);
  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [view]);
  return list;
}
