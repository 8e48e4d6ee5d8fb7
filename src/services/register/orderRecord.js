import { Problem } from '../../rules/problems';
import { mapValues } from '../../utils/collections';

/** The advance alone: what was paid with the order, and the edits of that. */
const ADVANCE = `(SELECT max(0, coalesce(sum(amount), 0)) FROM payment
  WHERE orderId = orders.id AND NOT isTakenBack AND kind IN ('advance', 'correction'))`;

/** Whole orders, with their customer's name and their `advance`. */
export async function findOrders(sql, condition, values) {
  const orders = await sql.all(
    `SELECT orders.*, customer.name AS customerName, customer.phone AS customerPhone, bookNo, ${ADVANCE} AS advance
     FROM orders CROSS JOIN customer ON customer.id = customerId WHERE ${condition}`,
    values,
  );
  return orders.map((order) => ({
    ...order,
    measurementSnapshot: JSON.parse(order.measurementSnapshot),
    styles: JSON.parse(order.styles),
  }));
}

export const getOrder = async (sql, id) =>
  (await findOrders(sql, 'orders.id = $id', { id }))[0] ?? null;

export async function requireOrder(sql, id) {
  const order = await getOrder(sql, id);
  if (!order) throw new Problem('recordGone');
  return order;
}

/** The orders that were taken together with this one, itself included. */
export const listSlip = async (sql, order) =>
  order.slipNo ? findOrders(sql, 'slipNo = $slipNo ORDER BY orderNo', order) : [order];

const JSON_COLUMNS = ['measurementSnapshot', 'styles'];

export const columnsOf = ({ now }, changes) => ({
  ...mapValues(changes, (value, column) =>
    value && JSON_COLUMNS.includes(column) ? JSON.stringify(value) : value,
  ),
  updatedAt: now,
});

/**
 * Changes an order's columns, together with whatever `moveMoney` records. What has been received
 * may at no moment be above the total, so a total goes up first and down last.
 */
export async function changeOrder(tx, order, changes, moveMoney) {
  const isLowered = changes.totalPrice < order.totalPrice;
  if (isLowered) await moveMoney?.();
  await tx.sql.update('orders', order.id, columnsOf(tx, changes));
  if (!isLowered) await moveMoney?.();
}
