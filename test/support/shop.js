import { randomBytes, randomUUID } from 'node:crypto';
import { dumpRegister } from '../../scripts/faults/audit';
import { pathOf, restoreFrom } from '../../scripts/node/restoreFrom';
import { PHOTO_FOLDER } from '../../src/rules/photos';
import { makeBackup } from '../../src/services/backup/backUp';
import { writeFile } from '../../src/services/device/files';
import { addCustomer } from '../../src/services/register/customers';
import { getDashboard } from '../../src/services/register/dashboard';
import { bookOrder, getOrderWithTimeline } from '../../src/services/register/orders';
import { saveShop } from '../../src/services/register/shop';
import { openRegister } from '../../src/services/upgrade';

export const TODAY = '2027-01-06';

export const SHOP_PROFILE = { name: 'Madina Tailors', language: 'en', defaultUnit: 'in' };

export const orderForm = (customerId, changes) => ({
  customerId,
  garment: 'Kurta pajama',
  quantity: '1',
  orderDate: '2026-12-01',
  deliveryDate: TODAY,
  totalPrice: '3000',
  advancePaid: '1000',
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
    order: (customerId, changes) => write(bookOrder, orderForm(customerId, changes)),
    dump: () => query(dumpRegister),
    backUp: async () => pathOf((await makeBackup(register)).place),
    restore: (file) => restoreFrom(register, file),
    orderById: (id) => query(getOrderWithTimeline, id),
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
