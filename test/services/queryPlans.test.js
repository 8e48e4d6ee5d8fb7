import { sqliteProbe } from '../../scripts/node/expoSqlite';
import { fillShop } from '../../scripts/sampleShop';
import { seededRandom } from '../../scripts/sampleShop/random';
import { listCustomers, listSharingPhone } from '../../src/services/register/customers';
import { listOrders } from '../../src/services/register/orderLists';
import { getOrderWithTimeline } from '../../src/services/register/orders';
import { openShop, TODAY } from '../support/shop';

const LARGE_TABLE_SCAN = /^SCAN (orders|customer|orderEvent|measurementSet)\b/;

let shop;
beforeEach(async () => {
  shop = await openShop();
  await fillShop(shop.register, seededRandom(1), { customers: 600, orders: 100 });
});

async function planOf(read) {
  const steps = [];
  sqliteProbe.onStatement = (source, values, database) =>
    steps.push(...database.prepare(`EXPLAIN QUERY PLAN ${source}`).all(values));
  await read();
  sqliteProbe.onStatement = null;
  expect(steps).not.toHaveLength(0);
  return steps;
}

const scansIn = (steps) =>
  steps.map((step) => step.detail).filter((detail) => LARGE_TABLE_SCAN.test(detail));

test('the Dashboard scans only the index of orders that are ready', async () => {
  expect(scansIn(await planOf(shop.dashboard))).toEqual([
    expect.stringMatching(/INDEX ordersReady$/),
  ]);
});

test('an order, a day, a customer and a shared phone are looked up without any scan', async () => {
  const steps = await planOf(async () => {
    await shop.query(
      getOrderWithTimeline,
      (await shop.query(listOrders, { filter: 'pending', from: TODAY, to: TODAY })).rows[0]?.id ??
        '',
    );
    await shop.query(listOrders, { customerId: 'someone' });
    await shop.query(listSharingPhone, { phone: '03001234567' });
  });
  expect(scansIn(steps)).toEqual([]);
});

test.each([
  ['customers', listCustomers, {}],
  ['customers by name', listCustomers, { searchText: 'ali' }],
  ['customers by phone', listCustomers, { searchText: '+92300' }],
  ['all orders', listOrders, { latestFirst: true }],
  ['pending orders', listOrders, { filter: 'pending' }],
  ['done orders', listOrders, { filter: 'done', latestFirst: true }],
  ['orders by a common phone', listOrders, { searchText: '03' }],
  ['orders by a rare name', listOrders, { searchText: 'raza' }],
])(
  'pages of %s come from an index, and later pages seek to their place',
  async (name, list, filters) => {
    const view = { ...filters, size: 1 };
    const { next } = await shop.query(list, view);
    for (const scan of scansIn(await planOf(() => shop.query(list, view))))
      expect(scan).toMatch(/USING (COVERING )?INDEX/);
    const later = scansIn(await planOf(() => shop.query(list, view, next)));
    // Finding the customers that an order search matches is one pass over their index.
    const isOrderSearch = list === listOrders && filters.searchText;
    expect(later).toEqual(
      isOrderSearch ? ['SCAN customer USING COVERING INDEX customerByName'] : [],
    );
  },
);
