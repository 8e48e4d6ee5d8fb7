import { fontFiles } from '../../constants/fontFiles';
import { Problem } from '../../rules/problems';
import { oneAtATime } from '../../utils/oneAtATime';
import { showCount, showDay } from '../../utils/show';
import { fontUrl, printDocument } from '../device/print';
import { listOrders } from '../register/orderLists';
import { MAX_PDF_ORDERS, orderTable } from './orderTable';
import { documentHtml } from './page';
import { receipt } from './receipt';

// expo-print hangs if it is called again before it has finished.
const enqueue = oneAtATime();

const print = (context, title, body) =>
  enqueue(async () => {
    const fonts = {};
    for (const [face, file] of Object.entries(fontFiles)) fonts[face] = await fontUrl(file);
    await printDocument(documentHtml({ ...context, fonts, title }, body), title);
  });

/** `context` holds `t`, `language`, `shop` and `today`. */
export const exportReceipt = (context, order) =>
  print(context, `receipt-${order.orderNo}`, receipt(context, order));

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
    listOrders(sql, { ...view, size: MAX_PDF_ORDERS + 1 }),
  );
  if (rows.length === 0) throw new Problem('nothingToExport');
  if (rows.length > MAX_PDF_ORDERS)
    throw new Problem('pdfTooLong', { limit: showCount(MAX_PDF_ORDERS) });
  await print(
    context,
    `orders-${context.today}`,
    orderTable(context, rows, headingFor(context, view)),
  );
}
