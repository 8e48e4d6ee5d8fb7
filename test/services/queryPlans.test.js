import { sqliteProbe } from '../../scripts/node/expoSqlite';
import { fillShop } from '../../scripts/sampleShop';
import { seededRandom } from '../../scripts/sampleShop/random';
import { getAccounts, listReceipts, listTakings } from '../../src/services/register/accounts';
import { listCustomers } from '../../src/services/register/customerLists';
import { getCustomerPage } from '../../src/services/register/customerPage';
import { getNamesSharing } from '../../src/services/register/customers';
import { listGarmentChoices } from '../../src/services/register/garmentTypes';
import { listVersions } from '../../src/services/register/measurementSets';
import { listOrders } from '../../src/services/register/orderLists';
import { getOrderPage } from '../../src/services/register/orderPage';
import { listAlsoReady } from '../../src/services/register/orderStatus';
import { listReceipt } from '../../src/services/register/payments';
import { getLoads, getReceipt } from '../../src/services/register/slips';
import { openShop, TODAY } from '../support/shop';

const LARGE_TABLE_SCAN =
  /^SCAN (orders|mate|last|customer|nameSound|orderEvent|measurementSet|measurementVersion|payment|takings|debt)\b/;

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

test('every page and dialog is looked up without any scan', async () => {
  const { id, customerId } = await shop.query((sql) =>
    sql.first('SELECT * FROM orders WHERE slipNo'),
  );
  const lookups = [
    [getOrderPage, { id }],
    [getReceipt, id],
    [listAlsoReady, id],
    [listReceipt, 1],
    [getLoads, { from: TODAY, to: TODAY }],
    [getCustomerPage, customerId],
    [listVersions, 'some set'],
    [listOrders, { filter: 'pending', from: TODAY, to: TODAY }],
    [listOrders, { customerId }],
    [listOrders, { onlyId: id }],
    [getNamesSharing, { phone: '03001234567', bookNo: '417' }],
    [listTakings, '2027-01'],
    [listReceipts, { from: TODAY, limit: 5 }],
  ];
  for (const [find, input] of lookups)
    expect([find.name, scansIn(await planOf(() => shop.query(find, input)))]).toEqual([
      find.name,
      [],
    ]);
});

test('Accounts and the order form read only the end of an index', async () => {
  expect(
    scansIn(await planOf(() => shop.query(getAccounts, { today: TODAY, debtors: 5 }))),
  ).toEqual(['SCAN debt USING INDEX debtsBySize']);
  expect(scansIn(await planOf(() => shop.query(listGarmentChoices)))).toEqual([
    'SCAN orders USING INDEX sqlite_autoindex_orders_2',
  ]);
});

test.each([
  ['customers', listCustomers, {}],
  ['customers by sound', listCustomers, { searchText: 'bilaal' }],
  ['customers by their notes', listCustomers, { searchText: 'model town' }],
  ['customers by name', listCustomers, { searchText: 'ali' }],
  ['customers by phone', listCustomers, { searchText: '+92300' }],
  ['all orders', listOrders, { latestFirst: true }],
  ['pending orders', listOrders, { filter: 'pending' }],
  ['ready orders', listOrders, { filter: 'ready' }],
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
    // A search passes over an index of customers, and never over the orders.
    const later = scansIn(await planOf(() => shop.query(list, view, next)));
    expect(
      later.filter(
        (scan) => !filters.searchText || !/^SCAN customer USING (COVERING )?INDEX/.test(scan),
      ),
    ).toEqual([]);
  },
);
