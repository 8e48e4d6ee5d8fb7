import { hasSameNumbers, sourceSet } from '../../rules/measurements';
import { listMeasurementSets } from './measurementSets';
import { getOrder } from './orderRecord';
import { changeIn, listEvents } from './timeline';

/** Enough for an ordinary order's whole life. */
export const EVENTS_AT_A_TIME = 12;

/** The customer's set, if it was taken after a pending order's copy and differs from it. */
async function newerSetFor(sql, order) {
  if (order.status !== 'pending') return null;
  const { measurementSnapshot: copy } = order;
  const set = sourceSet(await listMeasurementSets(sql, order.customerId), order);
  const isNewer = set?.updatedAt > (copy?.updatedAt ?? order.createdAt);
  return isNewer && !(copy && hasSameNumbers(copy, set)) ? set : null;
}

/** Timelines hold customers' ids, so that a deleted one leaves no name. */
async function customersIn(sql, events) {
  const ids = events.flatMap((event) => {
    const change = changeIn(event, 'customerId');
    return change ? [change.from, change.to] : [];
  });
  if (ids.length === 0) return [];
  return sql.all(
    'SELECT id, name, phone FROM customer WHERE id IN (SELECT value FROM json_each($ids))',
    {
      ids: JSON.stringify(ids),
    },
  );
}

/** An order with its `latest` events, the orders `linked` to it, and any `newerSet`. */
export async function getOrderPage(sql, { id, latest = EVENTS_AT_A_TIME }) {
  const order = await getOrder(sql, id);
  if (!order) return null;
  const events = await listEvents(sql, id, latest);
  const linked = await sql.all(
    `SELECT id, orderNo, garmentLabel, quantity, status,
       iif(altersId = $id, 'alteration', iif(id = $altersId, 'original', 'slip')) AS link
     FROM orders WHERE id <> $id AND (slipNo = $slipNo OR altersId = $id OR id = $altersId) ORDER BY orderNo`,
    order,
  );
  return {
    ...order,
    events,
    linked,
    customers: await customersIn(sql, events),
    newerSet: await newerSetFor(sql, order),
  };
}
