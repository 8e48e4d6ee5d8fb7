import { useQueryClient } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { useRegister } from '../context/RegisterContext';
import { useToast } from '../context/ToastContext';
import { useWords } from '../context/WordsContext';
import { MOVES } from '../rules/status';
import { tick } from '../services/device/feedback';
import { noteFailure } from '../services/errorLog';
import { moveOrder } from '../services/register/orderStatus';
import { undo } from '../services/register/undo';
import { showOrderName, showProblem } from '../utils/show';
import { skipRepeats } from '../utils/skipRepeats';
import { useStableCallback } from './useStableCallback';

const SETTLE_MS = 900;
const NONE_MOVED = {};

/**
 * The one-tap change between pending and done, for every screen that offers it.
 * From a tap until the taps stop, `isHolding` tells the screen to keep its rows where they are, so
 * that nothing slides under a finger, and `moved` holds the new status of each tapped order.
 * A long list gives `refreshRow`, and is then not read again.
 */
export function useStatusMoves(refreshRow) {
  const { t } = useWords();
  const { register } = useRegister();
  const queryClient = useQueryClient();
  const showToast = useToast();
  const [isHolding, setHolding] = useState(false);
  const [moved, setMoved] = useState(NONE_MOVED);
  const [once] = useState(skipRepeats);
  const timer = useRef(null);

  function settleSoon() {
    clearTimeout(timer.current);
    timer.current = setTimeout(() => {
      if (once.isRunning() || queryClient.isFetching()) return settleSoon();
      setHolding(false);
      setMoved(NONE_MOVED);
    }, SETTLE_MS);
  }

  async function refresh(id) {
    queryClient.invalidateQueries({ refetchType: 'none' });
    await refreshRow?.(id);
    await queryClient.refetchQueries({ type: 'active', stale: true });
  }

  /** The row, the counts and the bar change in one render, once the write is on disk. */
  const change = (order, status, task, toastFor) =>
    once(async () => {
      try {
        const steps = await register.write(task);
        tick();
        setHolding(true);
        await refresh(order.id);
        setMoved((current) => ({ ...current, [order.id]: status }));
        showToast(toastFor(steps));
      } catch (error) {
        showToast({ text: showProblem(t, noteFailure(error, 'saveFailed')) });
      }
      settleSoon();
    }, order.id);

  const toggle = useStableCallback((order) => {
    const [move, back] = order.status === 'pending' ? ['done', 'reopened'] : ['reopened', 'done'];
    const said = (type) => ({ text: t(`moves.${type}`, { order: showOrderName(t, order) }) });
    const takeBackMove = (steps) =>
      change(
        order,
        order.status,
        (tx) => undo(tx, steps),
        () => said(back),
      );
    // The rows must not settle between this tap and its write.
    clearTimeout(timer.current);
    return change(
      order,
      MOVES[move].to,
      (tx) => moveOrder(tx, order.id, move),
      (steps) => ({ ...said(move), onUndo: steps && (() => takeBackMove(steps)) }),
    );
  });

  return { isHolding, moved, toggle };
}

/** Returns the rows as they were when the taps began, unless the user has changed `view` since. */
export function useSteadyRows(rows, isHolding, view) {
  const [steady, setSteady] = useState({ rows, view });
  if (!isHolding && (steady.rows !== rows || steady.view !== view)) setSteady({ rows, view });
  return isHolding && steady.view === view ? steady.rows : rows;
}
