import { balanceOf, HAND_OVER_SHARES, parseReceived, spread } from '../../rules/money';
import { parseHandOver, piecesLeft } from '../../rules/orders';
import { Problem } from '../../rules/problems';
import { isMoveNeeded, MOVES, standingAt } from '../../rules/status';
import { sumOf } from '../../utils/collections';
import { dayOf } from '../../utils/days';
import { recordEdit } from './orderEdits';
import { lowerTotal } from './orderMoney';
import { changeOrder, findOrders } from './orderRecord';
import { payInto } from './payments';
import { addEvent } from './timeline';
import { requireStanding, undoably } from './undo';

/**
 * Makes one of `MOVES`. Resolves to the steps for `undo`, or to null if the move had been made
 * already, in which case nothing changes.
 */
export async function moveOrder(tx, id, move) {
  const order = await requireStanding(tx.sql, id);
  if (!isMoveNeeded(order, MOVES[move])) return null;
  await changeOrder(tx, order, standingAt(order, MOVES[move].to, tx.now));
  // Both days are kept, so that no later edit or change of time zone can turn late into on time.
  const note = move === 'done' ? { promised: order.deliveryDate, finished: dayOf(tx.now) } : {};
  return [{ before: order, lastEvent: await addEvent(tx, id, move, note) }];
}

async function takePieces(tx, order) {
  if (order.pieces === piecesLeft(order)) return moveOrder(tx, order.id, 'delivered');
  const taken = order.piecesTaken + order.pieces;
  await changeOrder(tx, order, { piecesTaken: taken });
  return addEvent(tx, order.id, 'collected', { taken, of: order.quantity });
}

/**
 * Hands over ready orders with one payment. Each of `typed.lines` has an order's `id`, and may have
 * the `pieces` taken and a `price`. A repeat resolves to null, and takes no money.
 */
export const handOver = (tx, typed) =>
  undoably(
    tx,
    typed.lines.map(({ id }) => id),
    async (before) => {
      const needed = before.map((order) => isMoveNeeded(order, MOVES.delivered));
      if (!needed.includes(true)) return false;
      if (needed.includes(false)) throw new Problem('moveRefused');
      const orders = parseHandOver(before, typed);
      const amount = parseReceived(typed, sumOf(orders, balanceOf), HAND_OVER_SHARES);
      for (const [index, { totalPrice }] of orders.entries())
        await recordEdit(tx, before[index], { totalPrice });
      await payInto(tx, orders, amount);
      const parts = spread(amount, orders);
      for (const [index, order] of orders.entries()) {
        const rest = balanceOf(order) - parts[index];
        if (typed.share === 'discount' && rest > 0) await lowerTotal(tx, order, rest);
        await takePieces(tx, order);
      }
      return true;
    },
  );

/** What else could be handed over with an order: what is ready of its customer's and its slip's. */
export const listAlsoReady = (sql, id) =>
  findOrders(
    sql,
    `orders.rowid IN (
       SELECT mate.rowid FROM orders AS main JOIN orders AS mate
         ON mate.customerId = main.customerId OR mate.slipNo = main.slipNo
       WHERE main.id = $id AND mate.id <> $id AND mate.status = 'done')
     ORDER BY orderNo DESC LIMIT 12`,
    { id },
  );
