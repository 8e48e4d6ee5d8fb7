import { balanceOf } from '../../../rules/money';
import { daysLate, daysWaiting } from '../../../rules/status';
import { daysBetween } from '../../../utils/days';
import { showDay, showGarment, showRupees } from '../../../utils/show';

const CHANGE_LABELS = {
  customerId: 'order.customer',
  piecesTaken: 'order.piecesTaken',
  advance: 'order.advancePaid',
  styles: 'measurements.styles',
  // Format 1 wrote a customer's name, and the sum of all payments as `advancePaid`.
  customerName: 'order.customer',
  garmentLabel: 'order.garment',
  quantity: 'order.quantity',
  orderDate: 'order.orderDate',
  deliveryDate: 'order.deliveryDate',
  totalPrice: 'order.totalPrice',
  advancePaid: 'order.advancePaid',
  status: 'order.status',
  notes: 'common.notes',
  photoUri: 'photo.reference',
  measurementSnapshot: 'measurements.title',
};

/** With the phone where the name alone would not tell two customers apart. */
function showCustomer({ t, customers }, id) {
  const customer = customers.find((candidate) => candidate.id === id);
  if (!customer) return t('timeline.deletedCustomer');
  const hasNamesake = customers.some((other) => other !== customer && other.name === customer.name);
  return hasNamesake
    ? t('timeline.namesake', { name: customer.name, phone: customer.phone })
    : customer.name;
}

function showValue(context, field, value) {
  const { t, language, today } = context;
  if (field === 'customerId') return showCustomer(context, value);
  if (field === 'orderDate' || field === 'deliveryDate') return showDay(t, value, today);
  if (['totalPrice', 'advance', 'advancePaid'].includes(field)) return showRupees(t, value);
  if (field === 'garmentLabel') return showGarment(language, value);
  return field === 'status' ? t(`status.${value}`) : value;
}

function describeChange(context, { field, from, to }) {
  const { t } = context;
  const label = t(CHANGE_LABELS[field]);
  if (from === to) return t('timeline.changed', { label });
  return t('timeline.changedFrom', {
    label,
    before: showValue(context, field, from),
    after: showValue(context, field, to),
  });
}

function punctuality(t, { promised, finished }) {
  const late = daysBetween(promised, finished);
  if (late === 0) return t('timeline.onTime');
  return t(late > 0 ? 'order.daysLate' : 'timeline.daysEarly', { count: Math.abs(late) });
}

/** The lines under an event's title. */
export function eventDetails(context, { type, note }) {
  const { t } = context;
  if (type === 'edited') return note.changes.map((change) => describeChange(context, change));
  if (type === 'done') return [punctuality(t, note)];
  if (type === 'collected') return [t('order.piecesTakenOf', note)];
  if (type === 'undone')
    return [
      t('timeline.restored', {
        status: t(`status.${note.restored.status}`),
        total: showRupees(t, note.restored.totalPrice),
      }),
    ];
  if (note.amount) return [showRupees(t, Math.abs(note.amount))];
  return note.advance > 0 ? [t('timeline.advance', { amount: showRupees(t, note.advance) })] : [];
}

/** What the order is waiting for, or null once it is delivered and paid. */
export function nextStep({ t, today }, order) {
  if (order.status === 'delivered') {
    const balance = balanceOf(order);
    return balance > 0 ? t('timeline.awaitingPayment', { amount: showRupees(t, balance) }) : null;
  }
  if (order.status === 'done') {
    const count = daysWaiting(order, today);
    return count === 0 ? t('timeline.awaitingPickup') : t('timeline.awaitingPickupFor', { count });
  }
  const count = daysLate(order, today);
  if (count > 0) return t('timeline.awaitingWorkLate', { count });
  if (order.deliveryDate === today) return t('timeline.awaitingWorkToday');
  return t('timeline.awaitingWork', { day: showDay(t, order.deliveryDate, today) });
}
