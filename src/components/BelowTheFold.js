import { useDeferredValue } from 'react';

/** Its children are drawn just after the first screenful, `unless` they are part of that. */
export default function BelowTheFold({ unless, children }) {
  return useDeferredValue(true, Boolean(unless)) && children;
}
