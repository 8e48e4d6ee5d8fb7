import { useRef, useState } from 'react';
import { noteFailure } from '../services/errorLog';
import { skipRepeats } from '../utils/skipRepeats';

class Cancelled extends Error {}

/** One long job at a time, with its progress, Cancel and failure. `state` is what JobPrompt shows. */
export function useLongJob() {
  const [state, setState] = useState(null);
  const [once] = useState(skipRepeats);
  const isCancelled = useRef(false);

  /** `job(onProgress)` is stopped at its next report if the tailor cancels. */
  const run = (title, failureCode, job) =>
    once(async () => {
      isCancelled.current = false;
      const cancel = () => (isCancelled.current = true);
      let shown = -1;
      function onProgress(progress) {
        if (isCancelled.current) throw new Cancelled();
        // Drawing every step would slow the job that it shows.
        if (progress - shown >= 0.05) setState({ title, progress: (shown = progress), cancel });
      }
      try {
        onProgress(0);
        const result = await job(onProgress);
        setState(null);
        return result;
      } catch (error) {
        setState(error instanceof Cancelled ? null : { problem: noteFailure(error, failureCode) });
        return undefined;
      }
    });

  return { state, run, dismiss: () => setState(null) };
}
