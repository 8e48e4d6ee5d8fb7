import { useToast } from '../context/ToastContext';
import { useWords } from '../context/WordsContext';
import { tick } from '../services/device/feedback';
import { undo } from '../services/register/undo';
import { useAttempt } from './useAttempt';
import { useWrite } from './useWrite';

/** Like `useWrite`, for a task that resolves to undo steps. The bar says `text`, and offers Undo. */
export function useUndoableWrite() {
  const { t } = useWords();
  const write = useWrite();
  const showToast = useToast();
  const { attempt } = useAttempt();

  async function takeBackSteps(steps) {
    await write((tx) => undo(tx, steps));
    showToast({ text: t('moves.undone') });
  }

  return async (task, text) => {
    const steps = await write(task);
    tick();
    if (steps) showToast({ text, onUndo: () => attempt(() => takeBackSteps(steps)) });
  };
}
