import { useQueryClient } from '@tanstack/react-query';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../context/ToastContext';
import { MOVES } from '../rules/status';
import { tick } from '../services/device/feedback';
import { noteFailure } from '../services/errorLog';
import { moveOrder } from '../services/register/orderStatus';
import { showOrderName, showProblem } from '../utils/show';
import { skipRepeats } from '../utils/skipRepeats';
import { useWrite } from './useWrite';

const SETTLE_MS = 900;
const REFRESH_WAIT_MS = 100;
const NONE_MOVED = {};

/** Lets the row, the counts and the toast change in one render, unless a long list is being read. */
const refreshed = (queryClient) =>
  Promise.race([
    queryClient.refetchQueries({ type: 'active', stale: true }, { cancelRefetch: false }),
    new Promise((resolve) => setTimeout(resolve, REFRESH_WAIT_MS)),
  ]);

/**
 * The one-tap change between pending and done, for every screen that offers it.
 * From a tap until the taps stop, `isHolding` tells the screen to keep its rows where they are, so
 * that nothing slides under a finger, and `moved` holds the new status of each tapped order.
 */
export function useStatusMoves() {
  const { t } = useTranslation();
  const write = useWrite();
  const queryClient = useQueryClient();
  const showToast = useToast();
  const [isHolding, setHolding] = useState(false);
  const [moved, setMoved] = useState(NONE_MOVED);
  const [once] = useState(skipRepeats);
  const timer = useRef(null);

  const toggle = useCallback(
    (order) => {
      function settleSoon() {
        clearTimeout(timer.current);
        timer.current = setTimeout(() => {
          if (once.isRunning() || queryClient.isFetching()) return settleSoon();
          setHolding(false);
          setMoved(NONE_MOVED);
        }, SETTLE_MS);
      }

      const move = (type, undoType) => once(() => makeMove(type, undoType), order.id);

      async function makeMove(type, undoType) {
        setHolding(true);
        try {
          await write((tx) => moveOrder(tx, order.id, type));
          tick();
          await refreshed(queryClient);
          setMoved((current) => ({ ...current, [order.id]: MOVES[type].to }));
          const text = t(`moves.${type}`, { order: showOrderName(t, order) });
          showToast({ text, onUndo: undoType && (() => move(undoType)) });
        } catch (error) {
          showToast({ text: showProblem(t, noteFailure(error, 'saveFailed')) });
        } finally {
          settleSoon();
        }
      }

      return order.status === 'pending' ? move('done', 'reopened') : move('reopened', 'done');
    },
    [once, queryClient, showToast, t, write],
  );

  return { isHolding, moved, toggle };
}

/** Returns the rows as they were when the taps began, unless the user has changed `view` since. */
export function useSteadyRows(rows, isHolding, view) {
  const [steady, setSteady] = useState({ rows, view });
  if (!isHolding && (steady.rows !== rows || steady.view !== view)) setSteady({ rows, view });
  return isHolding && steady.view === view ? steady.rows : rows;
}
