const fs = require('node:fs');
const path = require('node:path');
const { GARMENT_PRESETS } = require('../../src/constants/garments');
const { PHOTO_FOLDER } = require('../../src/rules/photos');
const { makeBackup } = require('../../src/services/backup/backUp');
const { writeFile } = require('../../src/services/device/files');
const { addCustomer } = require('../../src/services/register/customers');
const { saveMeasurementSet } = require('../../src/services/register/measurementSets');
const { bookOrder, editOrder } = require('../../src/services/register/orders');
const { moveOrder } = require('../../src/services/register/orderStatus');
const { saveShop } = require('../../src/services/register/shop');
const { openRegister } = require('../../src/services/upgrade');
const { dayOf } = require('../../src/utils/days');
const { phoneStorage } = require('../node/phoneStorage');
const { pathOf } = require('../node/restoreFrom');
const { madeUpCustomer, madeUpMeasurements } = require('./people');
const { seededRandom } = require('./random');

const HOUR = 60 * 60 * 1000;
const DAY = 24 * HOUR;
const SHOP_NAMES = { en: 'Sample Tailors (made up)', ur: 'نمونہ ٹیلرز (فرضی)' };

const at = (tx, now) => ({ ...tx, now });

/** One small picture stands for every photo, with a tail that makes each file different. */
async function storeSwatch(random) {
  const name = `${random.uuid()}.jpg`;
  await writeFile(
    PHOTO_FOLDER,
    name,
    Buffer.concat([fs.readFileSync(path.join(__dirname, 'swatch.jpg')), Buffer.from(name)]),
  );
  return name;
}

/** When each order was placed and promised, oldest first, and how far it has got. */
function planOrders(random, { orders, pending, now }) {
  const ready = Math.min(Math.ceil(pending / 4), orders - pending);
  const historyDays = Math.min(3650, Math.max(730, orders / 10));
  const dueInDays = {
    // Every tenth is due today and every tenth is late; the rest fill the next three weeks.
    pending: (index) => [0, -random.between(1, 9)][index % 10] ?? random.between(0, 21),
    done: () => -random.between(0, 8),
    delivered: () => -random.between(2, Math.floor(historyDays)),
  };
  return Array.from({ length: orders }, (_, index) => {
    const status = index < pending ? 'pending' : index < pending + ready ? 'done' : 'delivered';
    const due = now + dueInDays[status](index) * DAY;
    return {
      status,
      due,
      placed: Math.min(now, due) - random.between(4, 14) * DAY - random.between(0, 2 * HOUR),
    };
  }).sort((first, second) => first.placed - second.placed);
}

async function addOrder(tx, random, customer, { status, due, placed }) {
  const quantity = random.pick([1, 1, 1, 2, 2, 3]);
  const totalPrice = quantity * random.between(12, 60) * 100;
  const advancePaid = random.pick([0, 500, 1000, totalPrice]);
  const garment = random.chance(80) ? customer.garment : random.pick(GARMENT_PRESETS);
  const typed = {
    customerId: customer.id,
    garment: garment.en,
    quantity,
    totalPrice,
    advancePaid,
    orderDate: dayOf(placed),
  };
  const promised = random.chance(8) ? due - 2 * DAY : due;
  const id = await bookOrder(at(tx, placed), { ...typed, deliveryDate: dayOf(promised) });
  if (promised !== due)
    await editOrder(at(tx, placed + DAY), id, { ...typed, deliveryDate: dayOf(due) });
  if (status === 'pending') return;
  await moveOrder(at(tx, due - random.between(0, 2) * DAY - random.between(0, HOUR)), id, 'done');
  if (status === 'done') return;
  const payment = totalPrice > advancePaid && random.chance(97) ? totalPrice - advancePaid : null;
  await moveOrder(at(tx, due + random.between(0, 5 * HOUR)), id, 'delivered', payment);
}

/** Fills an empty register with a made-up shop, through the app's own services. */
async function fillShop(register, random, options) {
  const {
    customers,
    orders,
    language = 'en',
    urduPercent = 35,
    photos = 0,
    now = Date.now(),
  } = options;
  const pending = options.pending ?? Math.min(300, Math.floor(orders / 10));
  const plan = planOrders(random, { orders, pending, now });
  await register.write(async (tx) => {
    const opening = at(tx, plan[0]?.placed ?? now);
    await saveShop(opening, { name: SHOP_NAMES[language], language, defaultUnit: 'in' });
    const people = [];
    while (people.length < customers) {
      const photoUri = people.length < photos ? await storeSwatch(random) : null;
      const id = await addCustomer(opening, { ...madeUpCustomer(random, urduPercent), photoUri });
      const garment = random.pick(GARMENT_PRESETS);
      await saveMeasurementSet(opening, id, {
        garmentTypeId: garment.id,
        unit: 'in',
        ...madeUpMeasurements(random),
      });
      people.push({ id, garment });
    }
    for (const order of plan) await addOrder(tx, random, random.pick(people), order);
  });
}

/** Writes to `out` a backup of the register that `fill` makes. */
async function writeBackupOf({ out, ...registerOptions }, fill) {
  const root = phoneStorage.use();
  const register = await openRegister(registerOptions);
  try {
    await register.hold((sql) => sql.exec('PRAGMA cache_size = -500000'));
    await fill(register);
    fs.copyFileSync(pathOf((await makeBackup(register)).place), out);
  } finally {
    await register.close();
    fs.rmSync(root, { recursive: true });
  }
}

function writeSampleBackup({ out, seed, ...options }) {
  const random = seededRandom(seed);
  return writeBackupOf({ out, newId: random.uuid }, (register) =>
    fillShop(register, random, options),
  );
}

module.exports = { fillShop, writeBackupOf, writeSampleBackup };
