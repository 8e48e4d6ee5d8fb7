import { amountsOf } from '../../rules/money';
import { showDay, showItems, showOrderNo, showRupees } from '../../utils/show';
import { html } from './html';
import { phoneHtml, shopHeader } from './page';

export function receipt({ t, language, shop }, order) {
  const lines = [
    ['order.customer', order.customerName],
    ['customer.phone', phoneHtml(order.customerPhone)],
    ['order.garment', showItems(t, language, order)],
    ['order.orderDate', showDay(t, order.orderDate)],
    ['order.deliveryDate', showDay(t, order.deliveryDate)],
    ['order.status', t(`status.${order.status}`)],
    ['common.notes', order.notes],
    ...Object.entries(amountsOf(order)).map(([name, amount]) => [
      `money.${name}`,
      showRupees(t, amount),
    ]),
  ];
  const rows = lines
    .filter(([, value]) => value)
    .map(
      ([label, value]) =>
        html`<tr>
          <th>${t(label)}</th>
          <td><bdi class="notes">${value}</bdi></td>
        </tr>`,
    );
  return html`${shopHeader(shop)}
    <h2>${t('order.receipt')} · ${t('order.title', { number: showOrderNo(order.orderNo) })}</h2>
    <table class="receipt">
      ${rows}
    </table>`;
}
