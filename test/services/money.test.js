import Database from 'better-sqlite3';
import { wordsIn } from '../../scripts/drive/steps';
import { auditRegister, dumpRegister } from '../../scripts/faults/audit';
import { pathOf } from '../../scripts/node/restoreFrom';
import { seededRandom } from '../../scripts/sampleShop/random';
import { showBalance } from '../../src/rules/moneyWords';
import { eventDetails } from '../../src/screens/orders/detail/timelineWords';
import { migrate, MIGRATIONS } from '../../src/services/database/migrations';
import { connectRegister } from '../../src/services/database/registerConnection';
import { messageText } from '../../src/services/documents/messages';
import { receipt } from '../../src/services/documents/receipt';
import { getAccounts, listTakings } from '../../src/services/register/accounts';
import { deleteCustomer } from '../../src/services/register/customers';
import { deleteOrder, editOrder } from '../../src/services/register/orderEdits';
import { listOwing } from '../../src/services/register/orderMoney';
import { handOver, moveOrder } from '../../src/services/register/orderStatus';
import { takeBack } from '../../src/services/register/payments';
import { getReceipt } from '../../src/services/register/slips';
import { undo } from '../../src/services/register/undo';
import { openRegister } from '../../src/services/upgrade';
import { pick } from '../../src/utils/collections';
import { dayOf } from '../../src/utils/days';
import { newPhone } from '../support/setUp';
import { openShop, orderForm, SHOP_PROFILE, TODAY } from '../support/shop';

const DAY = 86_400_000;

let shop;
let ali;
beforeEach(async () => {
  shop = await openShop();
  ali = await shop.customer();
});

const edit = (id, changes, answers) =>
  shop.write(editOrder, id, orderForm(ali, { measurements: 'keep', ...changes }), answers);
const moneyOn = async (id) =>
  pick(await shop.orderById(id), ['totalPrice', 'advancePaid', 'advance', 'discount']);
const takings = async () =>
  (await shop.query(listTakings, '2027-01')).map(({ day, amount }) => [day.slice(8), amount]);
const receiptOf = async (id, type) =>
  (await shop.orderById(id)).events.findLast((event) => event.type === type).payment.receiptNo;

test.each([
  [true, 3000],
  [false, 1000],
])(
  'a delivery that is set back asks about its money, and the answer %s leaves %d',
  async (wasReceived, advancePaid) => {
    const id = await shop.order(ali);
    await shop.deliver(id, 0, 'all');
    await expect(edit(id, { status: 'done' })).rejects.toMatchObject({
      code: 'wasReceived',
      details: { amount: 2000 },
    });
    await edit(id, { status: 'done' }, { wasReceived });
    expect(await shop.orderById(id)).toMatchObject({ status: 'done', advancePaid });
    expect(await takings()).toEqual([['06', advancePaid]]);
  },
);

test('a discount that was given with a delivery can go back with it', async () => {
  const id = await shop.order(ali);
  await shop.deliver(id, 1500, 'discount');
  expect(await moneyOn(id)).toEqual({
    totalPrice: 2500,
    advancePaid: 2500,
    advance: 1000,
    discount: 500,
  });
  await edit(id, { status: 'done', price: 2500 }, { wasReceived: false, keepsDiscount: false });
  expect(await moneyOn(id)).toEqual({
    totalPrice: 3000,
    advancePaid: 1000,
    advance: 1000,
    discount: 0,
  });
});

test('a mistaken payment is taken back, stays marked, and counts on no day', async () => {
  const id = await shop.order(ali, { price: 5000 });
  shop.clock.now += DAY;
  await shop.pay(id, 2000);
  shop.clock.now += DAY;
  await shop.write(takeBack, await receiptOf(id, 'paid'));
  await shop.pay(id, 200);
  expect(await moneyOn(id)).toMatchObject({ advancePaid: 1200, advance: 1000 });
  expect(
    (await shop.orderById(id)).events.map(({ type, payment }) => [type, payment?.isTakenBack]),
  ).toEqual([
    ['placed', 0],
    ['paid', 1],
    ['takenBack', undefined],
    ['paid', 0],
  ]);
  expect(await takings()).toEqual([
    ['08', 200],
    ['06', 1000],
  ]);
});

test("Edit's advance is the advance alone, and a change to it is a correction on that day", async () => {
  const id = await shop.order(ali, { price: 5000 });
  await shop.pay(id, 2000);
  shop.clock.now += DAY;
  await edit(id, { price: 5000, advance: 200 });
  expect(await moneyOn(id)).toMatchObject({ advancePaid: 2200, advance: 200 });
  expect(await takings()).toEqual([
    ['07', -800],
    ['06', 3000],
  ]);
  await expect(edit(id, { price: 5000, advance: 4000 })).rejects.toMatchObject({
    fields: { advance: { code: 'receivedOverTotal' } },
  });
  await expect(shop.write(takeBack, await receiptOf(id, 'placed'))).rejects.toThrow(
    'takeBackLaterFirst',
  );
});

test('a lower price after full payment offers a refund, which is money out on its own day', async () => {
  const id = await shop.order(ali, { price: 5000, advance: 5000 });
  shop.clock.now += DAY;
  const lowered = { price: 4000, advance: 5000 };
  await expect(edit(id, lowered)).rejects.toMatchObject({
    code: 'refund',
    details: { amount: 1000 },
  });
  await edit(id, lowered, { refund: true });
  await edit(id, { ...lowered, notes: 'The form opens and saves as before' });
  expect(await moneyOn(id)).toMatchObject({ totalPrice: 4000, advancePaid: 4000 });
  expect(await takings()).toEqual([
    ['07', -1000],
    ['06', 5000],
  ]);
});

test('Undo of Reopen gives back the day that the work was finished, and only straight away', async () => {
  const id = await shop.order(ali);
  await shop.write(moveOrder, id, 'done');
  const { completedAt } = await shop.orderById(id);
  shop.clock.now += 5 * DAY;
  const steps = await shop.write(moveOrder, id, 'reopened');
  await shop.write(undo, steps);
  const order = await shop.orderById(id);
  expect([order.status, order.completedAt, order.events.map(({ type }) => type)]).toEqual([
    'done',
    completedAt,
    ['placed', 'done', 'reopened', 'undone'],
  ]);
  await expect(shop.write(undo, steps)).rejects.toThrow('moveRefused');
});

test("one sum fills a customer's delivered orders first, then the oldest, and is taken back as one", async () => {
  const ids = [await shop.order(ali), await shop.order(ali), await shop.order(ali)];
  await shop.deliver(ids[2]);
  const received = async () =>
    (await Promise.all(ids.map(moneyOn))).map((money) => money.advancePaid);
  await shop.pay(
    (await shop.query(listOwing, ali)).map(({ id }) => id),
    2500,
  );
  expect(await received()).toEqual([1500, 1000, 3000]);
  await shop.write(takeBack, await receiptOf(ids[0], 'paid'));
  expect(await received()).toEqual([1000, 1000, 1000]);
});

test("deleting never changes a past day's takings, and leaves no name behind", async () => {
  const kamran = await shop.customer({ name: 'Kamran Zubairi', phone: '03219998887' });
  const [returned, kept, moved] = [
    await shop.order(kamran),
    await shop.order(kamran),
    await shop.order(kamran),
  ];
  await shop.deliver(await shop.order(kamran));
  await edit(moved, {});
  shop.clock.now += DAY;
  await expect(shop.write(deleteOrder, kept)).rejects.toMatchObject({
    fields: { fate: { code: 'chooseOne' } },
  });
  await shop.write(deleteOrder, kept, 'kept');
  await shop.write(deleteOrder, returned, 'givenBack');
  await shop.write(deleteCustomer, kamran);
  expect(await takings()).toEqual([
    ['07', -1000],
    ['06', 4000],
  ]);
  expect(JSON.stringify(await shop.dump())).not.toMatch(/kamran|9998887/i);
  expect((await shop.query(getAccounts, { today: TODAY, debtors: 5 })).debtors).toEqual([]);
});

test('the timeline tells namesakes apart', async () => {
  const id = await shop.order(await shop.customer({ phone: '03219998887' }));
  await edit(id, {});
  const { events, customers } = await shop.orderById(id);
  expect(eventDetails({ t: wordsIn('en'), customers }, events[1])).toEqual([
    'Customer: Ali Raza (03219998887) to Ali Raza (03001234567)',
  ]);
});

test('an order without a price has no word of money, until one is set at hand-over', async () => {
  const id = await shop.order(ali, { price: '', advance: '' });
  await shop.write(moveOrder, id, 'done');
  const context = { t: wordsIn('en'), language: 'en', shop: SHOP_PROFILE, today: TODAY };
  const slip = await shop.query(getReceipt, id);
  const texts = [
    ...['booked', 'ready'].map((kind) => messageText(context, kind, { ...slip, name: 'Ali' })),
    receipt(context, slip).source,
  ];
  for (const text of texts) expect(text).not.toMatch(/paid|Rs |balance/i);
  expect(showBalance(context.t, slip.order)).toBe('No price');
  const steps = await shop.write(handOver, { lines: [{ id, price: '1500' }], share: 'all' });
  expect(await moneyOn(id)).toMatchObject({ totalPrice: 1500, advancePaid: 1500 });
  await shop.write(undo, steps);
  expect(await shop.orderById(id)).toMatchObject({ totalPrice: 0, advancePaid: 0, status: 'done' });
});

test('Ready never claims the rest of a slip', async () => {
  const [first] = await shop.slip(ali, { lines: [{}, { garment: 'Waistcoat' }] });
  await shop.write(moveOrder, first, 'done');
  const context = { t: wordsIn('en'), language: 'en', shop: SHOP_PROFILE, today: TODAY };
  expect(
    messageText(context, 'ready', { ...(await shop.query(getReceipt, first)), name: 'Ali' }),
  ).toBe(
    'Assalam o Alaikum Ali. Your order #1 (Kurta pajama) is ready. #2 (Waistcoat) is still being stitched. The balance is Rs 2,000. Thank you, Madina Tailors',
  );
});

test.each([1, 2, 3, 4, 5])(
  "random format 1 shop %d keeps every balance, with payments on their events' days",
  async (seed) => {
    newPhone();
    const random = seededRandom(seed);
    const old = connectRegister();
    await migrate(old, { migrations: MIGRATIONS.slice(0, 1) });
    await old.close();
    const database = new Database(pathOf(['register.db']));
    database.exec(`PRAGMA synchronous = OFF; INSERT INTO shop VALUES ('shop', 'Old', NULL, NULL, 'en', 'in', 0);
    INSERT INTO customer VALUES ('c', 'Ali', 'ali', '03001234567', '03001234567', NULL, NULL, 0, 0)`);
    const [received, byDay] = [{}, {}];
    for (let orderNo = 1; orderNo <= 40; orderNo += 1) {
      const id = `order ${orderNo}`;
      database
        .prepare(
          `INSERT INTO orders VALUES (?, ?, 'c', NULL, 'Coat', 1, NULL, NULL, NULL, '2026-01-01', '2026-01-01', 'pending', 9000, 0, NULL, NULL, 0, 0)`,
        )
        .run(id, orderNo);
      received[id] = 0;
      for (let count = 0; count < random.between(1, 8); count += 1) {
        const [from, to] = [received[id], random.between(0, 9) * 1000];
        const at = Date.parse('2026-03-01') + random.between(0, 400) * 1_800_000;
        const changes = [
          { field: 'notes' },
          ...(to === from ? [] : [{ field: 'advancePaid', from, to }]),
        ];
        const [type, note] =
          count === 0
            ? ['placed', { advance: to }]
            : to > from && random.chance(50)
              ? ['paid', { amount: to - from }]
              : ['edited', { changes }];
        database
          .prepare('INSERT INTO orderEvent VALUES (NULL, ?, ?, ?, ?, ?)')
          .run(random.uuid(), id, type, at, JSON.stringify(note));
        database.prepare('UPDATE orders SET advancePaid = ? WHERE id = ?').run(to, id);
        received[id] = to;
        if (to !== from) byDay[dayOf(at)] = (byDay[dayOf(at)] ?? 0) + to - from;
      }
    }
    database.close();
    const register = await openRegister();
    const { orders, takings: days } = await register.query(dumpRegister);
    expect(Object.fromEntries(orders.map((order) => [order.id, order.advancePaid]))).toEqual(
      received,
    );
    expect(Object.fromEntries(days.map(({ day, amount }) => [day, amount]))).toEqual(byDay);
    await register.query(auditRegister);
  },
);
