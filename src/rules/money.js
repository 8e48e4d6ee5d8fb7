import { Problem } from './problems';
import { plainText } from './text';

const MAX_RUPEES = 10_000_000;

const CURRENCY = /^(?:rs\.?|pkr|₨|روپے) ?| ?(?:rs\.?|pkr|روپے)$/gi;
// 3000, 3,000 or 1,00,000; any other grouping is more likely a slip than a price.
const WHOLE_NUMBER = /^(?:\d+|\d{1,3}(?:,\d{3})+|\d{1,2}(?:,\d{2})+,\d{3})$/;

export function parseRupees(typed) {
  const text = plainText(typed);
  if (text === '') return 0;
  const [whole, paisa = '', ...extra] = text
    .replace(/ ?\/[-=]$/, '')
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

/** An order's three amounts by name. After a later payment, what was paid is no longer an advance. */
export const amountsOf = (order) => ({
  total: order.totalPrice,
  [order.events.some(({ type }) => type === 'paid') ? 'received' : 'advance']: order.advancePaid,
  balance: balanceOf(order),
});

export function parsePayment(typed, order) {
  const amount = parseRupees(typed);
  if (amount === 0) throw new Problem('paymentEmpty');
  if (amount > balanceOf(order)) throw new Problem('paymentOverBalance');
  return amount;
}
