import { wordsIn } from '../../scripts/drive/steps';
import { handOverOf } from '../../scripts/sampleShop/slips';
import { ownField } from '../../src/rules/garments';
import { priceOf } from '../../src/rules/orders';
import { PHOTO_FOLDER } from '../../src/rules/photos';
import { listFiles } from '../../src/services/device/files';
import { cuttingText } from '../../src/services/documents/cuttingSlip';
import {
  deleteCustomer,
  editCustomer,
  getCustomerStake,
} from '../../src/services/register/customers';
import { deleteDraft, storeDraft } from '../../src/services/register/drafts';
import {
  addGarmentType,
  listGarmentChoices,
  listGarmentTypes,
  removeGarmentType,
  renameGarmentType,
  setGarmentLayout,
} from '../../src/services/register/garmentTypes';
import {
  deleteMeasurementSet,
  listMeasurementSets,
  listVersions,
} from '../../src/services/register/measurementSets';
import {
  correctMeasurements,
  deleteOrder,
  editOrder,
  takeNewMeasurements,
} from '../../src/services/register/orderEdits';
import { giveDiscount } from '../../src/services/register/orderMoney';
import { handOver, moveOrder } from '../../src/services/register/orderStatus';
import { showGarment } from '../../src/utils/show';
import { openShop, orderForm, storePhoto } from '../support/shop';

let shop;
let ali;
beforeEach(async () => {
  shop = await openShop();
  ali = await shop.customer();
});

const measure = (chest, garment = 'Kurta pajama') =>
  shop.measure(ali, { chest }, { garment, notes: 'Loose' });
const edit = (id, changes, answers) =>
  shop.write(editOrder, id, orderForm(ali, { measurements: 'keep', ...changes }), answers);
const eventsOf = async (id) => (await shop.orderById(id)).events;

test('an order number is never used twice', async () => {
  await shop.write(deleteOrder, await shop.order(ali), 'kept');
  expect((await shop.orderById(await shop.order(ali))).orderNo).toBe(2);
});

test('the timeline keeps its order when the clock goes back, and cannot be rewritten', async () => {
  const id = await shop.order(ali);
  shop.clock.now -= 5 * 86_400_000;
  await shop.write(moveOrder, id, 'done');
  expect((await eventsOf(id)).map((event) => event.type)).toEqual(['placed', 'done']);
  await expect(
    shop.write(({ sql }) => sql.run('UPDATE orderEvent SET at = 0')),
  ).rejects.toMatchObject({
    message: expect.stringContaining('never rewritten'),
  });
});

test('a done entry keeps the date promised then, and the local day at 02:00', async () => {
  const id = await shop.order(ali);
  shop.clock.now = new Date('2027-01-07T02:00+05:00').getTime();
  await shop.write(moveOrder, id, 'done');
  await edit(id, { deliveryDate: '2027-01-20' });
  expect((await eventsOf(id))[1].note).toEqual({ promised: '2027-01-06', finished: '2027-01-07' });
});

test('an edit records what changed, and one that changes nothing is not recorded', async () => {
  const id = await shop.order(ali);
  await edit(id, { price: 'Rs 3,000', garment: 'کرتا پاجامہ' });
  await edit(id, { deliveryDate: '2027-01-09', notes: 'Blue' });
  expect((await eventsOf(id)).map((event) => event.note.changes)).toEqual([
    undefined,
    [{ field: 'deliveryDate', from: '2027-01-06', to: '2027-01-09' }, { field: 'notes' }],
  ]);
});

test('a repeated delivery takes the money once', async () => {
  const id = await shop.order(ali);
  await shop.write(moveOrder, id, 'done');
  const outcomes = await Promise.all([1, 2].map(() => shop.write(handOver, handOverOf(id, '500'))));
  expect(outcomes.map(Boolean)).toEqual([true, false]);
  await expect(shop.pay(id, '1501')).rejects.toMatchObject({
    fields: { amount: { code: 'paymentOverBalance' } },
  });
  expect(await shop.query(getCustomerStake, ali)).toEqual({ orders: 1, owed: 1500, held: 0 });
});

describe("an order's measurements", () => {
  const chestOf = async (id) => (await shop.orderById(id)).measurementSnapshot?.values.chest;

  test('are the matching set, another, or none', async () => {
    await measure('40');
    await measure('44', 'sherwani');
    const choices = [
      {},
      { measurements: 'sherwani' },
      { measurements: 'none' },
      { garment: 'Abaya' },
    ];
    const ids = await Promise.all(choices.map((choice) => shop.order(ali, choice)));
    expect(await Promise.all(ids.map(chestOf))).toEqual([40, 44, undefined, undefined]);
    expect((await shop.orderById(ids[0])).measurementSnapshot).toMatchObject({
      unit: 'in',
      notes: 'Loose',
    });
  });

  test('change only by an explicit choice', async () => {
    await measure('40');
    const id = await shop.order(ali);
    await measure('42');
    await edit(id, { price: '4000' });
    expect(await chestOf(id)).toBe(40);
    await edit(id, { measurements: 'kurta-pajama' });
    expect(await chestOf(id)).toBe(42);
    expect(await shop.query(listMeasurementSets, ali)).toHaveLength(1);
  });

  test.each([
    ['keep', 40],
    ['matching', 44],
  ])(
    'are asked about when the garment or the customer changes, and %s gives %d',
    async (answer, chest) => {
      const sana = await shop.customer({ name: 'Sana' });
      await measure('40');
      await measure('44', 'Sherwani');
      await shop.measure(sana, { chest: '44' });
      for (const changes of [{ garment: 'Sherwani' }, { customerId: sana }]) {
        const id = await shop.order(ali);
        await expect(edit(id, changes)).rejects.toMatchObject({
          code: 'whichMeasurements',
          details: { kept: { values: { chest: 40 } }, other: { values: { chest: 44 } } },
        });
        await edit(id, changes, { whichMeasurements: answer });
        expect(await chestOf(id)).toBe(chest);
      }
    },
  );

  test('say when the customer has been measured since, and take the new numbers on request', async () => {
    await measure('40');
    const id = await shop.order(ali);
    await shop.write(correctMeasurements, id, {
      unit: 'in',
      values: { chest: '40¼' },
      notes: 'Loose',
      styles: [],
    });
    expect(await shop.orderById(id)).toMatchObject({
      newerSet: null,
      measurementSnapshot: { values: { chest: 40.25 } },
    });
    shop.clock.now += 1000;
    await measure('42');
    expect((await shop.orderById(id)).newerSet.values).toEqual({ chest: 42 });
    await shop.write(takeNewMeasurements, id);
    expect([await chestOf(id), (await shop.orderById(id)).newerSet]).toEqual([42, null]);
  });

  test('keep their own labels and styles, whatever happens to the type and the set', async () => {
    const field = ownField('Cuff no. 2');
    await shop.write(setGarmentLayout, 'kurta-pajama', {
      fields: [field, 'chest'],
      styleSet: 'gents',
    });
    await shop.measure(ali, { [field]: '9' }, { styles: ['collar.band'] });
    const ids = await shop.slip(ali, { lines: [{}, { styles: ['collar.collar'] }] });
    await shop.write(setGarmentLayout, 'kurta-pajama', { fields: ['hip'], styleSet: 'none' });
    await shop.write(deleteMeasurementSet, (await shop.query(listMeasurementSets, ali))[0].id);
    const [first, second] = await Promise.all(ids.map(shop.orderById));
    expect(cuttingText({ t: wordsIn('en'), language: 'en' }, first)).toBe(
      '#1 Ali Raza\n1 × Kurta pajama\nWednesday 6 January\nInches\nCuff no. 2: 9\nNeck: Band',
    );
    expect(second.styles).toEqual(['collar.collar']);
  });
});

test('renaming or removing a garment type loses no order and no measurements', async () => {
  await measure('40');
  const id = await shop.order(ali);
  await shop.write(renameGarmentType, 'kurta-pajama', { name: 'Kurta' }, 'en');
  await shop.write(removeGarmentType, 'kurta-pajama');
  await edit(id, {});
  expect(await shop.orderById(id)).toMatchObject({
    garmentLabel: 'Kurta pajama',
    events: [{ type: 'placed' }],
  });
  expect(await shop.query(listMeasurementSets, ali)).toMatchObject([
    { garmentName: 'Kurta', values: { chest: 40 } },
  ]);
  await shop.write(addGarmentType, { name: 'kurta' });
  expect((await shop.query(listGarmentTypes)).filter((type) => !type.isRemoved)).toHaveLength(11);
  await expect(shop.write(addGarmentType, { name: 'فراک' })).rejects.toMatchObject({
    fields: { name: { code: 'garmentExists' } },
  });
});

test('a photo goes when it is replaced, abandoned or its record is deleted, and not before', async () => {
  const [first, second, design, abandoned] = [
    await storePhoto(),
    await storePhoto(),
    await storePhoto(),
    await storePhoto(),
  ];
  const setPhoto = (photoUri) =>
    shop.write(editCustomer, ali, { name: 'Ali', phone: '03001234567', photoUri });
  const draftWith = (photoUri) =>
    shop.write(storeDraft, { route: { key: 'form' }, depth: 1, typed: { photoUri } });
  await setPhoto(first);
  await setPhoto(second);
  await shop.order(ali, { photoUri: design });
  await draftWith(second);
  await draftWith(abandoned);
  await shop.write(deleteDraft, 'form');
  expect((await listFiles(PHOTO_FOLDER)).sort()).toEqual([second, design].sort());
  await shop.write(deleteCustomer, ali);
  expect(await listFiles(PHOTO_FOLDER)).toEqual([]);
});

test("a set's date moves, and a version is kept, only with a change", async () => {
  await measure('40');
  const { now } = shop.clock;
  for (const chest of ['40.0', '41', '41']) {
    shop.clock.now += 1000;
    await measure(chest);
  }
  const [set] = await shop.query(listMeasurementSets, ali);
  expect(set.updatedAt).toBe(now + 2000);
  expect(await shop.query(listVersions, set.id)).toMatchObject([
    { values: { chest: 40 }, updatedAt: now },
  ]);
});

test('any garment is measured under its own name, and leaves the other sets alone', async () => {
  await measure('40');
  await measure('44', 'Coat');
  const id = await shop.order(ali, { garment: 'coat' });
  expect((await shop.orderById(id)).measurementSnapshot).toMatchObject({
    garmentName: 'Coat',
    values: { chest: 44 },
  });
  expect((await shop.query(listMeasurementSets, ali)).map(({ values }) => values.chest)).toEqual([
    40, 44,
  ]);
});

test.each([
  ['SHALWAR KAMEEZ', 'en', ['SHALWAR KAMEEZ', 'SHALWAR KAMEEZ']],
  ['Shalwarkameez', 'en', ['Shalwarkameez', 'Shalwarkameez']],
  ['شلوار قمیض', 'en', ['شلوار قمیض', 'شلوار قمیض']],
  ['Shalwar kameez', 'ur', ['Shalwar kameez', 'Shalwar kameez']],
  ['شلوار قمیض', 'ur', ['Shalwar kameez', 'شلوار قمیض']],
])('a preset renamed to %s in %s shows as %j', async (name, language, shown) => {
  await shop.write(renameGarmentType, 'shalwar-kameez', { name }, language);
  const [type] = await shop.query(listGarmentTypes);
  expect(['en', 'ur'].map((reader) => showGarment(reader, type.name))).toEqual(shown);
  expect((await shop.orderById(await shop.order(ali, { garment: name }))).garmentTypeId).toBe(
    type.id,
  );
});

test("the most used garments come first, each with its last order's rate before any discount", async () => {
  await shop.order(ali, { garment: 'Frock', price: 9000 });
  const last = await shop.order(ali, { garment: 'Frock', quantity: 3, price: 5000 });
  await shop.write(giveDiscount, last, { amount: 500 });
  await shop.order(ali, { garment: 'Frock', price: 200, advance: 0, altersId: last });
  await shop.order(ali, { garment: 'Maxi', price: '', advance: '' });
  const types = await shop.query(listGarmentChoices);
  expect(types.slice(0, 3).map(({ id }) => id)).toEqual(['frock', 'maxi', 'shalwar-kameez']);
  const price = (garment, quantity) => priceOf({ garment, quantity, price: null }, types);
  expect([price('Frock', '3'), price('فراک', '6'), price('Maxi', '1')]).toEqual([
    '5000',
    '10000',
    '',
  ]);
});

test('a shop that never taps Delivered sees the newest first, and its long waits as a count', async () => {
  const { now } = shop.clock;
  for (const daysAgo of [1800, 31, 30, 0]) {
    shop.clock.now = now - daysAgo * 86_400_000;
    await shop.write(moveOrder, await shop.order(ali), 'done');
  }
  const { rows, counts } = await shop.dashboard();
  expect([rows.ready.map(({ orderNo }) => orderNo), counts.longWaits]).toEqual([[4, 3, 2, 1], 2]);
});
