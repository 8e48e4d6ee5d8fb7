import { dayOf, daysBetween } from '../utils/days';
import { Problem } from './problems';

export const STATUSES = ['pending', 'done', 'delivered'];

/** Every allowed move, by the type of the event that it adds. */
export const MOVES = {
  done: { from: 'pending', to: 'done' },
  reopened: { from: 'done', to: 'pending' },
  delivered: { from: 'done', to: 'delivered' },
};

/** An order's status and timestamps once it stands at `status`. */
export const standingAt = (order, status, now) => ({
  status,
  completedAt: status === 'pending' ? null : (order.completedAt ?? now),
  deliveredAt: status === 'delivered' ? (order.deliveredAt ?? now) : null,
});

/** False for a repeat of a move that has been made. Throws for a move that is not allowed. */
export function isMoveNeeded(order, { from, to }) {
  if (order.status === to) return false;
  if (order.status !== from) throw new Problem('moveRefused');
  return true;
}

/** The edit form is the one way back from delivered, and moves no other order. */
export function statusAfterEdit(order, wanted = order.status) {
  const isAllowed =
    order.status === 'delivered' ? STATUSES.includes(wanted) : wanted === order.status;
  if (!isAllowed) throw new Problem('moveRefused');
  return wanted;
}

export const daysLate = (order, today) =>
  order.status === 'pending' && order.deliveryDate < today
    ? daysBetween(order.deliveryDate, today)
    : 0;

/** Never negative, even if the clock was set back since. */
export const daysWaiting = (order, today) =>
  Math.max(0, daysBetween(dayOf(order.completedAt), today));
