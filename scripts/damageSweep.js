// Zeroes each page of a register in turn, and checks that the screens lead to a whole one again.
const { launchOptions, PHONE } = require('./chromium');

process.env.TZ = PHONE.timezoneId;
require('./node/loadApp');
const assert = require('node:assert/strict');
const fs = require('node:fs');
const { parseArgs } = require('node:util');
const { chromium } = require('@playwright/test');
const { keepCopy } = require('../src/services/backup/earlierCopies');
const { openRegister } = require('../src/services/upgrade');
const { placeFiles, registerHeader } = require('./drive/browserStorage');
const { browserUser } = require('./drive/browserUser');
const { backUpThroughDamage, PAGE_BYTES, zeroPage } = require('./drive/damage');
const { dumpRegister } = require('./faults/audit');
const { phoneStorage } = require('./node/phoneStorage');
const { restoreFrom } = require('./node/restoreFrom');
const { fillShop } = require('./sampleShop');
const { seededRandom } = require('./sampleShop/random');
const { serve } = require('./serve');

const withRegister = async (task) => {
  const register = await openRegister();
  return task(register).finally(register.close);
};

/** What a new phone holds after restoring the file, which Restore must therefore accept. */
async function restoredFrom(file) {
  const root = phoneStorage.use();
  const dump = await withRegister((register) =>
    restoreFrom(register, file).then(() => register.query(dumpRegister)),
  );
  fs.rmSync(root, { recursive: true });
  return dump;
}

async function main() {
  const options = { seed: { type: 'string', default: String(Date.now() % 1e9) } };
  const { seed } = parseArgs({ options }).values;
  const root = phoneStorage.use();
  const whole = await withRegister(async (register) => {
    await fillShop(register, seededRandom(Number(seed)), { customers: 50, orders: 200, photos: 3 });
    await keepCopy(register, 'daily');
    return register.query(dumpRegister);
  });
  const file = phoneStorage.path('documents', 'register.db');
  const sound = fs.readFileSync(file);
  const documents = phoneStorage.path('documents');

  const server = await serve('dist/web');
  const browser = await chromium.launch(launchOptions());
  const newPage = () => browser.newPage({ ...PHONE, baseURL: server.url, serviceWorkers: 'block' });
  const header = await registerHeader(await newPage());
  const ways = {};
  for (let number = 0; number < sound.length / PAGE_BYTES; number += 1) {
    fs.writeFileSync(file, sound);
    zeroPage(file, number);
    const page = await newPage();
    await placeFiles(page, header, documents);
    await page.goto('/');
    const { way, backup } = await backUpThroughDamage(browserUser(page));
    assert.deepEqual(await restoredFrom(backup), whole, `Page ${number + 1} lost something`);
    ways[way] = (ways[way] ?? 0) + 1;
    await page.close();
  }
  console.log(`Seed ${seed}. Every page led to a whole register and a backup that restores:`, ways);
  await browser.close();
  server.close();
  fs.rmSync(root, { recursive: true });
}

main();
