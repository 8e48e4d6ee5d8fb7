import { useQueryClient } from '@tanstack/react-query';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../context/ToastContext';
import { asProblem } from '../rules/problems';
import { MOVES } from '../rules/status';
import { tick } from '../services/device/feedback';
import { moveOrder } from '../services/register/orderStatus';
import { showOrderName, showProblem } from '../utils/show';
import { useWrite } from './useWrite';

const SETTLE_MS = 900;

/**
 * The one-tap change between pending and done, for every screen that offers it.
 * From a tap until the taps stop, `moved` holds the new status of each order that was tapped, and
 * the screen keeps its rows where they are, so that nothing slides under a finger.
 */
export function useStatusMoves() {
  const { t } = useTranslation();
  const write = useWrite();
  const queryClient = useQueryClient();
  const showToast = useToast();
  const [moved, setMoved] = useState(null);
  const writing = useRef(new Set());
  const timer = useRef(null);

  const toggle = useCallback(
    (order) => {
      function settleSoon() {
        clearTimeout(timer.current);
        timer.current = setTimeout(() => {
          if (writing.current.size > 0 || queryClient.isFetching()) settleSoon();
          else setMoved(null);
        }, SETTLE_MS);
      }

      async function move(type, undoType) {
        if (writing.current.has(order.id)) return;
        writing.current.add(order.id);
        setMoved((current) => current ?? {});
        try {
          await write((sql) => moveOrder(sql, order.id, type));
          setMoved((current) => ({ ...current, [order.id]: MOVES[type].to }));
          tick();
          const text = t(`moves.${type}`, { order: showOrderName(t, order) });
          showToast({ text, onUndo: undoType && (() => move(undoType)) });
        } catch (error) {
          showToast({ text: showProblem(t, asProblem(error, 'saveFailed')) });
        } finally {
          writing.current.delete(order.id);
          settleSoon();
        }
      }

      return order.status === 'pending' ? move('done', 'reopened') : move('reopened', 'done');
    },
    [queryClient, showToast, t, write],
  );

  return { moved, toggle };
}

/** Returns the rows as they were when the taps began, unless the user has changed `view` since. */
export function useSteadyRows(rows, moved, view) {
  const [steady, setSteady] = useState({ rows, view });
  if (!moved && (steady.rows !== rows || steady.view !== view)) setSteady({ rows, view });
  return moved && steady.view === view ? steady.rows : rows;
}
