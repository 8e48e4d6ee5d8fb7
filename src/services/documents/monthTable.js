import { sumOf } from '../../utils/collections';
import { showCount, showLongDay, showMonth, showOrderNo, showPayer } from '../../utils/show';
import { html } from './html';
import { shopHeader, typedHtml } from './page';

const receiptRow = (t, receipt) =>
  html`<tr>
    <td>${typedHtml(showPayer(t, receipt))}</td>
    <td><bdi dir="ltr">${receipt.orderNos.map(showOrderNo).join(' ')}</bdi></td>
    <td>${t(`accounts.kinds.${receipt.kind}`)}</td>
    <td class="amount"><bdi dir="ltr">${showCount(receipt.amount)}</bdi></td>
  </tr>`;

const sumRow = (label, amount) =>
  html`<tr class="sum">
    <td colspan="3">${label}</td>
    <td class="amount"><bdi dir="ltr">${showCount(amount)}</bdi></td>
  </tr>`;

/** Each day's takings and its payments, oldest first. `receipts` is null where they are too many. */
export function monthTable({ t, shop }, month, days, receipts) {
  const rowsFor = ({ day, amount }) => [
    sumRow(showLongDay(t, day), amount),
    (receipts ?? [])
      .filter((receipt) => receipt.day === day)
      .reverse()
      .map((receipt) => receiptRow(t, receipt)),
  ];
  return html`${shopHeader(shop)}
    <h2>${t('accounts.title')} · ${showMonth(t, month)}</h2>
    ${receipts ? '' : html`<p>${t('pdf.daysOnly')}</p>`}
    <table>
      ${sumRow(
        t('pdf.monthTotal'),
        sumOf(days, ({ amount }) => amount),
      )}
      ${[...days].reverse().map(rowsFor)}
    </table>`;
}
