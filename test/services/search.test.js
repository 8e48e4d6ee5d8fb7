import { fillShop } from '../../scripts/sampleShop';
import { seededRandom } from '../../scripts/sampleShop/random';
import { searchKey } from '../../src/rules/search';
import { listCustomers, listSharingPhone } from '../../src/services/register/customers';
import { listOrders } from '../../src/services/register/orderLists';
import { openShop } from '../support/shop';

test.each([
  [{ name: 'Ali Raza' }, ['aliraza', 'ALI  R', 'raza', ''], ['%', '_', "'", 'zzz', '+', '-']],
  [
    { phone: '+92 300 1234567' },
    ['0300', '0300-123', '+92300', '92 300', '0092300', '4567', '۰۳۰۰', '\u202A+92 300\u202C'],
    ['0301'],
  ],
  [{ phone: '0321 1300456' }, ['1300', '004'], ['0300', '+92300']],
  [{ phone: '+971 50 123 4567' }, ['+971', '00971', '50123'], ['+92']],
  [{ name: 'وسیم' }, ['وسيم'], []],
  [{ name: 'کاشف' }, ['كاشف'], []],
  [{ name: 'شاہد' }, ['شاهد'], ['شاکر']],
  [{ name: 'محمد' }, ['مُحَمَّد', 'ﻣﺤﻤﺪ'], []],
  [{ name: 'عبد اللہ' }, ['عبداللہ', 'عبدﷲ'], []],
  [{ name: "O'Neil; --" }, ['o’neil;', '--'], []],
])('%j is found by %j and not by %j', async (stored, finding, missing) => {
  const shop = await openShop();
  await shop.order(await shop.customer(stored));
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

test('a family shares a phone and stays two customers', async () => {
  const shop = await openShop();
  await shop.customer();
  const exceptId = await shop.customer({ name: 'Sana Raza', phone: '+92 300 1234567' });
  expect(await shop.query(listSharingPhone, { phone: '3001234567', exceptId })).toEqual([
    { name: 'Ali Raza' },
  ]);
  expect((await shop.query(listCustomers, {})).rows).toHaveLength(2);
});

describe('in a shop of 900 customers', () => {
  let shop;
  beforeEach(async () => {
    shop = await openShop();
    await fillShop(shop.register, seededRandom(3), { customers: 900, orders: 700 });
  });

  async function everyPage(list, view) {
    const rows = [];
    for (let page = { next: undefined }; page.next !== null; rows.push(...page.rows))
      page = await shop.query(list, view, page.next);
    return rows;
  }

  test('paging reaches each customer once, though names repeat', async () => {
    const rows = await everyPage(listCustomers, {});
    expect([rows.length, new Set(rows.map((row) => row.id)).size]).toEqual([900, 900]);
  });

  test('every filter, sort and kind of search gives what a plain filter gives', async () => {
    const all = (await shop.query(listOrders, { size: 9999 })).rows;
    for (const searchText of ['', 'a', 'raza', '03', '12', '#12']) {
      for (const [filter, latestFirst] of [
        ['all', true],
        ['all', false],
        ['pending', false],
        ['done', true],
      ]) {
        const inFilter = all.filter(
          ({ status }) => filter === 'all' || (status === 'pending') === (filter === 'pending'),
        );
        const numbered = inFilter.filter(
          ({ orderNo }) => String(orderNo) === searchText.replace('#', ''),
        );
        const matching = inFilter.filter(
          (order) =>
            !numbered.includes(order) &&
            [order.customerName, order.customerPhone].some((text) =>
              searchKey(text).includes(searchText),
            ),
        );
        const expected = [...numbered, ...(latestFirst ? matching.reverse() : matching)];
        expect(await everyPage(listOrders, { searchText, filter, latestFirst })).toEqual(expected);
      }
    }
  });
});
