import { randomBytes, randomUUID } from 'node:crypto';
import { PHOTO_FOLDER } from '../../src/rules/photos';
import { openRegister } from '../../src/services/database/openRegister';
import { writeFile } from '../../src/services/device/files';
import { addCustomer } from '../../src/services/register/customers';
import { getDashboard } from '../../src/services/register/dashboard';
import { bookOrder, getOrderWithTimeline } from '../../src/services/register/orders';
import { saveShop } from '../../src/services/register/shop';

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

export async function storePhoto() {
  const name = `${randomUUID()}.jpg`;
  await writeFile(PHOTO_FOLDER, name, randomBytes(9000));
  return name;
}

/** A register with a shop in it and a clock that the test sets. `write` and `query` take a service. */
export async function openShop(name = SHOP_PROFILE.name) {
  const clock = { now: new Date(`${TODAY}T10:00`).getTime() };
  const register = await openRegister({ now: () => clock.now });
  const write = (service, ...inputs) => register.write((tx) => service(tx, ...inputs));
  const query = (service, ...inputs) => register.query((sql) => service(sql, ...inputs));
  await write(saveShop, { ...SHOP_PROFILE, name });
  return {
    register,
    clock,
    write,
    query,
    customer: (changes) =>
      write(addCustomer, { name: 'Ali Raza', phone: '03001234567', ...changes }),
    order: (customerId, changes) => write(bookOrder, orderForm(customerId, changes)),
    orderById: (id) => query(getOrderWithTimeline, id),
    dashboard: (today = TODAY) =>
      query(getDashboard, { today, limits: { dueToday: 500, overdue: 500, ready: 500 } }),
  };
}
