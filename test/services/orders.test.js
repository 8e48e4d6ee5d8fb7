import { PHOTO_FOLDER } from '../../src/rules/photos';
import { listFiles } from '../../src/services/device/files';
import {
  deleteCustomer,
  editCustomer,
  getCustomerStake,
} from '../../src/services/register/customers';
import { deleteDraft, storeDraft } from '../../src/services/register/drafts';
import {
  addGarmentType,
  listGarmentTypes,
  removeGarmentType,
  renameGarmentType,
} from '../../src/services/register/garmentTypes';
import {
  listMeasurementSets,
  saveMeasurementSet,
} from '../../src/services/register/measurementSets';
import { deleteOrder, editOrder } from '../../src/services/register/orders';
import { moveOrder, receivePayment } from '../../src/services/register/orderStatus';
import { openShop, orderForm, storePhoto } from '../support/shop';

let shop;
let ali;
beforeEach(async () => {
  shop = await openShop();
  ali = await shop.customer();
});

const measure = (chest, garmentTypeId = 'kurta-pajama') =>
  shop.write(saveMeasurementSet, ali, { garmentTypeId, unit: 'in', chest, notes: 'Loose' });
const edit = (id, changes) => shop.write(editOrder, id, orderForm(ali, changes));
const eventsOf = async (id) => (await shop.orderById(id)).events;

test('an order number is never used twice', async () => {
  await shop.write(deleteOrder, await shop.order(ali));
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
  await edit(id, { totalPrice: 'Rs 3,000', garment: 'کرتا پاجامہ' });
  await edit(id, { deliveryDate: '2027-01-09', notes: 'Blue' });
  expect((await eventsOf(id)).map((event) => event.note.changes)).toEqual([
    undefined,
    [{ field: 'deliveryDate', from: '2027-01-06', to: '2027-01-09' }, { field: 'notes' }],
  ]);
});

test('a repeated delivery takes the money once', async () => {
  const id = await shop.order(ali);
  await shop.write(moveOrder, id, 'done');
  expect(
    await Promise.all([1, 2].map(() => shop.write(moveOrder, id, 'delivered', '500'))),
  ).toEqual([true, false]);
  await expect(shop.write(receivePayment, id, '1501')).rejects.toThrow('paymentOverBalance');
  expect(await shop.query(getCustomerStake, ali)).toEqual({ orders: 1, owed: 1500 });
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
    await edit(id, { totalPrice: '4000' });
    expect(await chestOf(id)).toBe(40);
    await edit(id, { measurements: 'kurta-pajama' });
    expect(await chestOf(id)).toBe(42);
    expect(await shop.query(listMeasurementSets, ali)).toHaveLength(1);
  });
});

test('renaming or removing a garment type loses no order and no measurements', async () => {
  await measure('40');
  const id = await shop.order(ali);
  await shop.write(renameGarmentType, 'kurta-pajama', { name: 'Kurta' });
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
  expect((await shop.query(listGarmentTypes)).filter((type) => !type.isRemoved)).toHaveLength(10);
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
