/** NetInfo listens only for a change in the kind of connection, which a browser need not report. */
export function whenConnected(listener) {
  addEventListener('online', listener);
  return () => removeEventListener('online', listener);
}
