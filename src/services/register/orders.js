import { findGarment } from '../../rules/garments';
import { chosenSet, snapshotOf } from '../../rules/measurements';
import { changesBetween, parseOrder } from '../../rules/orders';
import { Problem } from '../../rules/problems';
import { standingAt, statusAfterEdit } from '../../rules/status';
import { requireCustomer } from './customers';
import { listGarmentTypes } from './garmentTypes';
import { listMeasurementSets } from './measurementSets';
import { releasePhotos } from './photos';
import { addEvent, listEvents } from './timeline';

export async function getOrder(sql, id) {
  const order = await sql.first(
    `SELECT orders.*, customer.name AS customerName, customer.phone AS customerPhone
     FROM orders JOIN customer ON customer.id = customerId WHERE orders.id = $id`,
    { id },
  );
  return order && { ...order, measurementSnapshot: JSON.parse(order.measurementSnapshot) };
}

export async function requireOrder(sql, id) {
  const order = await getOrder(sql, id);
  if (!order) throw new Problem('recordGone');
  return order;
}

export async function getOrderWithTimeline(sql, id) {
  const order = await getOrder(sql, id);
  return order && { ...order, events: await listEvents(sql, id) };
}

async function garmentFor(sql, garment, before) {
  // An old order keeps its wording even if its garment type has been renamed since.
  if (before && findGarment([{ name: before.garmentLabel }], garment)) {
    const { garmentTypeId, garmentLabel } = before;
    return { garmentTypeId, garmentLabel };
  }
  const type = findGarment(await listGarmentTypes(sql), garment);
  return { garmentTypeId: type?.id ?? null, garmentLabel: type?.name ?? garment };
}

async function snapshotFor(sql, order, choice, before) {
  if (choice === 'keep') return before.measurementSnapshot;
  const sets = await listMeasurementSets(sql, order.customerId);
  const set = chosenSet(sets, choice, order.garmentTypeId);
  return set ? snapshotOf(set) : null;
}

/** The order that a form describes. `typed.measurements` is explained at `chosenSet`. */
async function orderFrom(sql, typed, before) {
  const { garment, ...fields } = parseOrder(typed);
  const customer = await requireCustomer(sql, fields.customerId);
  const order = { ...fields, ...(await garmentFor(sql, garment, before)) };
  const choice = typed.measurements ?? (before ? 'keep' : 'matching');
  const measurementSnapshot = await snapshotFor(sql, order, choice, before);
  return { ...order, measurementSnapshot, customerName: customer.name };
}

const columnsOf = (tx, { customerName, measurementSnapshot, ...columns }) => ({
  ...columns,
  measurementSnapshot: measurementSnapshot && JSON.stringify(measurementSnapshot),
  updatedAt: tx.now,
});

export async function bookOrder(tx, typed) {
  const order = await orderFrom(tx.sql, typed);
  await tx.sql.run('UPDATE registerState SET lastOrderNo = lastOrderNo + 1');
  const { orderNo } = await tx.sql.first('SELECT lastOrderNo AS orderNo FROM registerState');
  const id = tx.newId();
  await tx.sql.insert('orders', {
    ...columnsOf(tx, order),
    id,
    orderNo,
    status: 'pending',
    createdAt: tx.now,
  });
  await addEvent(tx, id, 'placed', { advance: order.advancePaid });
  return id;
}

export async function editOrder(tx, id, typed) {
  const before = await requireOrder(tx.sql, id);
  const after = {
    ...(await orderFrom(tx.sql, typed, before)),
    ...standingAt(before, statusAfterEdit(before, typed.status), tx.now),
  };
  const changes = changesBetween(before, after);
  if (changes.length > 0) {
    await tx.sql.update('orders', id, columnsOf(tx, after));
    await addEvent(tx, id, 'edited', { changes });
    releasePhotos(tx, [before.photoUri]);
  }
  return id;
}

export async function deleteOrder(tx, id) {
  const order = await getOrder(tx.sql, id);
  await tx.sql.run('DELETE FROM orders WHERE id = $id', { id });
  releasePhotos(tx, [order?.photoUri]);
}
