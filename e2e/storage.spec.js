import Database from 'better-sqlite3';
import fs from 'node:fs';
import { backUpThroughDamage, zeroPage } from '../scripts/drive/damage';
import { stepsFor } from '../scripts/drive/steps';
import { dumpRegister } from '../scripts/faults/audit';
import { phoneStorage } from '../scripts/node/phoneStorage';
import { pathOf, restoreFrom } from '../scripts/node/restoreFrom';
import { writeSampleBackup } from '../scripts/sampleShop';
import { keepCopy } from '../src/services/backup/earlierCopies';
import { openRegister } from '../src/services/upgrade';
import { shopWithWork } from '../test/support/shop';
import { expect, test } from './fixtures';
import { due, openShop, TODAY } from './shops';

const FORMAT_1 = 'test/fixtures/version1-worked';

const placeRegister = (fixture) =>
  fs.cpSync(fixture, phoneStorage.path('documents'), {
    recursive: true,
    filter: (name) => !/backup|records/.test(name),
  });

function quotaOf({ page }, baseURL) {
  const session = page.context().newCDPSession(page);
  return async (quotaSize) =>
    (await session).send('Storage.overrideQuotaForOrigin', { origin: baseURL, quotaSize });
}

test('a register and its drafts, stored by format 2, open in place', async ({ user, page }) => {
  const steps = stepsFor(user);
  await page.clock.install({ time: new Date('2027-01-08T10:00') });
  await user.start(() => placeRegister('test/fixtures/version2-worked'));
  await user.seeTyped('Length', '27¾');
  await steps.save();
  await user.see('Balance: Rs 10,000');
  await steps.save();
  await user.see('Order #6');
  await steps.back();
  await steps.seeCounts(2, 4, 2);
});

test('a register and its drafts, stored by format 1, open in place', async ({ user, page }) => {
  const steps = stepsFor(user);
  await page.clock.install({ time: new Date(`${TODAY}T10:00`) });
  await user.start(() => placeRegister(FORMAT_1));
  await user.seeTyped('Chest', '41');
  await steps.save();
  await user.seeTyped('Total price', '4400');
  await user.seeButton('Remove photo');
  await steps.save();
  await user.see('Order #8');
  await user.seeLabel('Balance: Rs 4,000');
  await steps.back();
  await user.seeTyped('Name', 'Sana Iqbal');
  await user.type('Phone', '0333 1234567');
  await steps.save();
  await user.seeButton('Add measurements');
  await steps.back();
  await user.seeTyped('Notes', 'Collar changed');
  await steps.save();
  await user.seeTyped('Shop name', 'Worked Tailors and Sons');
  await steps.save();
  await user.seeTyped('Message', 'Half a message');
  await steps.back();
  await user.tap('Discard');
  await steps.seeCounts(5, 5, 2);
  await user.tap('Completed: 2');
  await user.open('#2');
  await user.see('Collar changed');
  await user.seeLabel('Balance: Rs 2,000');
});

test('storage that fills at any point of a restore leaves the old register, whole', async ({
  user,
  page,
  baseURL,
}, info) => {
  const steps = stepsFor(user);
  const out = info.outputPath('large.db');
  const { root } = phoneStorage;
  await writeSampleBackup({ out, seed: 1, customers: 200, orders: 1500 });
  phoneStorage.use(root);
  await openShop(user, due(1, TODAY));
  await user.tap('Settings');
  const setQuota = quotaOf(user, baseURL);
  const used = () => page.evaluate(async () => (await navigator.storage.estimate()).usage);
  // Too little for the copy of the old register, and then for the swap.
  for (const room of [50_000, fs.statSync(out).size * 0.8]) {
    await user.pickFile('Restore', out);
    await user.see('Restore this data?');
    await setQuota((await used()) + room);
    await user.tap('Restore');
    await user.see(/^The phone is full/);
    await user.tap('Close');
    await setQuota(undefined);
  }
  await steps.back();
  await steps.addCustomer();
  await page.reload();
  await steps.seeCounts(2, 1, 0);
  await user.tap('Settings');
  await user.backUp();
});

test('a 3 GB file that is no backup is refused unread', async ({ user, page }, info) => {
  const file = info.outputPath('video.mp4');
  fs.writeFileSync(file, 'not a backup');
  fs.truncateSync(file, 3 * 2 ** 30);
  await page.addInitScript(() => delete FileReader.prototype.readAsDataURL);
  await user.start();
  await user.pickFile('Restore', file);
  await user.see('That file is not a backup from this app.');
  fs.rmSync(file);
});

for (const [name, way] of [
  ['sqlite_master', 'brought back from a copy'],
  ['orders', 'brought back from a copy'],
  ['ordersPending', 'mended by Repair'],
  ['eventsByOrder', 'mended by Back up'],
]) {
  test(`a zeroed page of ${name} is ${way}`, async ({ user }) => {
    let whole;
    await user.start(async () => {
      const shop = await shopWithWork();
      await keepCopy(shop.register, 'daily');
      whole = await shop.dump();
      await shop.register.close();
      const file = pathOf(['register.db']);
      const entry = new Database(file)
        .prepare('SELECT rootpage FROM sqlite_master WHERE name = ?')
        .get(name);
      zeroPage(file, (entry?.rootpage ?? 1) - 1);
    });
    const outcome = await backUpThroughDamage(user);
    fs.rmSync(phoneStorage.path('documents', 'register.db'));
    const onPhone = await openRegister();
    await restoreFrom(onPhone, outcome.backup);
    expect([outcome.way, await onPhone.query(dumpRegister)]).toEqual([way, whole]);
  });
}

test('a copy is made once the app is left alone', async ({ user, page }) => {
  await openShop(user, due(2, TODAY));
  await user.tap('Settings');
  await user.tap('Bring back earlier data');
  await user.see('No copies yet');
  await user.tap('Back');
  await page.clock.fastForward(11_000);
  await user.tap('Bring back earlier data');
  await user.see(/Customers: 2\sOrders: 2/);
});

test("a start waits for the last page's SQLite to let go of the files", async ({
  user,
  page,
  context,
}) => {
  await openShop(user, due(1, TODAY));
  await page.goto('/metadata.json');
  const other = await context.newPage();
  await other.goto('/metadata.json');
  await other.evaluate(() => (window.worker = new Worker(URL.createObjectURL(new Blob([''])))));
  await expect.poll(() => other.workers().length).toBe(1);
  await expect(() =>
    other.workers()[0].evaluate(async () => {
      const folder = await (
        await navigator.storage.getDirectory()
      ).getDirectoryHandle('expo-sqlite');
      self.held = await (await folder.values().next()).value.createSyncAccessHandle();
    }),
  ).toPass();
  await page.goto('/');
  await page.waitForTimeout(1500);
  await other.close();
  await user.see('Customer 1');
});
