import { MONEY_FATES, spread } from '../../rules/money';
import { parseFields, Problem } from '../../rules/problems';
import { oneOf } from '../../rules/text';
import { dayOf } from '../../utils/days';
import { requireOrder } from './orderRecord';
import { addEvent } from './timeline';

// The one owner of money. Triggers keep an order's advancePaid at the sum of its standing payments.

/** A receipt is one sum that changed hands, which may be spread over several orders. */
export const nextReceiptNo = async (sql) =>
  (await sql.first('SELECT coalesce(max(receiptNo), 0) + 1 AS receiptNo FROM payment')).receiptNo;

/** Takes the `orderId`, `eventNo`, `kind` and signed `amount`, and the `receiptNo` if it is shared. */
export async function recordPayment({ sql, now }, payment) {
  if (payment.amount === 0) return;
  const receiptNo = payment.receiptNo ?? (await nextReceiptNo(sql));
  await sql.insert('payment', { ...payment, receiptNo, day: dayOf(now), at: now });
}

/** Spreads one sum over orders, in the order given. */
export async function payInto(tx, orders, amount) {
  const receiptNo = await nextReceiptNo(tx.sql);
  for (const [index, part] of spread(amount, orders).entries()) {
    if (part === 0) continue;
    const orderId = orders[index].id;
    const eventNo = await addEvent(tx, orderId, 'paid', { amount: part });
    await recordPayment(tx, { orderId, eventNo, receiptNo, kind: 'payment', amount: part });
  }
}

export async function payOut(tx, orderId, amount) {
  const eventNo = await addEvent(tx, orderId, 'refunded', { amount });
  await recordPayment(tx, { orderId, eventNo, kind: 'refund', amount: -amount });
}

/** Payments that still count, newest first. Those of a deleted order are past changing. */
export const listStanding = (sql, condition, values) =>
  sql.all(
    `SELECT payment.*, orderNo FROM payment CROSS JOIN orders ON orders.id = orderId
     WHERE NOT isTakenBack AND ${condition} ORDER BY sequence DESC`,
    values,
  );

export const listReceipt = (sql, receiptNo) =>
  listStanding(sql, 'receiptNo = $receiptNo', { receiptNo });

/** Marks payments as never having happened. Each stays on its timeline, with an entry that says so. */
export async function strikeOut(tx, payments) {
  for (const { sequence, orderId, kind, amount } of payments) {
    const order = await requireOrder(tx.sql, orderId);
    const received = order.advancePaid - amount;
    const isAdvance = kind === 'advance' || kind === 'correction';
    if (received > order.totalPrice) throw new Problem('takeBackOverTotal');
    if (received < 0 || (isAdvance && amount > order.advance))
      throw new Problem('takeBackLaterFirst');
    await tx.sql.run('UPDATE payment SET isTakenBack = 1 WHERE sequence = $sequence', { sequence });
    await addEvent(tx, orderId, 'takenBack', { amount });
  }
}

export const takeBack = async (tx, receiptNo) =>
  strikeOut(tx, await listReceipt(tx.sql, receiptNo));

/** Before orders are deleted: their money was given back, which is a refund today, or it stays. */
export async function settleBeforeDelete(tx, orders, fate) {
  const holding = orders.filter((order) => order.advancePaid > 0);
  if (holding.length === 0 || parseFields({ fate: oneOf(MONEY_FATES) }, { fate }).fate === 'kept')
    return;
  for (const order of holding) await payOut(tx, order.id, order.advancePaid);
}
