const fs = require('node:fs');
const path = require('node:path');
const { GARMENT_PRESETS } = require('../../src/constants/garments');
const { PHOTO_FOLDER } = require('../../src/rules/photos');
const { makeBackup } = require('../../src/services/backup/backUp');
const { writeFile } = require('../../src/services/device/files');
const { addCustomer } = require('../../src/services/register/customers');
const { saveMeasurementSet } = require('../../src/services/register/measurementSets');
const { saveShop } = require('../../src/services/register/shop');
const { openRegister } = require('../../src/services/upgrade');
const { phoneStorage } = require('../node/phoneStorage');
const { pathOf } = require('../node/restoreFrom');
const { addOrders, at, planOrders } = require('./orders');
const { madeUpCustomer, madeUpMeasurements } = require('./people');
const { seededRandom } = require('./random');

const SHOP_NAMES = { en: 'Sample Tailors (made up)', ur: 'نمونہ ٹیلرز (فرضی)' };

/** One JPEG stands for every photo. A comment with its name makes each file different. */
async function storePhoto(random, jpeg) {
  const name = `${random.uuid()}.jpg`;
  const comment = [Buffer.from([0xff, 0xfe, 0, name.length + 2]), Buffer.from(name)];
  const bytes = Buffer.concat([jpeg.subarray(0, 2), ...comment, jpeg.subarray(2)]);
  await writeFile(PHOTO_FOLDER, name, bytes);
  return name;
}

/** Fills an empty register with a made-up shop, through the app's own services. */
async function fillShop(register, random, options) {
  const {
    customers,
    orders,
    language = 'en',
    urduPercent = 35,
    photos = 0,
    jpeg = fs.readFileSync(path.join(__dirname, 'swatch.jpg')),
    now = Date.now(),
  } = options;
  const pending = options.pending ?? Math.min(300, Math.floor(orders / 10));
  const plan = planOrders(random, { orders, pending, now });
  await register.write(async (tx) => {
    const opening = at(tx, plan[0]?.placed ?? now);
    await saveShop(opening, { name: SHOP_NAMES[language], language, defaultUnit: 'in' });
    const people = [];
    while (people.length < customers) {
      const photoUri = people.length < photos ? await storePhoto(random, jpeg) : null;
      const id = await addCustomer(opening, { ...madeUpCustomer(random, urduPercent), photoUri });
      const garment = random.pick(GARMENT_PRESETS);
      for (let times = random.pick([1, 1, 1, 2]); times > 0; times -= 1)
        await saveMeasurementSet(opening, id, madeUpMeasurements(random, garment));
      people.push({ id, garment });
    }
    await addOrders(tx, random, people, plan);
  });
}

/** Writes to `out` a backup of the register that `fill` makes. */
async function writeBackupOf({ out, ...registerOptions }, fill) {
  const root = phoneStorage.use();
  const register = await openRegister(registerOptions);
  try {
    await register.hold((sql) => sql.exec('PRAGMA cache_size = -500000'));
    await fill(register);
    fs.cpSync(pathOf((await makeBackup(register)).place), out);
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
