import * as fc from 'fast-check';
import { auditRegister } from '../../scripts/faults/audit';
import { listOrders } from '../../src/services/register/orderLists';
import { deleteOrder, editOrder } from '../../src/services/register/orders';
import { moveOrder, receivePayment } from '../../src/services/register/orderStatus';
import { newPhone } from '../support/setUp';
import { openShop, orderForm, TODAY } from '../support/shop';

const TOTAL = 3000;
const DAYS = ['2027-01-02', '2027-01-05', TODAY, '2027-01-07', '2027-01-13', '2027-01-14'];

const action = fc.record({
  kind: fc.constantFrom(
    'create',
    'create',
    'edit',
    'pay',
    'done',
    'done',
    'reopened',
    'delivered',
    'delivered',
    'delete',
  ),
  target: fc.nat(2),
  deliveryDate: fc.constantFrom(...DAYS),
  amount: fc.constantFrom(0, 1000, 2000),
  status: fc.constantFrom(undefined, undefined, 'pending', 'done', 'delivered'),
});

function pay(order, amount) {
  if (amount === 0 || order.advancePaid + amount > TOTAL) return false;
  order.advancePaid += amount;
  order.types.push('paid');
  return true;
}

function stand(order, status, now) {
  if (status === order.status) return;
  if (status === 'pending') order.completedAt = null;
  else if (order.status === 'pending') order.completedAt = now;
  Object.assign(order, { status, deliveredAt: status === 'delivered' ? now : null });
}

/** Applies an action to the model of an order, and returns whether the register should accept it. */
function predict(order, { kind, deliveryDate, amount, status = order.status }, now) {
  if (kind === 'delete') return (order.isDeleted = true);
  if (order.isDeleted) return false;
  if (kind === 'pay') return pay(order, amount);
  if (kind === 'edit') {
    if (status !== order.status && order.status !== 'delivered') return false;
    if (
      deliveryDate !== order.deliveryDate ||
      amount !== order.advancePaid ||
      status !== order.status
    )
      order.types.push('edited');
    stand(Object.assign(order, { deliveryDate, advancePaid: amount }), status, now);
    return true;
  }
  const [from, to] = {
    done: ['pending', 'done'],
    reopened: ['done', 'pending'],
    delivered: ['done', 'delivered'],
  }[kind];
  if (order.status !== from) return order.status === to;
  if (kind === 'delivered' && amount > 0 && !pay(order, amount)) return false;
  stand(order, to, now);
  order.types.push(kind);
  return true;
}

function perform(shop, customerId, id, { kind, deliveryDate, amount, status }) {
  if (kind === 'delete') return shop.write(deleteOrder, id);
  if (kind === 'pay') return shop.write(receivePayment, id, amount);
  if (kind === 'edit')
    return shop.write(
      editOrder,
      id,
      orderForm(customerId, { deliveryDate, advancePaid: amount, status }),
    );
  return shop.write(moveOrder, id, kind, kind === 'delivered' && amount > 0 ? amount : null);
}

async function expectAgreement(shop, orders) {
  const ids = (list) => list.map((order) => order.id);
  const byDate = [...orders].sort((a, b) => a.deliveryDate.localeCompare(b.deliveryDate));
  const pending = byDate.filter((order) => order.status === 'pending');
  const completed = byDate.filter((order) => order.status !== 'pending');
  const ready = orders
    .filter((order) => order.status === 'done')
    .sort((a, b) => a.completedAt - b.completedAt);
  const on = (day, list) => list.filter((order) => order.deliveryDate === day);
  const overdue = pending.filter((order) => order.deliveryDate < TODAY);

  const { counts, rows, week } = await shop.dashboard();
  expect(counts).toEqual({
    customers: 1,
    pending: pending.length,
    completed: completed.length,
    ready: ready.length,
    toCollect: ready.reduce((sum, order) => sum + TOTAL - order.advancePaid, 0),
    dueToday: on(TODAY, pending).length,
    doneToday: on(TODAY, completed).length,
    overdue: overdue.length,
  });
  expect([rows.dueToday, rows.overdue, rows.ready].map(ids)).toEqual(
    [on(TODAY, pending), overdue, ready].map(ids),
  );
  expect(week.map(({ count }) => count)).toEqual([
    on('2027-01-07', pending).length,
    0,
    0,
    0,
    0,
    0,
    on('2027-01-13', pending).length,
  ]);
  expect(ids((await shop.query(listOrders, { filter: 'pending' })).rows)).toEqual(ids(pending));
  expect(ids((await shop.query(listOrders, { filter: 'done' })).rows)).toEqual(ids(completed));
  for (const { types, ...order } of orders) {
    expect(await shop.orderById(order.id)).toMatchObject({
      ...order,
      events: types.map((type) => ({ type })),
    });
  }
}

test('counts, lists, timestamps and timelines agree with a model, also when actions overlap', async () => {
  const batches = fc.array(fc.array(action, { minLength: 1, maxLength: 5 }), {
    minLength: 8,
    maxLength: 20,
  });
  const property = fc.asyncProperty(batches, async (plan) => {
    newPhone();
    const shop = await openShop();
    await shop.register.hold((sql) => sql.exec('PRAGMA synchronous = OFF'));
    const customerId = await shop.customer();
    const orders = [];
    for (const batch of plan) {
      shop.clock.now += 60_000;
      const known = orders.slice(-3);
      const running = batch.map(async (step) => {
        const order = known[step.target];
        if (step.kind === 'create' || !order) {
          const { deliveryDate, amount: advancePaid } = step;
          const id = await shop.order(customerId, { deliveryDate, advancePaid });
          orders.push({
            id,
            deliveryDate,
            advancePaid,
            status: 'pending',
            completedAt: null,
            deliveredAt: null,
            types: ['placed'],
          });
        } else {
          const isAllowed = predict(order, step, shop.clock.now);
          const outcome = await perform(shop, customerId, order.id, step).then(
            () => 'accepted',
            (error) => error.code,
          );
          expect(outcome).toMatch(isAllowed ? 'accepted' : /^(moveRefused|recordGone|payment)/);
        }
      });
      await Promise.all(running);
      await expectAgreement(
        shop,
        orders.filter((order) => !order.isDeleted),
      );
    }
    await shop.query(auditRegister);
    await shop.register.close();
  });
  await fc.assert(property, { seed: 20270106, numRuns: 60 });
});
