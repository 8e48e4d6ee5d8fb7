import { rest } from './rests';

const LONGEST_RUN_MS = 12;

/**
 * Wraps the progress callback of a long job, so that awaiting it lets taps and drawing through.
 * On a phone, files and digests answer at once, and would otherwise hold the thread to the end.
 */
export function paced(onProgress = () => {}) {
  let since = performance.now();
  return async (done) => {
    if (performance.now() - since < LONGEST_RUN_MS) return;
    await onProgress(done);
    await rest(0);
    since = performance.now();
  };
}

/** The progress callback for the part of a job between two fractions of it. */
export const during = (onProgress, from, to) => (done) => onProgress(from + (to - from) * done);
