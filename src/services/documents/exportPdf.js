import { fontFiles } from '../../constants/fontFiles';
import { PHOTO_FOLDER } from '../../rules/photos';
import { Problem } from '../../rules/problems';
import { oneAtATime } from '../../utils/oneAtATime';
import { showCount, showDay } from '../../utils/show';
import { releaseUri } from '../device/files';
import { fontUrl, MAX_PDF_ROWS, photoUrl, printDocument } from '../device/print';
import { listMonthReceipts, listTakings } from '../register/accounts';
import { listOrders } from '../register/orderLists';
import { getReceipt } from '../register/slips';
import { cuttingSlip } from './cuttingSlip';
import { monthTable } from './monthTable';
import { orderTable } from './orderTable';
import { documentHtml, PAPERS } from './page';
import { receipt } from './receipt';

// expo-print hangs if it is called again before it has finished.
const enqueue = oneAtATime();

const print = (context, title, body, paper = PAPERS.sheet) =>
  enqueue(async () => {
    const fonts = {};
    for (const [face, file] of Object.entries(fontFiles)) fonts[face] = await fontUrl(file);
    await printDocument(documentHtml({ ...context, fonts, title, paper }, body), title, paper);
  });

// In all of these, `context` holds `t`, `language`, `shop` and `today`.

export async function exportReceipt(context, register, id) {
  const slip = await register.query((sql) => getReceipt(sql, id));
  await print(context, `receipt-${slip.orders[0].orderNo}`, receipt(context, slip), PAPERS.slip);
}

export async function exportCuttingSlip(context, order) {
  const photo = order.photoUri && (await photoUrl([PHOTO_FOLDER, order.photoUri]));
  await print(
    context,
    `cutting-slip-${order.orderNo}`,
    cuttingSlip(context, order, photo),
    PAPERS.slip,
  );
  releaseUri(photo);
}

export async function exportMonth(context, register, month) {
  const [days, receipts] = await register.query(async (sql) => [
    await listTakings(sql, month),
    await listMonthReceipts(sql, month, MAX_PDF_ROWS + 1),
  ]);
  if (days.length === 0) throw new Problem('noPayments');
  await print(
    context,
    `accounts-${month}`,
    monthTable(context, month, days, receipts.length > MAX_PDF_ROWS ? null : receipts),
  );
}

function headingFor({ t, today }, { filter = 'all', from, to, searchText }) {
  const parts = [
    t('orders.title'),
    t(`orders.filters.${filter}`),
    from ? t('pdf.range', { from: showDay(t, from), to: showDay(t, to) }) : showDay(t, today),
    searchText?.trim() && t('pdf.search', { searchText }),
  ];
  return parts.filter(Boolean).join(' · ');
}

export async function exportOrders(context, register, view) {
  const { rows } = await register.query((sql) =>
    listOrders(sql, { ...view, isExact: true, size: MAX_PDF_ROWS + 1 }),
  );
  if (rows.length === 0) throw new Problem('nothingToExport');
  if (rows.length > MAX_PDF_ROWS)
    throw new Problem('pdfTooLong', { limit: showCount(MAX_PDF_ROWS) });
  await print(
    context,
    `orders-${context.today}`,
    orderTable(context, rows, headingFor(context, view)),
  );
}
