import { findGarment, parseStyles } from '../../rules/garments';
import {
  chosenSet,
  hasSameNumbers,
  parseNumbers,
  snapshotOf,
  sourceSet,
} from '../../rules/measurements';
import { changesBetween, countBetween, parseDates, parseSlip } from '../../rules/orders';
import { answerTo, FieldProblems, parseFields, Problem } from '../../rules/problems';
import { standingAt, statusAfterEdit } from '../../rules/status';
import { pick, sumOf } from '../../utils/collections';
import { requireCustomer } from './customers';
import { listMeasurementSets } from './measurementSets';
import { agreedRefund } from './orderMoney';
import { changeOrder, getOrder, requireOrder } from './orderRecord';
import { listStanding, payOut, recordPayment, settleBeforeDelete, strikeOut } from './payments';
import { releasePhotos } from './photos';
import { garmentFor, lineColumns, measuredAs } from './slips';
import { addEvent, listEvents } from './timeline';

/** Makes changes to an order, with an entry on its timeline unless nothing differs. */
export async function recordEdit(tx, before, { advance, ...columns }, moveMoney) {
  const changes = changesBetween(before, advance === undefined ? columns : { ...columns, advance });
  if (changes.length === 0) return;
  const eventNo = await addEvent(tx, before.id, 'edited', { changes });
  await changeOrder(tx, before, columns, () => moveMoney?.(eventNo));
}

/** After a change of garment or customer, the order's copy stays only if the tailor says so. */
async function measurementChoice(sql, before, line, answers) {
  const isMoved =
    line.customerId !== before.customerId || line.garmentLabel !== before.garmentLabel;
  if (line.measurements !== 'keep' || !isMoved) return line.measurements;
  const kept = before.measurementSnapshot;
  const other = chosenSet(
    await listMeasurementSets(sql, line.customerId),
    'matching',
    line.garmentTypeId,
  );
  return kept || other ? answerTo(answers, 'whichMeasurements', { kept, other }) : 'keep';
}

/** The payment and the discount that were made with the order's last delivery. */
async function madeAtDelivery(sql, order) {
  const events = await listEvents(sql, order.id);
  const made = events.slice(
    0,
    events.findLastIndex(({ type, at }) => type === 'delivered' && at === order.deliveredAt),
  );
  const last = (type) =>
    made.at(-1)?.type === type && made.at(-1).at === order.deliveredAt ? made.pop() : null;
  const discount = last('discounted')?.note.amount ?? 0;
  const paid = last('paid');
  const payments = paid
    ? await listStanding(sql, 'orderId = $id AND eventNo = $sequence', { ...order, ...paid })
    : [];
  return { payments, discount: Math.min(discount, order.discount) };
}

/** What goes back with a delivery that is set back, by the tailor's answers. */
async function undoneWithDelivery(sql, before, after, answers) {
  if (before.status !== 'delivered' || after.status === 'delivered')
    return { payments: [], discount: 0 };
  const { payments, discount } = await madeAtDelivery(sql, before);
  const amount = sumOf(payments, (payment) => payment.amount);
  const wasReceived = amount === 0 || answerTo(answers, 'wasReceived', { amount });
  const isRepriced = after.totalPrice !== before.totalPrice;
  const keepsDiscount =
    discount === 0 || isRepriced || answerTo(answers, 'keepsDiscount', { amount: discount });
  return { payments: wasReceived ? [] : payments, discount: keepsDiscount ? 0 : discount };
}

async function orderAfter({ sql, now }, before, typed, answers) {
  const slip = parseSlip(typed, { today: before.orderDate, unchangedAdvance: before.advance });
  const [line] = slip.lines;
  const { id: customerId } = await requireCustomer(sql, slip.customerId);
  // An old order keeps its wording even if its garment type has been renamed since.
  const garment = findGarment([{ name: before.garmentLabel }], line.garment)
    ? pick(before, ['garmentTypeId', 'garmentLabel'])
    : await garmentFor(sql, line.garment);
  const { piecesTaken } = parseFields(
    { piecesTaken: countBetween(0, line.quantity - 1) },
    { piecesTaken: typed.piecesTaken ?? before.piecesTaken },
  );
  const moved = { ...line, ...garment, customerId };
  const measurements = await measurementChoice(sql, before, moved, answers);
  return {
    ...pick(slip, ['orderDate', 'deliveryDate', 'advance']),
    customerId,
    piecesTaken,
    ...garment,
    ...lineColumns(line),
    ...(await measuredAs(sql, { ...moved, measurements }, before)),
    ...standingAt(before, statusAfterEdit(before, typed.status), now),
  };
}

/** Takes an order form of one line, whose advance is the advance alone. */
export async function editOrder(tx, id, typed, answers = {}) {
  const before = await requireOrder(tx.sql, id);
  const after = await orderAfter(tx, before, typed, answers);
  const undone = await undoneWithDelivery(tx.sql, before, after, answers);
  const totalPrice = after.totalPrice + undone.discount;
  // Raising a discounted total takes that much of the discount back.
  const discount = Math.max(0, before.discount - Math.max(0, totalPrice - before.totalPrice));
  const correction = after.advance - before.advance;
  const received = before.advancePaid + correction - sumOf(undone.payments, ({ amount }) => amount);
  if (correction !== 0 && (received < 0 || received > totalPrice))
    throw new FieldProblems({
      advance: new Problem(received < 0 ? 'advanceBelowRefund' : 'receivedOverTotal'),
    });
  const refund = agreedRefund(received, totalPrice, answers);
  await recordEdit(tx, before, { ...after, totalPrice, discount }, async (eventNo) => {
    await strikeOut(tx, undone.payments);
    await recordPayment(tx, { orderId: id, eventNo, kind: 'correction', amount: correction });
    if (refund > 0) await payOut(tx, id, refund);
  });
  releasePhotos(tx, [before.photoUri]);
}

export async function setNewDate(tx, id, deliveryDate) {
  const order = await requireOrder(tx.sql, id);
  if (order.status !== 'pending') throw new Problem('moveRefused');
  await recordEdit(tx, order, parseDates({ ...order, deliveryDate }));
}

/** Gives an order a copy of its customer's current set. Its styles stay its own, if it has any. */
export async function takeNewMeasurements(tx, id) {
  const order = await requireOrder(tx.sql, id);
  const set = sourceSet(await listMeasurementSets(tx.sql, order.customerId), order);
  if (!set) throw new Problem('recordGone');
  const styles = order.styles.length > 0 ? order.styles : set.styles;
  await recordEdit(tx, order, { measurementSnapshot: snapshotOf(set), styles });
}

/** Puts right a slip in one order's copy. The customer's set is left alone. */
export async function correctMeasurements(tx, id, typed) {
  const order = await requireOrder(tx.sql, id);
  const { measurementSnapshot: copy } = order;
  const numbers = parseNumbers(typed);
  const measurementSnapshot = hasSameNumbers(copy, numbers) ? copy : { ...copy, ...numbers };
  await recordEdit(tx, order, { measurementSnapshot, styles: parseStyles(typed.styles) });
}

/** `fate` is one of `MONEY_FATES`. The order's payments stay in the takings, without it. */
export async function deleteOrder(tx, id, fate) {
  const order = await getOrder(tx.sql, id);
  if (!order) return;
  await settleBeforeDelete(tx, [order], fate);
  await tx.sql.run('DELETE FROM orders WHERE id = $id', { id });
  releasePhotos(tx, [order.photoUri]);
}
