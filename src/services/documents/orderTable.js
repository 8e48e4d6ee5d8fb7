import { balanceOf } from '../../rules/money';
import { showCount, showDay, showItems } from '../../utils/show';
import { html, trusted } from './html';
import { phoneHtml, shopHeader } from './page';

const COLUMN_WIDTHS = {
  'pdf.number': 7,
  'order.customer': 17,
  'customer.phone': 13,
  'order.garment': 14,
  'pdf.delivery': 10.5,
  'order.status': 8.5,
  'money.total': 10,
  'money.advance': 10,
  'money.balance': 10,
};

const PAGE_HEIGHT = 860;
const HEADER_HEIGHT = 90;
const LINE_HEIGHT = 22;
const ROW_PADDING = 7;

const linesOf = (text, lineLength) => Math.ceil((text?.length ?? 0) / lineLength);

/**
 * Pages are cut here, on a cautious guess at each row's height, so that every page has its own
 * totals and its column heads do not depend on the printing engine repeating them.
 */
function paginate(orders, shop) {
  const pages = [[]];
  let used = HEADER_HEIGHT + linesOf(shop.address, 100) * LINE_HEIGHT;
  for (const order of orders) {
    const lines = Math.max(
      linesOf(order.customerName, 17),
      linesOf(order.garmentLabel, order.quantity > 1 ? 12 : 15),
      linesOf(order.customerPhone, 15),
    );
    const height = lines * LINE_HEIGHT + ROW_PADDING;
    if (used + height > PAGE_HEIGHT) {
      pages.push([]);
      used = 0;
    }
    pages[pages.length - 1].push(order);
    used += height;
  }
  return pages;
}

const totalsOf = (orders) => ({
  totalPrice: orders.reduce((sum, order) => sum + order.totalPrice, 0),
  advancePaid: orders.reduce((sum, order) => sum + order.advancePaid, 0),
});

const amountCells = (money) =>
  [money.totalPrice, money.advancePaid, balanceOf(money)].map(
    (amount) => html`<td class="amount">${showCount(amount)}</td>`,
  );

const totalsRow = (label, totals) =>
  html`<tr>
    <td colspan="6">${label}</td>
    ${amountCells(totals)}
  </tr>`;

const orderRow = ({ t, language }, order) =>
  html`<tr>
    <td>${order.orderNo}</td>
    <td><bdi>${order.customerName}</bdi></td>
    <td>${phoneHtml(order.customerPhone)}</td>
    <td><bdi>${showItems(t, language, order)}</bdi></td>
    <td>${showDay(t, order.deliveryDate)}</td>
    <td>${t(`status.${order.status}`)}</td>
    ${amountCells(order)}
  </tr>`;

export function orderTable(context, orders, heading) {
  const { t, shop } = context;
  const heads = Object.entries(COLUMN_WIDTHS).map(([label, width]) => {
    const kind = label.startsWith('money') ? 'amount' : '';
    return html`<th class="${kind}" ${trusted(`style="width:${width}%"`)}>${t(label)}</th>`;
  });
  const grandTotal = totalsRow(t('pdf.allOrders', { count: orders.length }), totalsOf(orders));
  const pages = paginate(orders, shop);
  return pages.map(
    (rows, index) =>
      html`<section>
        ${index === 0 ? shopHeader(shop) : ''}
        <h2>${heading} · ${t('pdf.page', { page: index + 1, pages: pages.length })}</h2>
        <table>
          <thead>
            <tr>
              ${heads}
            </tr>
          </thead>
          <tbody>
            ${rows.map((order) => orderRow(context, order))}
          </tbody>
          <tfoot>
            ${pages.length > 1 ? totalsRow(t('pdf.thisPage'), totalsOf(rows)) : ''} ${grandTotal}
          </tfoot>
        </table>
      </section>`,
  );
}
