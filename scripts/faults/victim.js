// Runs the app's services without end, reporting each step, until killTest.js kills it.
require('../node/loadApp');
const fs = require('node:fs');
const { GARMENT_PRESETS } = require('../../src/constants/garments');
const { checkBackup } = require('../../src/services/backup/checkBackup');
const { restoreBackup } = require('../../src/services/backup/restore');
const { addCustomer, deleteCustomer } = require('../../src/services/register/customers');
const { saveMeasurementSet } = require('../../src/services/register/measurementSets');
const { editOrder } = require('../../src/services/register/orderEdits');
const {
  giveDiscount,
  giveRefund,
  receivePayment,
} = require('../../src/services/register/orderMoney');
const { handOver, moveOrder } = require('../../src/services/register/orderStatus');
const { getShop } = require('../../src/services/register/shop');
const { bookSlip } = require('../../src/services/register/slips');
const { undo } = require('../../src/services/register/undo');
const { openRegister } = require('../../src/services/upgrade');
const { phoneStorage } = require('../node/phoneStorage');
const { madeUpCustomer, madeUpMeasurements } = require('../sampleShop/people');
const { seededRandom } = require('../sampleShop/random');
const { handOverOf, slipOf } = require('../sampleShop/slips');
const { WITH_REBUILD } = require('./rebuildMigration');

const report = (step) => fs.writeSync(1, `${JSON.stringify(step)}\n`);

async function serveCustomers(register, random) {
  for (;;) {
    const customerId = await register.write((tx) => addCustomer(tx, madeUpCustomer(random, 50)));
    const saved = { customerId, sets: 0, events: 0 };
    report(saved);
    for (let times = 0; times < 2; times += 1)
      await register.write((tx) =>
        saveMeasurementSet(tx, customerId, madeUpMeasurements(random, GARMENT_PRESETS[0])),
      );
    report(Object.assign(saved, { sets: 1 }));

    const order = {
      customerId,
      garment: 'Frock',
      quantity: 2,
      orderDate: '2027-01-01',
      deliveryDate: '2027-01-06',
      price: 3000,
    };
    let ids, undoSteps;
    // Each with the number of events that it adds.
    const steps = [
      [2, async (tx) => (ids = await bookSlip(tx, slipOf({ ...order, lines: [{}, {}] })))],
      [1, (tx) => editOrder(tx, ids[0], slipOf({ ...order, advance: 500 }))],
      [
        2,
        async (tx) => (undoSteps = await receivePayment(tx, ids, { share: 'part', amount: 4000 })),
      ],
      [2, (tx) => undo(tx, undoSteps)],
      [1, (tx) => giveDiscount(tx, ids[0], { amount: 200 })],
      [1, (tx) => giveRefund(tx, ids[0], { amount: 100 })],
      [1, (tx) => moveOrder(tx, ids[0], 'done')],
      [1, (tx) => moveOrder(tx, ids[0], 'reopened')],
      [1, (tx) => moveOrder(tx, ids[0], 'done')],
      [1, (tx) => handOver(tx, { lines: [{ id: ids[0], pieces: 1 }], share: 'nothing' })],
      [2, (tx) => handOver(tx, handOverOf(ids[0], 1500))],
    ];
    for (const [events, step] of steps.slice(0, random.between(1, steps.length))) {
      await register.write(step);
      report(Object.assign(saved, { events: saved.events + events }));
    }
    if (random.chance(30)) {
      report({ ...saved, deletion: 'begun' });
      await register.write((tx) => deleteCustomer(tx, customerId, 'givenBack'));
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
