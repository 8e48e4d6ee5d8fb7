const { GARMENT_PRESETS } = require('../../src/constants/garments');
const { setNewDate } = require('../../src/services/register/orderEdits');
const { giveRefund, receivePayment } = require('../../src/services/register/orderMoney');
const { handOver, moveOrder } = require('../../src/services/register/orderStatus');
const { bookSlip } = require('../../src/services/register/slips');
const { undo } = require('../../src/services/register/undo');
const { dayOf } = require('../../src/utils/days');
const { handOverOf, slipOf } = require('./slips');

const HOUR = 60 * 60 * 1000;
const DAY = 24 * HOUR;

const at = (tx, now) => ({ ...tx, now });

/** When each order was placed and promised, oldest first, and how far it has got. */
function planOrders(random, { orders, pending, now }) {
  const ready = Math.min(Math.ceil(pending / 4), orders - pending);
  const historyDays = Math.min(3650, Math.max(730, orders / 10));
  const dueInDays = {
    // Every tenth is due today and every tenth is late; the rest fill the next three weeks.
    pending: (index) => [0, -random.between(1, 9)][index % 10] ?? random.between(0, 21),
    done: () => -random.between(0, 8),
    // The first few went out today, so that Accounts has something to show.
    delivered: (index) =>
      index < pending + ready + 3 ? 0 : -random.between(2, Math.floor(historyDays)),
  };
  return Array.from({ length: orders }, (_, index) => {
    const status = index < pending ? 'pending' : index < pending + ready ? 'done' : 'delivered';
    const due = now + dueInDays[status](index) * DAY;
    const placed = Math.min(now, due) - random.between(4, 14) * DAY - random.between(0, 2 * HOUR);
    return { status, due, placed };
  }).sort((first, second) => first.placed - second.placed);
}

function madeUpLine(random, customer) {
  const quantity = random.pick([1, 1, 1, 2, 2, 3]);
  const garment = random.chance(80) ? customer.garment : random.pick(GARMENT_PRESETS);
  return { garment: garment.en, quantity, price: quantity * random.between(12, 60) * 100 };
}

async function deliver(tx, random, id, { quantity }) {
  if (quantity > 1 && random.chance(5))
    await handOver(tx, { lines: [{ id, pieces: 1 }], share: 'nothing' });
  const share = random.chance(94) ? 'all' : random.pick(['nothing', 'discount']);
  await handOver(tx, handOverOf(id, 0, share));
  if (share === 'all' && random.chance(1))
    await giveRefund(tx, id, { amount: 100, lowersTotal: true });
}

async function work(tx, random, id, line, { status, due, placed }) {
  if (random.chance(8)) {
    await setNewDate(at(tx, placed + HOUR), id, dayOf(due - 2 * DAY));
    await setNewDate(at(tx, placed + DAY), id, dayOf(due));
  }
  if (status === 'pending') return;
  await moveOrder(
    at(tx, due - random.between(0, 2) * DAY - random.between(HOUR, 2 * HOUR)),
    id,
    'done',
  );
  if (status === 'delivered')
    await deliver(at(tx, due - random.between(0, HOUR)), random, id, line);
}

/** Takes the planned orders, some on one slip and some as alterations, and works on each. */
async function addOrders(tx, random, people, plan) {
  for (let next = 0; next < plan.length;) {
    const { status, due, placed } = plan[next];
    const customer = random.pick(people);
    const isPair = status === 'delivered' && plan[next + 1]?.status === status && random.chance(15);
    const lines = Array.from({ length: isPair ? 2 : 1 }, () => madeUpLine(random, customer));
    if (customer.deliveredId && random.chance(2))
      Object.assign(lines[0], { altersId: customer.deliveredId, measurements: 'keep' });
    const advance = random.pick([0, 500, 1000, lines[0].price]);
    const dates = { orderDate: dayOf(placed), deliveryDate: dayOf(due) };
    const ids = await bookSlip(
      at(tx, placed),
      slipOf({ customerId: customer.id, ...dates, advance, lines }),
    );
    if (advance < lines[0].price && random.chance(2)) {
      const mistake = await receivePayment(at(tx, placed), [ids[0]], { share: 'all' });
      await undo(at(tx, placed), mistake);
    }
    for (const [index, id] of ids.entries()) await work(tx, random, id, lines[index], plan[next]);
    if (status === 'delivered') customer.deliveredId = ids[0];
    next += lines.length;
  }
}

module.exports = { addOrders, at, planOrders };
