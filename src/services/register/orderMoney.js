import { amountUpTo, balanceOf, parseReceived, PAYMENT_SHARES } from '../../rules/money';
import { answerTo, parseFields, Problem } from '../../rules/problems';
import { sumOf } from '../../utils/collections';
import { changeOrder } from './orderRecord';
import { payInto, payOut } from './payments';
import { addEvent } from './timeline';
import { undoably } from './undo';

// Each of these writes resolves to the steps for `undo`.

/** Spreads one sum over the orders, in the order given. `typed` has the `share` and `amount`. */
export const receivePayment = (tx, ids, typed) =>
  undoably(tx, ids, (orders) => {
    const balance = sumOf(orders, balanceOf);
    if (balance === 0) throw new Problem('paymentOverBalance');
    return payInto(tx, orders, parseReceived(typed, balance, PAYMENT_SHARES));
  });

export async function lowerTotal(tx, order, amount, moveMoney) {
  await changeOrder(
    tx,
    order,
    { totalPrice: order.totalPrice - amount, discount: order.discount + amount },
    moveMoney,
  );
  await addEvent(tx, order.id, 'discounted', { amount });
}

/** What must go back for `received` to fit in `total`, once the tailor has agreed to it. */
export function agreedRefund(received, total, answers) {
  const amount = Math.max(0, received - total);
  if (amount > 0) answerTo(answers, 'refund', { amount, received, total });
  return amount;
}

export const giveDiscount = (tx, id, typed, answers = {}) =>
  undoably(tx, [id], ([order]) => {
    const { amount } = parseFields(
      { amount: amountUpTo(order.totalPrice, 'discountOverTotal') },
      typed,
    );
    const refund = agreedRefund(order.advancePaid, order.totalPrice - amount, answers);
    return lowerTotal(tx, order, amount, () => refund > 0 && payOut(tx, id, refund));
  });

/** Money out. With `lowersTotal` the customer does not owe it again. */
export const giveRefund = (tx, id, typed) =>
  undoably(tx, [id], ([order]) => {
    const { amount } = parseFields(
      { amount: amountUpTo(order.advancePaid, 'refundOverReceived') },
      typed,
    );
    const refund = () => payOut(tx, id, amount);
    return typed.lowersTotal ? lowerTotal(tx, order, amount, refund) : refund();
  });

/** A customer's orders with a balance, as one payment fills them: delivered first, then the oldest. */
export const listOwing = (sql, customerId) =>
  sql.all(
    `SELECT id, orderNo, garmentLabel, quantity, status, totalPrice, advancePaid, discount FROM orders
     WHERE customerId = $customerId AND totalPrice > advancePaid ORDER BY status <> 'delivered', orderNo`,
    { customerId },
  );
