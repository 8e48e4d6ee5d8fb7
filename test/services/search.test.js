const { fillShop } = require('../../scripts/sampleShop');
const { seededRandom } = require('../../scripts/sampleShop/random');
const { searchKey } = require('../../src/rules/search');
const { listCustomers } = require('../../src/services/register/customerLists');
const {
  addOrFindCustomer,
  editCustomer,
  getNamesSharing,
  listFamily,
} = require('../../src/services/register/customers');
const { listOrders } = require('../../src/services/register/orderLists');
const { NAME_PAIRS } = require('../support/namePairs');
const { openShop } = require('../support/shop');

const namesFor = async (shop, searchText) =>
  (await shop.query(listCustomers, { searchText })).rows.map(({ name, match }) =>
    match ? `${name} (${match})` : name,
  );

async function shopOf(...customers) {
  const shop = await openShop();
  await shop.register.hold((sql) => sql.exec('PRAGMA synchronous = OFF'));
  for (const customer of customers)
    await shop.order(
      await shop.customer(typeof customer === 'string' ? { name: customer } : customer),
    );
  return shop;
}

test.each([
  [
    { name: 'Ali Raza' },
    ['aliraza', 'ALI  R', 'raza', ''],
    ['%', '_', "'", 'zzz', '+', '-', 'ali zzz'],
  ],
  [
    { phone: '+92 300 1234567' },
    ['0300', '0300-123', '+92300', '92 300', '0092300', '4567', '۰۳۰۰', '\u202A+92 300\u202C'],
    ['0301'],
  ],
  [{ phone: '0321 1300456' }, ['1300', '004'], ['0300', '+92300']],
  [{ phone: '+971 050 123 4567' }, ['+971', '00971', '50123', '+971 050'], ['+92']],
  [{ name: 'وسیم' }, ['وسيم'], []],
  [{ name: 'کاشف' }, ['كاشف'], []],
  [{ name: 'شاہد' }, ['شاهد'], ['شاکر']],
  [{ name: 'محمد' }, ['مُحَمَّد', 'ﻣﺤﻤﺪ', 'muhammad'], []],
  [{ name: 'عبد اللہ' }, ['عبداللہ', 'عبدﷲ', 'abdullah'], []],
  [{ name: "O'Neil; --" }, ['o’neil;', 'oneil'], ['--']],
  [
    { name: 'Muhammad Bilal Khan' },
    ['khan bilal', 'muhammad khan', 'mohammad', 'bilal 4567', 'بلال 4567', 'خان بلال'],
    ['bilal 9999', 'bilal raza'],
  ],
  [{ name: 'M. Usman' }, ['m usman', 'm.usman', 'osman'], []],
  [
    { name: 'Abdul-Rehman' },
    ['abdul rehman', 'abdur rahman', 'abdurrahman', 'عبدالرحمن', 'عبد الرحمٰن'],
    [],
  ],
  [{ name: 'عبدالرحمن' }, ['abdul rehman', 'abdur rahman', 'rehman'], []],
  [{ name: 'Noor-ul-Haq' }, ['noor ul haq', 'نورالحق'], []],
  [{ name: 'شاہ زیب' }, ['shahzaib'], []],
  [{ name: 'بلال' }, ['bil', 'bila', 'bilal'], []],
  [{ name: 'عائشہ' }, ['ayesha', 'aisha'], []],
  [{ name: 'Ali' }, ['علی'], []],
  [{ name: 'Zubair Aziz Zia' }, [], ['zzz']],
  [{ notes: 'Model Town, street 88' }, ['model town', 'town 88'], ['88', 'odel']],
  [{ bookNo: 'B-12' }, ['b12', 'B 12'], ['b13']],
])('%j is found by %j and not by %j', async (stored, finding, missing) => {
  const shop = await shopOf(stored);
  for (const searchText of [...finding, ...missing]) {
    const found = [
      await shop.query(listCustomers, { searchText }),
      await shop.query(listOrders, { searchText }),
    ];
    const expected = finding.includes(searchText) ? 1 : 0;
    expect([searchText, ...found.map((page) => page.rows.length)]).toEqual([
      searchText,
      expected,
      expected,
    ]);
  }
});

test('the best match is first, and sound-alikes and notes come after names spelled as typed', async () => {
  const shop = await shopOf(
    { name: 'Sana', notes: "Ali's sister" },
    'علی',
    'Khalid',
    'Abid Ali',
    'Ali Raza',
    'Ali',
  );
  const expected = ['Ali', 'Ali Raza', 'Abid Ali', 'Khalid', 'علی (sound)', 'Sana (notes)'];
  expect(await namesFor(shop, 'ali')).toEqual(expected);
  const numbersFor = async (view) =>
    (await shop.query(listOrders, { searchText: 'ali', ...view })).rows.map(
      ({ orderNo }) => orderNo,
    );
  expect([await numbersFor(), await numbersFor({ isExact: true })]).toEqual([
    [6, 5, 4, 3, 2, 1],
    [6, 5, 4, 3, 1],
  ]);
});

test('a book number comes first, then the end of a phone, and a country code last', async () => {
  const shop = await shopOf(
    { name: 'A', phone: '0333 1112222' },
    { name: 'B', phone: '0300 9233417' },
    { name: 'C', phone: '0346 4849233' },
    { name: 'D', phone: '0345 5555555', bookNo: '417' },
    { name: 'E', phone: '0300 1234170', bookNo: '2' },
  );
  expect([await namesFor(shop, '9233'), await namesFor(shop, '417')]).toEqual([
    ['C', 'B', 'A'],
    ['D', 'B', 'E'],
  ]);
  expect(
    (await shop.query(listOrders, { searchText: '2' })).rows.map(
      ({ customerName }) => customerName,
    ),
  ).toEqual(['B', 'E']);
});

test("Urdu names sort in Urdu's alphabet", async () => {
  const sorted = ['آصف', 'بلال', 'پرویز', 'ٹیپو', 'چاند', 'کاشف', 'گل', 'وسیم', 'ہارون', 'یاسر'];
  expect(await namesFor(await shopOf(...[...sorted].reverse()), '')).toEqual(sorted);
});

test('a renamed customer is found by the new name only', async () => {
  const shop = await openShop();
  await shop.write(editCustomer, await shop.customer({ name: 'Bilal' }), {
    name: 'Usman',
    phone: '03001234567',
  });
  expect([await namesFor(shop, 'بلال'), await namesFor(shop, 'عثمان')]).toEqual([
    [],
    ['Usman (sound)'],
  ]);
});

test.each([
  ['Roman', 0, 1],
  ['Urdu', 1, 0],
])(
  'typed in %s, the right name in the other script is first for 95 in 100, and always within five',
  async (script, typed, stored) => {
    const shop = await shopOf(...NAME_PAIRS.map((pair) => pair[stored]));
    const places = [];
    for (const pair of NAME_PAIRS)
      places.push((await namesFor(shop, pair[typed])).indexOf(`${pair[stored]} (sound)`));
    expect(places.filter((place) => place < 0 || place > 4)).toEqual([]);
    expect(places.filter((place) => place === 0).length / places.length).toBeGreaterThanOrEqual(
      0.95,
    );
  },
);

test('a family shares a phone, and only the same name on it is offered as the same customer', async () => {
  const shop = await openShop();
  const ali = await shop.customer({ bookNo: '417' });
  const add = (name, answers = {}) =>
    shop.write(addOrFindCustomer, { name, phone: '+92 300 1234567' }, answers);
  const exceptId = await add('Sana Raza');
  expect(
    await shop.query(getNamesSharing, { phone: '3001234567', bookNo: '۴۱۷', exceptId }),
  ).toEqual({ phone: ['Ali Raza'], bookNo: ['Ali Raza'] });
  await expect(add('ali  raza')).rejects.toMatchObject({ code: 'sameCustomer' });
  expect(await add('ali raza', { sameCustomer: true })).toBe(ali);
  await add('ali raza', { sameCustomer: false });
  expect(await shop.query(listFamily, ali)).toHaveLength(2);
});

describe('in a shop of 1,500 customers', () => {
  let shop;
  beforeEach(async () => {
    shop = await openShop();
    await fillShop(shop.register, seededRandom(3), { customers: 1500, orders: 600 });
  });

  async function everyPage(list, view) {
    const rows = [];
    for (let page = { next: undefined }; page.next !== null; rows.push(...page.rows))
      page = await shop.query(list, view, page.next);
    return rows;
  }

  test('paging reaches each customer once, though names repeat, and finds what a plain filter finds', async () => {
    const all = await everyPage(listCustomers, {});
    expect([all.length, new Set(all.map((row) => row.id)).size]).toEqual([1500, 1500]);
    for (const searchText of ['a', 'raza', '03', '5']) {
      const found = await everyPage(listCustomers, { searchText });
      const isMatch = ({ name, phone, bookNo }) =>
        bookNo === searchText || [name, phone].some((text) => searchKey(text).includes(searchText));
      const ids = (rows) => rows.map(({ id }) => id).sort();
      expect(ids(found.filter((row) => !row.match))).toEqual(ids(all.filter(isMatch)));
      expect(found).toEqual((await shop.query(listCustomers, { searchText, size: 9999 })).rows);
    }
  });

  test("every filter and sort gives the found customers' orders, by rank and then by date", async () => {
    const all = (await shop.query(listOrders, { size: 9999 })).rows;
    for (const searchText of ['', 'a', 'raza', '03', '123', '#12', 'bilal khan', 'gulberg']) {
      const customers =
        searchText === '#12'
          ? []
          : (await shop.query(listCustomers, { searchText, size: 9999 })).rows;
      const ranks = new Map(customers.map(({ phone, rank }) => [phone, rank]));
      const rankOf = (order) =>
        String(order.orderNo) === searchText.replace('#', '') ? -1 : ranks.get(order.customerPhone);
      for (const [filter, latestFirst] of [
        ['all', true],
        ['all', false],
        ['pending', false],
        ['done', true],
      ]) {
        const inFilter = all.filter(
          ({ status }) => filter === 'all' || (status === 'pending') === (filter === 'pending'),
        );
        const expected = (latestFirst ? inFilter.reverse() : inFilter)
          .filter((order) => rankOf(order) !== undefined)
          .sort((a, b) => rankOf(a) - rankOf(b));
        const found = await everyPage(listOrders, { searchText, filter, latestFirst });
        expect(found.map(({ id }) => id)).toEqual(expected.map(({ id }) => id));
      }
    }
  });
});
