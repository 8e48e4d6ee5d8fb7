import { sumOf } from '../utils/collections';
import { showRupees } from '../utils/show';
import { balanceOf, hasPrice } from './money';

/** What a row says of an order's money. */
export function showBalance(t, order) {
  if (!hasPrice(order)) return t('money.noPrice');
  return balanceOf(order) > 0 ? showRupees(t, balanceOf(order)) : t('money.paid');
}

/** Null where there is nothing true to say: an order without a price is not paid for. */
export function showBalanceSentence(t, orders) {
  const balance = sumOf(orders, balanceOf);
  if (balance > 0) return t('payment.balance', { amount: showRupees(t, balance) });
  return orders.every(hasPrice) ? t('payment.settled') : null;
}
