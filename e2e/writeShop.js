// Writes a backup of the shop described on standard input, for a test to restore.
require('../scripts/node/register');
const fs = require('node:fs');
const { writeBackupOf } = require('../scripts/sampleShop');
const { addCustomer } = require('../src/services/register/customers');
const { placeOrder } = require('../src/services/register/orders');
const { moveOrder } = require('../src/services/register/orderStatus');
const { saveShop } = require('../src/services/register/shop');

const { out, shop, orders } = JSON.parse(fs.readFileSync(0, 'utf8'));

writeBackupOf({ out }, (register) =>
  register.write(async (sql) => {
    await saveShop(sql, { name: 'Madina Tailors', language: 'en', defaultUnit: 'in', ...shop });
    for (const [index, { name = `Customer ${index + 1}`, doneOn, ...order }] of orders.entries()) {
      const customerId = await addCustomer(sql, { name, phone: '0301 2345678' });
      const usual = {
        garment: 'Frock',
        quantity: 1,
        orderDate: '2020-01-01',
        totalPrice: 3000,
        advancePaid: 1000,
      };
      const placing = { ...sql, now: Date.parse('2026-12-20T10:00+05:00') };
      const id = await placeOrder(placing, { ...usual, ...order, customerId });
      if (doneOn) await moveOrder({ ...sql, now: Date.parse(`${doneOn}T12:00+05:00`) }, id, 'done');
    }
  }),
);
