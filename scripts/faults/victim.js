// Runs the app's services without end, reporting each step, until killTest.js kills it.
require('../node/loadApp');
const fs = require('node:fs');
const { checkBackup } = require('../../src/services/backup/checkBackup');
const { restoreBackup } = require('../../src/services/backup/restore');
const { addCustomer, deleteCustomer } = require('../../src/services/register/customers');
const { saveMeasurementSet } = require('../../src/services/register/measurementSets');
const { bookOrder, editOrder } = require('../../src/services/register/orders');
const { moveOrder, receivePayment } = require('../../src/services/register/orderStatus');
const { getShop } = require('../../src/services/register/shop');
const { openRegister } = require('../../src/services/upgrade');
const { phoneStorage } = require('../node/phoneStorage');
const { madeUpCustomer, madeUpMeasurements } = require('../sampleShop/people');
const { seededRandom } = require('../sampleShop/random');
const { WITH_REBUILD } = require('./rebuildMigration');

const report = (step) => fs.writeSync(1, `${JSON.stringify(step)}\n`);

async function serveCustomers(register, random) {
  for (;;) {
    const customerId = await register.write((tx) => addCustomer(tx, madeUpCustomer(random, 50)));
    const saved = { customerId, sets: 0, events: 0 };
    report(saved);
    const set = { garmentTypeId: 'frock', unit: 'in', ...madeUpMeasurements(random) };
    await register.write((tx) => saveMeasurementSet(tx, customerId, set));
    report(Object.assign(saved, { sets: 1 }));

    const order = {
      customerId,
      garment: 'Frock',
      quantity: 1,
      orderDate: '2027-01-01',
      deliveryDate: '2027-01-06',
      totalPrice: 3000,
    };
    let id;
    const steps = [
      [1, async (tx) => (id = await bookOrder(tx, order))],
      [1, (tx) => editOrder(tx, id, { ...order, advancePaid: 500 })],
      [1, (tx) => receivePayment(tx, id, 500)],
      [1, (tx) => moveOrder(tx, id, 'done')],
      [1, (tx) => moveOrder(tx, id, 'reopened')],
      [1, (tx) => moveOrder(tx, id, 'done')],
      [2, (tx) => moveOrder(tx, id, 'delivered', 1500)],
    ];
    for (const [events, step] of steps.slice(0, random.between(1, steps.length))) {
      await register.write(step);
      report(Object.assign(saved, { events: saved.events + events }));
    }
    if (random.chance(30)) {
      report({ ...saved, deletion: 'begun' });
      await register.write((tx) => deleteCustomer(tx, customerId));
      report({ ...saved, deletion: 'done' });
    }
  }
}

/** Restores whichever of the two backups the register does not hold, again and again. */
async function swapShops(register, backups) {
  for (;;) {
    const { name } = await register.query(getShop);
    const [next, uri] = Object.entries(backups).find(([shopName]) => shopName !== name);
    const checked = await checkBackup(uri);
    report({ restoring: next });
    await restoreBackup(register, checked);
    report({ restored: next });
    await checked.close();
  }
}

const JOBS = {
  writes: async ({ seed }) => serveCustomers(await openRegister(), seededRandom(seed)),
  restores: async ({ backups }) => swapShops(await openRegister(), backups),
  async migration() {
    await openRegister({ migrations: WITH_REBUILD, onProgress: (done) => report({ done }) });
    report({ isMigrated: true });
    setInterval(() => {}, 1000);
  },
};

const { root, job, ...settings } = JSON.parse(process.argv[2]);
phoneStorage.use(root);
JOBS[job](settings);
