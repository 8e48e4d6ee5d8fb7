import { findGarment, parseStyles } from '../../rules/garments';
import { chosenSet, snapshotOf } from '../../rules/measurements';
import { spread } from '../../rules/money';
import { parseSlip } from '../../rules/orders';
import { pick } from '../../utils/collections';
import { dayOf } from '../../utils/days';
import { requireCustomer } from './customers';
import { listGarmentTypes } from './garmentTypes';
import { listMeasurementSets } from './measurementSets';
import { columnsOf, listSlip, requireOrder } from './orderRecord';
import { nextReceiptNo, recordPayment } from './payments';
import { addEvent } from './timeline';

export async function garmentFor(sql, garment) {
  const type = findGarment(await listGarmentTypes(sql), garment);
  return { garmentTypeId: type?.id ?? null, garmentLabel: type?.name ?? garment };
}

/** A line's measurements and styles. `kept` is the order whose own copy the choice 'keep' means. */
export async function measuredAs(sql, { customerId, garmentTypeId, measurements, styles }, kept) {
  if (measurements === 'keep')
    return {
      measurementSnapshot: kept.measurementSnapshot,
      styles: parseStyles(styles ?? kept.styles),
    };
  const set = chosenSet(await listMeasurementSets(sql, customerId), measurements, garmentTypeId);
  return {
    measurementSnapshot: set ? snapshotOf(set) : null,
    styles: parseStyles(styles ?? set?.styles ?? []),
  };
}

export const lineColumns = ({ quantity, price, notes, photoUri }) => ({
  quantity,
  totalPrice: price,
  notes,
  photoUri,
});

async function orderFrom(sql, slip, line) {
  const { id: customerId } = await requireCustomer(sql, line.customerId ?? slip.customerId);
  const garment = await garmentFor(sql, line.garment);
  const altered = line.altersId ? await requireOrder(sql, line.altersId) : null;
  return {
    customerId,
    ...garment,
    ...lineColumns(line),
    ...(await measuredAs(sql, { ...line, ...garment, customerId }, altered)),
    ...pick(slip, ['orderDate', 'deliveryDate']),
    altersId: altered?.id ?? null,
    advancePaid: 0,
    status: 'pending',
  };
}

/** Makes an order of each line of a form, with the advance spread over them. Resolves to their ids. */
export async function bookSlip(tx, typed) {
  const { sql } = tx;
  const slip = parseSlip(typed, { today: dayOf(tx.now) });
  const orders = [];
  for (const line of slip.lines)
    orders.push({ id: tx.newId(), ...(await orderFrom(sql, slip, line)) });
  const { firstNo } = await sql.first(
    'UPDATE registerState SET lastOrderNo = lastOrderNo + $count RETURNING lastOrderNo - $count + 1 AS firstNo',
    { count: orders.length },
  );
  const slipNo = orders.length > 1 ? firstNo : null;
  const receiptNo = await nextReceiptNo(sql);
  for (const [index, advance] of spread(slip.advance, orders).entries()) {
    const order = orders[index];
    await sql.insert('orders', {
      ...columnsOf(tx, order),
      orderNo: firstNo + index,
      slipNo,
      createdAt: tx.now,
    });
    const eventNo = await addEvent(tx, order.id, 'placed', { advance });
    await recordPayment(tx, {
      orderId: order.id,
      eventNo,
      receiptNo,
      kind: 'advance',
      amount: advance,
    });
  }
  return orders.map(({ id }) => id);
}

/** A slip's orders, and each sum that was paid towards them, oldest first. */
export async function getReceipt(sql, id) {
  const order = await requireOrder(sql, id);
  const orders = await listSlip(sql, order);
  const payments = await sql.all(
    `SELECT day, kind, sum(amount) AS amount FROM payment
     WHERE orderId IN (SELECT value FROM json_each($ids)) AND NOT isTakenBack
     GROUP BY receiptNo ORDER BY receiptNo`,
    { ids: JSON.stringify(orders.map((mate) => mate.id)) },
  );
  return { order, orders, payments };
}

/** The pieces still to be stitched for each day from `from` to `to`, and for `also`. */
export async function getLoads(sql, { from, to, also = '' }) {
  const days = await sql.all(
    `SELECT deliveryDate, sum(quantity) AS pieces FROM orders INDEXED BY ordersPending
     WHERE status = 'pending' AND deliveryDate BETWEEN $from AND $to GROUP BY deliveryDate
     UNION ALL SELECT $also, total(quantity) FROM orders INDEXED BY ordersPending
     WHERE status = 'pending' AND deliveryDate = $also`,
    { from, to, also },
  );
  return Object.fromEntries(days.map(({ deliveryDate, pieces }) => [deliveryDate, pieces]));
}
