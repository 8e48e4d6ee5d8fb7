import { useState } from 'react';
import { useToast } from '../context/ToastContext';
import { useWords } from '../context/WordsContext';
import { noteFailure } from '../services/errorLog';
import { showProblem } from '../utils/show';
import { skipRepeats } from '../utils/skipRepeats';

/** Runs one action at a time, ignoring taps meanwhile, and says in a toast why it failed. */
export function useAttempt() {
  const { t } = useWords();
  const showToast = useToast();
  const [once] = useState(skipRepeats);
  const [isBusy, setBusy] = useState(false);

  const attempt = (action, failureCode = 'saveFailed') =>
    once(async () => {
      setBusy(true);
      try {
        await action();
      } catch (error) {
        showToast({ text: showProblem(t, noteFailure(error, failureCode)) });
      }
      setBusy(false);
    });

  return { attempt, isBusy };
}
