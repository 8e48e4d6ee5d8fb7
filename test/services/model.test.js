import * as fc from 'fast-check';
import { wordsIn } from '../../scripts/drive/steps';
import { auditRegister } from '../../scripts/faults/audit';
import { balanceOf } from '../../src/rules/money';
import { FieldProblems, Problem } from '../../src/rules/problems';
import { messageText } from '../../src/services/documents/messages';
import { orderTable } from '../../src/services/documents/orderTable';
import { receipt } from '../../src/services/documents/receipt';
import { getAccounts, listMonthReceipts, listTakings } from '../../src/services/register/accounts';
import { deleteOrder, editOrder } from '../../src/services/register/orderEdits';
import { listOrders } from '../../src/services/register/orderLists';
import {
  giveDiscount,
  giveRefund,
  listOwing,
  receivePayment,
} from '../../src/services/register/orderMoney';
import { requireOrder } from '../../src/services/register/orderRecord';
import { handOver, moveOrder } from '../../src/services/register/orderStatus';
import { listStanding, takeBack } from '../../src/services/register/payments';
import { bookSlip, getReceipt } from '../../src/services/register/slips';
import { undo } from '../../src/services/register/undo';
import { sumOf } from '../../src/utils/collections';
import { dayOf } from '../../src/utils/days';
import { LedgerModel } from '../support/ledgerModel';
import { newPhone } from '../support/setUp';
import { openShop, orderForm, SHOP_PROFILE, TODAY } from '../support/shop';

const DAYS = ['2027-01-02', '2027-01-05', TODAY, '2027-01-07', '2027-01-13', '2027-01-14'];
const QUANTITY = 2;
const KINDS =
  'book book edit edit pay payAll takeBack refund discount done done done reopened handOver handOver handOver undo undo delete';

const action = fc.record({
  kind: fc.constantFrom(...KINDS.split(' ')),
  target: fc.nat(2),
  deliveryDate: fc.constantFrom(...DAYS),
  prices: fc.array(fc.constantFrom(3000, 3000, 1500, 5000, 0), { minLength: 1, maxLength: 3 }),
  amount: fc.constantFrom(0, 500, 1000, 2000, 4000),
  status: fc.constantFrom(undefined, undefined, 'pending', 'done'),
  share: fc.constantFrom('all', 'part', 'nothing', 'discount'),
  fate: fc.constantFrom('kept', 'givenBack'),
  takesOne: fc.boolean(),
  keepsAdvance: fc.boolean(),
  lowersTotal: fc.boolean(),
});

const ANSWERS = { refund: true, wasReceived: false, keepsDiscount: true };

/** Each runs inside its own transaction, so that actions can be started without waiting. */
const servicesFor = (customerId) => ({
  book: (tx, id, { prices, amount, deliveryDate }) =>
    bookSlip(
      tx,
      orderForm(customerId, {
        deliveryDate,
        advance: amount,
        quantity: QUANTITY,
        lines: prices.map((price) => ({ price })),
      }),
    ),
  done: (tx, id) => moveOrder(tx, id, 'done'),
  reopened: (tx, id) => moveOrder(tx, id, 'reopened'),
  handOver: (tx, id, { takesOne, ...typed }) =>
    handOver(tx, { ...typed, lines: [{ id, ...(takesOne && { pieces: 1 }) }] }),
  pay: (tx, id, { amount }) => receivePayment(tx, [id], { share: 'part', amount }),
  payAll: async (tx, id, { amount }) =>
    receivePayment(
      tx,
      (await listOwing(tx.sql, customerId)).map((order) => order.id),
      { share: 'part', amount },
    ),
  async takeBack(tx, id) {
    await requireOrder(tx.sql, id);
    const [last] = await listStanding(tx.sql, 'orderId = $id', { id });
    await takeBack(tx, last?.receiptNo);
  },
  refund: giveRefund,
  discount: (tx, id, typed) => giveDiscount(tx, id, typed, ANSWERS),
  async edit(tx, id, { prices: [price], amount, keepsAdvance, deliveryDate, status }) {
    const advance = keepsAdvance ? (await requireOrder(tx.sql, id)).advance : amount;
    await editOrder(
      tx,
      id,
      orderForm(customerId, { price, advance, deliveryDate, status, quantity: QUANTITY }),
      ANSWERS,
    );
  },
  delete: (tx, id, { fate }) => deleteOrder(tx, id, fate),
});

const numbers = (list) => list.map((order) => order.no ?? order.orderNo);

async function expectListsAgree(shop, model) {
  const { orders } = model;
  const byDate = [...orders].sort((a, b) => a.deliveryDate.localeCompare(b.deliveryDate));
  const inStatus = (...statuses) => byDate.filter((order) => statuses.includes(order.status));
  const [pending, completed] = [inStatus('pending'), inStatus('done', 'delivered')];
  const ready = inStatus('done').sort((a, b) => b.completedAt - a.completedAt || b.no - a.no);
  const on = (day, list) => list.filter((order) => order.deliveryDate === day);
  const overdue = pending.filter((order) => order.deliveryDate < TODAY);

  const { counts, rows, week } = await shop.dashboard();
  expect(counts).toEqual({
    customers: 1,
    pending: pending.length,
    completed: completed.length,
    ready: ready.length,
    longWaits: 0,
    toCollect: sumOf(ready, model.balance),
    owedAfterDelivery: sumOf(inStatus('delivered'), model.balance),
    dueToday: on(TODAY, pending).length,
    doneToday: on(TODAY, completed).length,
    overdue: overdue.length,
  });
  expect([rows.dueToday, rows.overdue, rows.ready].map(numbers)).toEqual(
    [on(TODAY, pending), overdue, ready].map(numbers),
  );
  expect(week.map(({ pieces }) => pieces)).toEqual(
    week.map(({ day }) => on(day, pending).length * QUANTITY),
  );
  for (const [filter, expected] of Object.entries({
    pending,
    done: completed,
    ready: inStatus('done'),
  })) {
    const found = (await shop.query(listOrders, { filter, size: 999 })).rows;
    expect(found.map((row) => [row.orderNo, balanceOf(row)])).toEqual(
      expected.map((order) => [order.no, model.balance(order)]),
    );
  }
}

async function expectAccountsAgree(shop, model, today) {
  const takenOn = (day) =>
    sumOf(
      model.standing((payment) => payment.day.startsWith(day)),
      ({ amount }) => amount,
    );
  const accounts = await shop.query(getAccounts, { today, debtors: 5 });
  const owed = sumOf(
    model.orders.filter(({ status }) => status === 'delivered'),
    model.balance,
  );
  expect(accounts).toMatchObject({
    receivedToday: takenOn(today),
    owed,
    debtors: owed ? [{ owed }] : [],
  });
  expect(accounts.months.at(-1).amount).toBe(takenOn('2027-01'));
  const receipts = await shop.query(listMonthReceipts, '2027-01', -1);
  expect(sumOf(receipts, ({ amount }) => amount)).toBe(takenOn('2027-01'));
  for (const { day, amount } of await shop.query(listTakings, '2027-01'))
    expect(amount).toBe(takenOn(day));
}

async function expectOrderAgrees(shop, model, order, id) {
  const {
    total: totalPrice,
    discount,
    status,
    completedAt,
    deliveredAt,
    taken: piecesTaken,
  } = order;
  const page = await shop.orderById(id);
  expect(page).toMatchObject({
    totalPrice,
    discount,
    status,
    completedAt,
    deliveredAt,
    piecesTaken,
    advancePaid: model.received(order),
    advance: model.advance(order),
  });
  const mates = model.orders.filter(({ slip }) => slip === order.slip);
  expect(numbers(page.linked)).toEqual(numbers(mates.filter((mate) => mate !== order)));

  const context = { t: wordsIn('en'), language: 'en', shop: SHOP_PROFILE, today: TODAY };
  const slip = await shop.query(getReceipt, id);
  const balance = sumOf(mates, model.balance);
  expect(sumOf(slip.payments, ({ amount }) => amount)).toBe(sumOf(mates, model.received));
  if (balance === 0) return;
  const rupees = `Rs ${balance.toLocaleString('en')}`;
  expect(receipt(context, slip).source).toMatch(
    new RegExp(`Balance</span>\\s*<span class="large">${rupees}<`),
  );
  expect(messageText(context, 'booked', { ...slip, name: 'Ali' })).toContain(
    `The balance is ${rupees}.`,
  );
  const amounts = [sumOf(mates, (mate) => mate.total), sumOf(mates, model.received), balance];
  const totals = orderTable(context, slip.orders, '')[0].source.match(/<tfoot>.*/s)[0];
  expect(totals.match(/(?<="amount">)[\d,]+/g)).toEqual(
    amounts.map((amount) => amount.toLocaleString('en')),
  );
}

test('orders, slips and money agree with a model everywhere, also when actions overlap', async () => {
  const batches = fc.array(fc.array(action, { minLength: 1, maxLength: 5 }), {
    minLength: 10,
    maxLength: 20,
  });
  const accepted = new Set();
  const property = fc.asyncProperty(batches, async (plan) => {
    newPhone();
    const shop = await openShop();
    await shop.register.hold((sql) => sql.exec('PRAGMA synchronous = OFF'));
    const services = servicesFor(await shop.customer());
    const model = new LedgerModel();
    const ids = [];
    let undoSteps = null;
    async function perform(tx, step) {
      const result = await (step.kind === 'undo'
        ? undo(tx, undoSteps)
        : services[step.kind](tx, ids[step.no - 1], step));
      if (step.kind === 'book') ids.push(...result);
      undoSteps = result;
    }
    for (const batch of plan) {
      shop.clock.now += 4 * 3_600_000;
      const today = dayOf(shop.clock.now);
      const running = batch.map(async (drawn) => {
        const no = model.state.orders.length - drawn.target;
        const isPossible = no > 0 && (drawn.kind !== 'undo' || model.state.undo);
        const kind = isPossible ? drawn.kind : 'book';
        const step = { ...drawn, kind, no: ['book', 'payAll', 'undo'].includes(kind) ? null : no };
        const isAllowed = model.apply(step, shop.clock.now, today);
        const outcome = await shop.write(perform, step).then(
          () => accepted.add(kind) && true,
          (error) => (error instanceof Problem || error instanceof FieldProblems ? false : error),
        );
        expect([step, outcome]).toEqual([step, isAllowed]);
      });
      await Promise.all(running);
      await expectListsAgree(shop, model);
      await expectAccountsAgree(shop, model, today);
      for (const order of model.orders.slice(-4))
        await expectOrderAgrees(shop, model, order, ids[order.no - 1]);
    }
    await shop.query(auditRegister);
    await shop.register.close();
  });
  await fc.assert(property, { seed: 20270106, numRuns: 60 });
  expect(accepted).toEqual(new Set(KINDS.split(' ')));
});
