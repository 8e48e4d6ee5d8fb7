import Database from 'better-sqlite3';
import { Paths } from 'expo-file-system';
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import { pathToFileURL } from 'node:url';
import { auditRegister, dumpRegister } from '../../scripts/faults/audit';
import { phoneStorage } from '../../scripts/node/phoneStorage';
import { pathOf, restoreFrom } from '../../scripts/node/restoreFrom';
import { fillShop } from '../../scripts/sampleShop';
import { seededRandom } from '../../scripts/sampleShop/random';
import { PHOTO_FOLDER } from '../../src/rules/photos';
import { needsBackup } from '../../src/rules/reminder';
import { makeBackup, noteBackedUp } from '../../src/services/backup/backUp';
import { checkBackup } from '../../src/services/backup/checkBackup';
import { DIGEST_BYTES, writePart } from '../../src/services/backup/parts';
import { restoreBackup } from '../../src/services/backup/restore';
import { FORMAT_VERSION } from '../../src/services/database/migrations';
import { listFiles } from '../../src/services/device/files';
import { deleteCustomer } from '../../src/services/register/customers';
import { addGarmentType } from '../../src/services/register/garmentTypes';
import {
  listSupportMessages,
  queueSupportMessage,
} from '../../src/services/register/supportMessages';
import { openRegister } from '../../src/services/upgrade';
import { dayOf } from '../../src/utils/days';
import { failEachStatement } from '../support/fullDisk';
import { newPhone } from '../support/setUp';
import { openShop, shopWithWork, storePhoto } from '../support/shop';

afterEach(() => jest.restoreAllMocks());

/** A job reports only after it has run for a while, so this makes each of its steps seem long. */
function reportEveryStep() {
  let time = 0;
  return jest.spyOn(performance, 'now').mockImplementation(() => (time += 100));
}

test.each([1, 2, 3, 4])('random shop %d comes back identical on a new phone', async (seed) => {
  const random = seededRandom(seed);
  const shop = await openShop();
  await fillShop(shop.register, random, {
    customers: random.between(5, 60),
    orders: random.between(0, 900),
    photos: 5,
  });
  const [before, file] = [await shop.dump(), await shop.backUp()];
  expect(file).toMatch(/tailor-register-2027-01-06\.db$/);
  fs.renameSync(file, `${file}-DOC-WA0007.bin`);
  newPhone();
  const fresh = await openRegister();
  await restoreFrom(fresh, `${file}-DOC-WA0007.bin`);
  expect(await fresh.query(dumpRegister)).toEqual(before);
  expect(Object.values(before.photos).filter(Boolean)).toHaveLength(5);
  await fresh.query(auditRegister);
});

test('whichever statement of a restore fails, nothing changes', async () => {
  const file = await (await shopWithWork('Other Tailors')).backUp();
  newPhone();
  const shop = await shopWithWork();
  const before = await shop.dump();
  const check = () => checkBackup(pathToFileURL(file).href);
  let checked = await check();
  await failEachStatement(
    () => restoreBackup(shop.register, checked),
    async () => {
      expect(await shop.dump()).toEqual(before);
      await checked.close();
      checked = await check();
    },
  );
  expect((await shop.dump()).shop[0].name).toBe('Other Tailors');
});

test('order numbers and unsent messages outlast a restore, but not one of another shop', async () => {
  const other = await shopWithWork('Other Tailors');
  for (let order = 0; order < 9; order += 1) await other.order(await other.customer());
  const theirs = await other.backUp();
  newPhone();
  const shop = await shopWithWork();
  const file = await shop.backUp();
  const takeOrder = async () =>
    (await shop.orderById(await shop.order(await shop.customer()))).orderNo;
  expect(await takeOrder()).toBe(2);
  await shop.write(queueSupportMessage, { body: 'Unsent' });
  await shop.restore(file);
  expect(await takeOrder()).toBe(3);
  await shop.restore(theirs);
  await shop.restore(file);
  expect(await takeOrder()).toBe(4);
  expect(await shop.query(listSupportMessages)).toMatchObject([
    { body: 'Unsent', status: 'queued' },
  ]);
});

test('photos that are missing, empty or cut are counted, and do not stop a backup', async () => {
  const shop = await shopWithWork();
  for (const spoil of [
    fs.rmSync,
    (file) => fs.truncateSync(file, 0),
    (file) => fs.writeFileSync(file, 'cut'),
  ]) {
    const photoUri = await storePhoto();
    await shop.customer({ photoUri });
    spoil(pathOf([PHOTO_FOLDER, photoUri]));
  }
  const { place, missingPhotos } = await makeBackup(shop.register);
  const file = pathOf(place);
  newPhone();
  expect([missingPhotos, (await restoreFrom(await openRegister(), file)).missingPhotos]).toEqual([
    3, 2,
  ]);
});

test.each([0, 0.5])(
  'a customer deleted %d of the way through a backup is whole in it, and their photo then goes',
  async (share) => {
    const shop = await shopWithWork();
    const before = await shop.dump();
    reportEveryStep();
    let deleting;
    const { place, missingPhotos } = await makeBackup(shop.register, (done) =>
      done >= share ? (deleting ??= shop.write(deleteCustomer, before.customer[0].id)) : null,
    );
    expect([missingPhotos, await listFiles(PHOTO_FOLDER)]).toEqual([0, []]);
    await shop.restore(pathOf(place));
    expect(await shop.dump()).toEqual(before);
  },
);

test('a backup that fails or is cancelled leaves the last good one, and nothing else', async () => {
  const shop = await shopWithWork();
  const file = await shop.backUp();
  const good = fs.readFileSync(file);
  await shop.customer();
  async function expectUntouched() {
    expect(fs.readFileSync(file).equals(good)).toBe(true);
    expect(await listFiles('scratch')).toEqual([]);
  }
  const clock = reportEveryStep();
  const cancelLate = (done) => {
    if (done > 0.7) throw new Error('Cancelled');
  };
  await expect(makeBackup(shop.register, cancelLate)).rejects.toThrow('Cancelled');
  clock.mockRestore();
  await expectUntouched();
  await failEachStatement(shop.backUp, expectUntouched);
});

test('size is judged before a photo is read', async () => {
  const shop = await shopWithWork();
  const space = jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValue(50_000);
  await expect(shop.backUp()).rejects.toMatchObject({ code: 'storageFull' });
  space.mockRestore();
  fs.truncateSync(pathOf([PHOTO_FOLDER, (await listFiles(PHOTO_FOLDER))[0]]), 8 * 2 ** 30);
  await expect(shop.backUp()).rejects.toMatchObject({ code: 'backupTooLarge' });
});

describe('the backup reminder', () => {
  const DAY = 86_400_000;
  const isDue = async (shop) => needsBackup(await shop.dashboard(dayOf(shop.clock.now)));

  test('comes a week after the first work since a backup was sent', async () => {
    const shop = await shopWithWork();
    const { summary } = await makeBackup(shop.register);
    shop.clock.now += 7 * DAY;
    expect(await isDue(shop)).toBe(true);
    await shop.register.transact((tx) => noteBackedUp(tx, summary));
    expect(await isDue(shop)).toBe(false);
    await shop.write(addGarmentType, { name: 'Abaya' });
    shop.clock.now += 6 * DAY;
    await shop.customer();
    expect(await isDue(shop)).toBe(false);
    shop.clock.now += DAY;
    expect(await isDue(shop)).toBe(true);
  });

  test('counts work that was done while the backup was on its way', async () => {
    const shop = await shopWithWork();
    const { summary } = await makeBackup(shop.register);
    await shop.customer();
    await shop.register.transact((tx) => noteBackedUp(tx, summary));
    shop.clock.now += 7 * DAY;
    expect(await isDue(shop)).toBe(true);
  });

  test('is not silenced by a write with the clock in 2099', async () => {
    const shop = await shopWithWork();
    const { summary } = await makeBackup(shop.register);
    await shop.register.transact((tx) => noteBackedUp(tx, summary));
    const { now } = shop.clock;
    shop.clock.now = Date.parse('2099-01-01');
    await shop.customer();
    shop.clock.now = now;
    expect(await isDue(shop)).toBe(true);
    await shop.customer();
    shop.clock.now += 7 * DAY;
    expect(await isDue(shop)).toBe(true);
  });
});

describe('a bad file is refused with its cause', () => {
  const rewrite = (change) => (file) => fs.writeFileSync(file, change(fs.readFileSync(file)));
  const flipAt = (find) =>
    rewrite((bytes) => {
      bytes[find(bytes)] ^= 1;
      return bytes;
    });
  const setHeader = (offset, value) =>
    rewrite((bytes) => {
      bytes.writeUInt32BE(value, offset);
      return bytes;
    });
  const recordsOf = (bytes) => bytes.subarray(0, 4096 * bytes.readUInt32BE(28));

  /** Changes the records, and gives them a digest that fits. */
  const resealed = (source) => async (file) => {
    const bytes = fs.readFileSync(file);
    const records = new Database(Buffer.from(recordsOf(bytes))).exec(source).serialize();
    const pieces = [];
    const read = async (offset, length) => records.subarray(offset, offset + length);
    await writePart({ size: records.length, read }, (piece) => pieces.push(piece));
    fs.writeFileSync(
      file,
      Buffer.concat([...pieces, bytes.subarray(recordsOf(bytes).length + DIGEST_BYTES)]),
    );
  };
  const format1 = (spoil) => (file) => {
    fs.copyFileSync('test/fixtures/version1-worked/backup.db', file);
    return spoil(file);
  };
  const alter = (source) => (file) => new Database(file).exec(source).close();
  const WIPE = 'CREATE TRIGGER wipe AFTER INSERT ON customer BEGIN DELETE FROM orders; END';

  test.each([
    ['empty', 'backupEmpty', rewrite(() => '')],
    ['cut in its header', 'backupCutOff', rewrite((bytes) => bytes.subarray(0, 50))],
    ['cut after its records', 'backupCutOff', rewrite(recordsOf)],
    ['one byte short', 'backupCutOff', rewrite((bytes) => bytes.subarray(0, -1))],
    ['a PDF', 'notBackup', rewrite(() => '%PDF-1.4'.repeat(99))],
    ["another app's database", 'notBackup', setHeader(68, 0)],
    ['a bare register', 'notBackup', resealed('DROP TABLE backupInfo; DROP TABLE backupPhoto')],
    ['from a newer version', 'backupNewer', setHeader(60, FORMAT_VERSION + 1)],
    ['past the size limit', 'backupTooLarge', (file) => fs.truncateSync(file, 8 * 2 ** 30 + 1)],
    ['overwritten in the middle', 'backupDamaged', rewrite((bytes) => bytes.fill(7, 8192, 16384))],
    ['one digit changed', 'backupDamaged', flipAt((bytes) => bytes.indexOf('40 chest'))],
    ['one bit of a photo changed', 'backupDamaged', flipAt((bytes) => bytes.length - 200)],
    ['given a trigger', 'backupDamaged', resealed(WIPE)],
    [
      'naming a photo outside its folder',
      'backupDamaged',
      resealed("UPDATE backupPhoto SET name = '../register.db'"),
    ],
    [
      'pointing a record outside the folder',
      'backupDamaged',
      resealed("UPDATE customer SET photoUri = '../register.db'"),
    ],
    [
      'format 1, one byte short',
      'backupCutOff',
      format1(rewrite((bytes) => bytes.subarray(0, -1))),
    ],
    [
      'format 1, a digit changed',
      'backupDamaged',
      format1(flipAt((bytes) => bytes.indexOf('White latha'))),
    ],
    [
      'format 1, a photo changed',
      'backupDamaged',
      format1(alter("UPDATE backupPhoto SET bytes = x'00'")),
    ],
    ['format 1, given a trigger', 'backupDamaged', format1(alter(WIPE))],
  ])('%s: %s', async (name, code, spoil) => {
    const shop = await shopWithWork();
    const [before, file] = [await shop.dump(), await shop.backUp()];
    await spoil(file);
    await expect(shop.restore(file)).rejects.toMatchObject({ code });
    expect(await shop.dump()).toEqual(before);
    expect(await listFiles('scratch')).toEqual([]);
  });
});

test('the sample command writes a shop that restores', async () => {
  const out = phoneStorage.path('sample.db');
  execFileSync(process.execPath, [
    'scripts/sample.js',
    ...'--customers 30 --orders 120 --seed 4 --out'.split(' '),
    out,
  ]);
  const shop = await openShop();
  await shop.restore(out);
  expect((await shop.dashboard()).counts).toMatchObject({
    customers: 30,
    pending: 12,
    completed: 108,
  });
  await shop.query(auditRegister);
});
