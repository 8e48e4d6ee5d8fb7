import { readPayment } from '../../rules/money';
import { isMoveNeeded, MOVES, standingAt } from '../../rules/status';
import { dayOf } from '../../utils/days';
import { requireOrder } from './orders';
import { addEvent } from './timeline';

async function pay(sql, order, typedAmount) {
  const amount = readPayment(typedAmount, order);
  await sql.update('orders', order.id, {
    advancePaid: order.advancePaid + amount,
    updatedAt: sql.now,
  });
  await addEvent(sql, order.id, 'paid', { amount });
}

export const receivePayment = async (sql, id, typedAmount) =>
  pay(sql, await requireOrder(sql, id), typedAmount);

/**
 * Makes one of `MOVES`, with the money handed over at that moment if there was any.
 * Resolves to false if the move had been made already, in which case nothing changes.
 */
export async function moveOrder(sql, id, move, typedAmount = null) {
  const order = await requireOrder(sql, id);
  if (!isMoveNeeded(order, MOVES[move])) return false;
  if (typedAmount !== null) await pay(sql, order, typedAmount);
  await sql.update('orders', id, {
    ...standingAt(order, MOVES[move].to, sql.now),
    updatedAt: sql.now,
  });
  // Both days are kept, so that no later edit or change of time zone can turn late into on time.
  const note = move === 'done' ? { promised: order.deliveryDate, finished: dayOf(sql.now) } : {};
  await addEvent(sql, id, move, note);
  return true;
}
