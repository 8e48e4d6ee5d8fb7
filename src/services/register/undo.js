import { Problem } from '../../rules/problems';
import { pick } from '../../utils/collections';
import { isSame } from '../../utils/paths';
import { changeOrder } from './orderRecord';
import { listStanding, strikeOut } from './payments';
import { addEvent } from './timeline';

const RESTORED = ['status', 'completedAt', 'deliveredAt', 'totalPrice', 'discount', 'piecesTaken'];

/** An order with what a move needs and Undo restores, and the number of its `lastEvent`. */
export async function requireStanding(sql, id) {
  const order = await sql.first(
    `SELECT id, deliveryDate, quantity, advancePaid, ${RESTORED},
       (SELECT max(sequence) FROM orderEvent WHERE orderId = $id) AS lastEvent
     FROM orders WHERE id = $id`,
    { id },
  );
  if (!order) throw new Problem('recordGone');
  return order;
}

/** Runs `change` on these orders, and resolves to what `undo` needs to put them back. */
export async function undoably(tx, ids, change) {
  const before = [];
  for (const id of ids) before.push(await requireStanding(tx.sql, id));
  if ((await change(before)) === false) return null;
  const steps = [];
  for (const order of before)
    steps.push({ before: order, lastEvent: (await requireStanding(tx.sql, order.id)).lastEvent });
  return steps;
}

/** Puts orders back as they were, money included, unless anything has happened to them since. */
export async function undo(tx, steps) {
  for (const { before, lastEvent } of steps) {
    const order = await requireStanding(tx.sql, before.id);
    if (order.lastEvent !== lastEvent) throw new Problem('moveRefused');
    const payments = await listStanding(tx.sql, 'orderId = $id AND eventNo > $lastEvent', before);
    const restored = pick(before, RESTORED);
    await changeOrder(tx, order, restored, () => strikeOut(tx, payments));
    if (isSame(restored, pick(order, RESTORED))) continue;
    const isReopening = order.status === 'done' && before.status === 'pending';
    await addEvent(tx, order.id, isReopening ? 'reopened' : 'undone', { restored });
  }
}
