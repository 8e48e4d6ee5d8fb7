import { parsePayment } from '../../rules/money';
import { isMoveNeeded, MOVES, standingAt } from '../../rules/status';
import { dayOf } from '../../utils/days';
import { requireOrder } from './orders';
import { addEvent } from './timeline';

async function pay(tx, order, typedAmount) {
  const amount = parsePayment(typedAmount, order);
  await tx.sql.update('orders', order.id, {
    advancePaid: order.advancePaid + amount,
    updatedAt: tx.now,
  });
  await addEvent(tx, order.id, 'paid', { amount });
}

export const receivePayment = async (tx, id, typedAmount) =>
  pay(tx, await requireOrder(tx.sql, id), typedAmount);

/**
 * Makes one of `MOVES`, with the money handed over at that moment if there was any.
 * Resolves to false if the move had been made already, in which case nothing changes.
 */
export async function moveOrder(tx, id, move, typedAmount = null) {
  const order = await requireOrder(tx.sql, id);
  if (!isMoveNeeded(order, MOVES[move])) return false;
  if (typedAmount !== null) await pay(tx, order, typedAmount);
  await tx.sql.update('orders', id, {
    ...standingAt(order, MOVES[move].to, tx.now),
    updatedAt: tx.now,
  });
  // Both days are kept, so that no later edit or change of time zone can turn late into on time.
  const note = move === 'done' ? { promised: order.deliveryDate, finished: dayOf(tx.now) } : {};
  await addEvent(tx, id, move, note);
  return true;
}
