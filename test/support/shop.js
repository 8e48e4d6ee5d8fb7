import { randomBytes, randomUUID } from 'node:crypto';
import { dumpRegister } from '../../scripts/faults/audit';
import { pathOf, restoreFrom } from '../../scripts/node/restoreFrom';
import { handOverOf, slipOf } from '../../scripts/sampleShop/slips';
import { PHOTO_FOLDER } from '../../src/rules/photos';
import { makeBackup } from '../../src/services/backup/backUp';
import { writeFile } from '../../src/services/device/files';
import { addCustomer } from '../../src/services/register/customers';
import { getDashboard } from '../../src/services/register/dashboard';
import { saveMeasurementSet } from '../../src/services/register/measurementSets';
import { receivePayment } from '../../src/services/register/orderMoney';
import { getOrderPage } from '../../src/services/register/orderPage';
import { handOver, moveOrder } from '../../src/services/register/orderStatus';
import { saveShop } from '../../src/services/register/shop';
import { bookSlip } from '../../src/services/register/slips';
import { openRegister } from '../../src/services/upgrade';

export const TODAY = '2027-01-06';

export const SHOP_PROFILE = { name: 'Madina Tailors', language: 'en', defaultUnit: 'in' };

export const orderForm = (customerId, changes) =>
  slipOf({
    customerId,
    garment: 'Kurta pajama',
    orderDate: '2026-12-01',
    deliveryDate: TODAY,
    price: '3000',
    advance: '1000',
    ...changes,
  });

export const JPEG_END = Buffer.from([0xff, 0xd9]);

export async function storePhoto() {
  const name = `${randomUUID()}.jpg`;
  await writeFile(PHOTO_FOLDER, name, Buffer.concat([randomBytes(9000), JPEG_END]));
  return name;
}

/** A register with a shop in it and a clock that the test sets. `write` and `query` take a service. */
export async function openShop(name = SHOP_PROFILE.name) {
  const clock = { now: new Date(`${TODAY}T10:00`).getTime() };
  const register = await openRegister({ now: () => clock.now });
  const write = (service, ...inputs) => register.write((tx) => service(tx, ...inputs));
  const query = (service, ...inputs) => register.query((sql) => service(sql, ...inputs));
  // Two shops are told apart by when they were set up.
  clock.now += name.length;
  await write(saveShop, { ...SHOP_PROFILE, name });
  return {
    register,
    clock,
    write,
    query,
    customer: (changes) =>
      write(addCustomer, { name: 'Ali Raza', phone: '03001234567', ...changes }),
    slip: (customerId, changes) => write(bookSlip, orderForm(customerId, changes)),
    order: async (customerId, changes) =>
      (await write(bookSlip, orderForm(customerId, changes)))[0],
    pay: (id, amount) => write(receivePayment, [id].flat(), { share: 'part', amount }),
    /** Marks an order done if it is not, and hands it over. */
    deliver: (id, ...received) =>
      write(moveOrder, id, 'done').then(() => write(handOver, handOverOf(id, ...received))),
    measure: (customerId, values, more) =>
      write(saveMeasurementSet, customerId, {
        garment: 'Kurta pajama',
        unit: 'in',
        values,
        ...more,
      }),
    dump: () => query(dumpRegister),
    backUp: async () => pathOf((await makeBackup(register)).place),
    restore: (file) => restoreFrom(register, file),
    orderById: (id) => query(getOrderPage, { id, latest: -1 }),
    dashboard: (today = TODAY) =>
      query(getDashboard, { today, limits: { dueToday: 500, overdue: 500, ready: 500 } }),
  };
}

/** A shop with one customer, who has a photo and an order. */
export async function shopWithWork(name) {
  const shop = await openShop(name);
  await shop.order(
    await shop.customer({ photoUri: await storePhoto(), notes: 'Prefers 40 chest' }),
  );
  return shop;
}
