import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../context/ToastContext';
import { asProblem } from '../rules/problems';
import { showProblem } from '../utils/show';

/** Runs one action at a time, ignoring taps meanwhile, and says in a toast why it failed. */
export function useAttempt() {
  const { t } = useTranslation();
  const showToast = useToast();
  const running = useRef(false);
  const [isBusy, setBusy] = useState(false);

  async function attempt(action, failureCode = 'saveFailed') {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    try {
      await action();
    } catch (error) {
      showToast({ text: showProblem(t, asProblem(error, failureCode)) });
    } finally {
      running.current = false;
      setBusy(false);
    }
  }

  return { attempt, isBusy };
}
