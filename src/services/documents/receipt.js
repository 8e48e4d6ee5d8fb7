import { balanceOf, hasPrice, moneyOf } from '../../rules/money';
import {
  showDay,
  showItems,
  showLongDay,
  showOrderNo,
  showRupees,
  showWeekdayAndDay,
} from '../../utils/show';
import { html } from './html';
import { phoneHtml, shopHeader, typedHtml } from './page';

const row = (label, amount, kind = '') =>
  html`<tr class="${kind}">
    <td>${label}</td>
    <td class="short">${amount}</td>
  </tr>`;

function garmentRow({ t, language }, order, main) {
  const facts = [
    showItems(t, language, order),
    order.customerId !== main.customerId && order.customerName,
    order.deliveryDate !== main.deliveryDate &&
      showWeekdayAndDay(t, order.deliveryDate, main.deliveryDate),
    order.status !== 'pending' && t(`status.${order.status}`),
  ];
  return row(
    html`<b dir="ltr">${showOrderNo(order.orderNo)}</b> ·
      ${facts.filter(Boolean).map((fact, index) => html`${index > 0 ? ' · ' : ''}${typedHtml(fact)}`)}`,
    hasPrice(order) ? showRupees(t, order.totalPrice + order.discount) : t('money.noPrice'),
  );
}

function moneyRows({ t, today }, money, payments) {
  if (!hasPrice(money)) return '';
  return [
    money.discount > 0 ? row(t('payment.discount'), showRupees(t, -money.discount)) : '',
    row(t('money.total'), showRupees(t, money.totalPrice), 'sum'),
    payments.map(({ kind, day, amount }) =>
      row(`${t(`accounts.kinds.${kind}`)} · ${showDay(t, day, today)}`, showRupees(t, amount)),
    ),
  ];
}

/** The balance stands above the garments and the notes, so that nothing can push it off the page. */
export function receipt(context, { order, orders, payments }) {
  const { t, shop, today } = context;
  const money = moneyOf(orders);
  const numbers = orders.map(({ orderNo }) => showOrderNo(orderNo)).join(' ');
  return html`<div class="slip">
    ${shopHeader(shop)}
    <div class="ends">
      <bdi dir="ltr" class="large">${numbers}</bdi>
      <span>${t('pdf.issued', { day: showDay(t, today) })}</span>
    </div>
    <div class="ends">
      <b>${typedHtml(order.customerName)}</b>
      ${order.bookNo ? html`<span>${t('customer.numbered', order)}</span>` : ''}
      ${phoneHtml(order.customerPhone)}
    </div>
    <div class="ends">
      <span>${t('order.deliveryDate')}</span>
      <span class="medium">${showLongDay(t, order.deliveryDate)}</span>
    </div>
    ${
      hasPrice(money)
        ? html`<div class="ends">
            <span>${t('money.balance')}</span>
            <span class="large">${showRupees(t, balanceOf(money))}</span>
          </div>`
        : ''
    }
    <table>
      ${orders.map((line) => garmentRow(context, line, order))}
      ${moneyRows(context, money, payments)}
    </table>
    ${orders
      .filter(({ notes }) => notes)
      .map(
        ({ orderNo, notes }) =>
          html`<p><b dir="ltr">${showOrderNo(orderNo)}</b> ${typedHtml(notes)}</p>`,
      )}
  </div>`;
}
