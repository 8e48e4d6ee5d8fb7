import { balanceOf, hasPrice, moneyOf } from '../../rules/money';
import { sumOf } from '../../utils/collections';
import { showCount, showDay, showItems } from '../../utils/show';
import { countLines } from './countLines';
import { html, trusted } from './html';
import { phoneHtml, shopHeader } from './page';

const COLUMN_WIDTHS = {
  'pdf.number': 6.5,
  'order.customer': 16.5,
  'customer.phone': 13,
  'order.garment': 15,
  'pdf.delivery': 10.5,
  'order.status': 8.5,
  'money.total': 10,
  'money.received': 10,
  'money.balance': 10,
};

// In CSS pixels, as page.js styles them. The height leaves room for column heads and totals.
const PAGE = { width: 703, height: 890 };
const CELL = { fontSize: 10, lineHeight: 22, padding: 8 };
const HEADING = { fontSize: 13, lineHeight: 30, padding: 8 };
const SHOP_NAME = { fontSize: 19, lineHeight: 44, padding: 20 };

const heightOf = (text, { fontSize, lineHeight, padding }, percent = 100) =>
  countLines(text, ((PAGE.width * percent) / 100 - padding) / fontSize) * lineHeight + padding;

/**
 * Pages are cut here, on a cautious guess at each row's height, so that every page has its own
 * totals and its column heads do not depend on the printing engine repeating them.
 */
function paginate({ t, language, shop }, orders, heading) {
  const pages = [[]];
  const room = PAGE.height - heightOf(`${heading} · ${pageNumber(t, 999, 999)}`, HEADING);
  let used =
    heightOf(shop.name, SHOP_NAME) +
    sumOf(`${shop.address ?? ''} · ${shop.phone ?? ''}`.split('\n'), (line) =>
      heightOf(line, CELL),
    );
  for (const order of orders) {
    const height = Math.max(
      heightOf(order.customerName, CELL, COLUMN_WIDTHS['order.customer']),
      heightOf(order.customerPhone, CELL, COLUMN_WIDTHS['customer.phone']),
      heightOf(showItems(t, language, order), CELL, COLUMN_WIDTHS['order.garment']),
    );
    if (used + height > room) {
      pages.push([]);
      used = 0;
    }
    pages[pages.length - 1].push(order);
    used += height;
  }
  return pages;
}

const pageNumber = (t, page, pages) => t('pdf.page', { page, pages });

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
    <td class="short">${showDay(t, order.deliveryDate)}</td>
    <td class="short">${t(`status.${order.status}`)}</td>
    ${hasPrice(order) ? amountCells(order) : html`<td class="amount" colspan="3">${t('money.noPrice')}</td>`}
  </tr>`;

export function orderTable(context, orders, heading) {
  const { t, shop } = context;
  const heads = Object.entries(COLUMN_WIDTHS).map(([label, width]) => {
    const kind = label.startsWith('money') ? 'amount' : '';
    return html`<th class="${kind}" ${trusted(`style="width:${width}%"`)}>${t(label)}</th>`;
  });
  const grandTotal = totalsRow(t('pdf.allOrders', { count: orders.length }), moneyOf(orders));
  const pages = paginate(context, orders, heading);
  return pages.map(
    (rows, index) =>
      html`<section>
        ${index === 0 ? shopHeader(shop) : ''}
        <h2>${heading} · ${pageNumber(t, index + 1, pages.length)}</h2>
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
            ${pages.length > 1 ? totalsRow(t('pdf.thisPage'), moneyOf(rows)) : ''} ${grandTotal}
          </tfoot>
        </table>
      </section>`,
  );
}
