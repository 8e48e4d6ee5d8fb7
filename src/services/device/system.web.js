import { Problem } from '../../rules/problems';

// Long enough for the page that this one replaces on a reload to let go.
const LOCK_WAIT_MS = 1500;

/** Only one tab can have the database open, so this tab holds a lock for as long as it lives. */
export function claimStorage() {
  return new Promise((resolve, reject) => {
    navigator.locks
      .request('register', { signal: AbortSignal.timeout(LOCK_WAIT_MS) }, () => {
        navigator.storage.persist();
        resolve();
        return new Promise(() => {});
      })
      .catch(() => reject(new Problem('otherTab')));
  });
}

export const reloadApp = async () => location.reload();

/** A page cannot open the browser's settings. */
export const openSystemSettings = null;

export const watchTimeZone = () => ({ isStale: () => false });

export function watchCrashes(onCrash) {
  window.onerror = (message, file, line, column, error) => void onCrash(error);
  window.onunhandledrejection = ({ reason }) => onCrash(reason);
}
