import { mapValues, sumOf } from '../utils/collections';
import { orNull, parseFields, Problem } from './problems';
import { oneOf, plainText } from './text';

const MAX_RUPEES = 10_000_000;

const CURRENCY = /^(?:rs\.?|pkr|₨|روپے):? ?| ?(?:rs\.?|pkr|روپے)$/gi;
// 3000, 3,000 or 1,00,000; any other grouping is more likely a slip than a price.
const WHOLE_NUMBER = /^(?:\d+|\d{1,3}(?:,\d{3})+|\d{1,2}(?:,\d{2})+,\d{3})$/;

export function parseRupees(typed) {
  const text = plainText(typed);
  if (text === '') return 0;
  const [whole, paisa = '', ...extra] = text
    .replace(/ ?\/[-=]?$/, '')
    .replace(CURRENCY, '')
    .replace(/[ ٬،]/g, ',')
    .split(/[.٫]/);
  if (!WHOLE_NUMBER.test(whole) || extra.length > 0) throw new Problem('notRupees');
  if (!/^0{0,2}$/.test(paisa)) throw new Problem('wholeRupees');
  const amount = Number(whole.replace(/,/g, ''));
  if (amount > MAX_RUPEES) throw new Problem('tooManyRupees');
  return amount;
}

export const balanceOf = ({ totalPrice, advancePaid }) => totalPrice - advancePaid;

/** A total that was discounted to nothing is still a price. */
export const hasPrice = ({ totalPrice, discount }) => totalPrice + discount > 0;

/** Several orders' money as one order's. */
export const moneyOf = (orders) =>
  mapValues({ totalPrice: 0, advancePaid: 0, discount: 0 }, (_, column) =>
    sumOf(orders, (order) => order[column]),
  );

/** An order's three amounts by name. After a later payment, what was paid is no longer an advance. */
export const amountsOf = (order) => ({
  total: order.totalPrice,
  [order.advance === order.advancePaid ? 'advance' : 'received']: order.advancePaid,
  balance: balanceOf(order),
});

/** Returns a parser for an amount from 1 up to `most`. */
export const amountUpTo = (most, tooMuch) => (typed) => {
  const amount = parseRupees(typed);
  if (amount === 0) throw new Problem('paymentEmpty');
  if (amount > most) throw new Problem(tooMuch);
  return amount;
};

/** What was received towards a balance, from the choice of `share` and the `amount` typed. */
export function parseReceived(typed, balance, shares) {
  if (balance === 0) return 0;
  const { share } = parseFields({ share: oneOf(shares) }, typed);
  if (share === 'all') return balance;
  if (share === 'nothing') return 0;
  const isOptional = share === 'discount' && orNull(() => parseRupees(typed.amount ?? '')) === 0;
  return isOptional
    ? 0
    : parseFields({ amount: amountUpTo(balance, 'paymentOverBalance') }, typed).amount;
}

/** Each order's part of one sum, filling them in turn. */
export function spread(amount, orders) {
  let left = amount;
  return orders.map((order) => {
    const part = Math.min(left, balanceOf(order));
    left -= part;
    return part;
  });
}

/** What can have become of the money on an order that is deleted. */
export const MONEY_FATES = ['givenBack', 'kept'];

export const PAYMENT_SHARES = ['all', 'part'];

export const HAND_OVER_SHARES = [...PAYMENT_SHARES, 'nothing', 'discount'];
