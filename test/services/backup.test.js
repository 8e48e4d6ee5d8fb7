import Database from 'better-sqlite3';
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import { pathToFileURL } from 'node:url';
import { auditRegister, dumpRegister } from '../../scripts/faults/audit';
import { phoneStorage } from '../../scripts/node/phoneStorage';
import { restoreFrom } from '../../scripts/node/restoreFrom';
import { fillShop } from '../../scripts/sampleShop';
import { seededRandom } from '../../scripts/sampleShop/random';
import { PHOTO_FOLDER } from '../../src/rules/photos';
import { makeBackup, noteBackedUp } from '../../src/services/backup/backUp';
import { checkBackup } from '../../src/services/backup/checkBackup';
import { recordsChecksum } from '../../src/services/backup/format';
import { replacedCopyUri, restoreBackup } from '../../src/services/backup/restore';
import { connect } from '../../src/services/database/connection';
import { openRegister } from '../../src/services/database/openRegister';
import { openDatabaseCopy } from '../../src/services/device/databaseFiles';
import { deleteFile, listFiles } from '../../src/services/device/files';
import version1 from '../fixtures/version1-plain/records.json';
import { failEachStatement } from '../support/fullDisk';
import { newPhone } from '../support/setUp';
import { openShop, storePhoto } from '../support/shop';

const uriOf = (path) => pathToFileURL(path).href;

async function backUp(register) {
  const { folder, name } = await makeBackup(register);
  return phoneStorage.path('documents', folder, name);
}

async function shopWithWork(name) {
  const shop = await openShop(name);
  await shop.order(
    await shop.customer({ photoUri: await storePhoto(), notes: 'Prefers 40 chest' }),
  );
  return shop;
}

test.each([1, 2, 3, 4])('random shop %d comes back identical on a new phone', async (seed) => {
  const random = seededRandom(seed);
  const { register } = await openShop();
  await fillShop(register, random, {
    customers: random.between(5, 60),
    orders: random.between(0, 900),
    photos: 5,
  });
  const [before, file] = [await register.query(dumpRegister), await backUp(register)];
  expect(file).toMatch(/tailor-register-2027-01-06\.db$/);
  fs.renameSync(file, `${file}-DOC-WA0007.bin`);
  newPhone();
  const fresh = await openRegister();
  await restoreFrom(fresh, uriOf(`${file}-DOC-WA0007.bin`));
  expect(await fresh.query(dumpRegister)).toEqual(before);
  expect(Object.values(before.photos).filter(Boolean)).toHaveLength(5);
  await fresh.query(auditRegister);
});

test('what a restore replaced can be brought back, and that undone in turn', async () => {
  const other = await shopWithWork('Other Tailors');
  const [theirs, file] = [await other.query(dumpRegister), await backUp(other.register)];
  newPhone();
  const shop = await shopWithWork();
  const ours = await shop.query(dumpRegister);
  await restoreFrom(shop.register, uriOf(file));
  expect(await listFiles(PHOTO_FOLDER)).toEqual(Object.keys(theirs.photos));
  for (const expected of [ours, theirs]) {
    await restoreFrom(shop.register, await shop.query(replacedCopyUri));
    expect(await shop.query(dumpRegister)).toEqual(expected);
  }
  expect(await listFiles('replaced')).toHaveLength(1);
});

test('whichever statement of a restore fails, nothing changes', async () => {
  const file = await backUp((await shopWithWork('Other Tailors')).register);
  newPhone();
  const shop = await shopWithWork();
  const before = await shop.query(dumpRegister);
  let checked = await checkBackup(uriOf(file));
  await failEachStatement(
    () => restoreBackup(shop.register, checked),
    async () => {
      expect(await shop.query(dumpRegister)).toEqual(before);
      await checked.close();
      checked = await checkBackup(uriOf(file));
    },
  );
  expect((await shop.query(dumpRegister)).shop[0].name).toBe('Other Tailors');
});

test('a missing photo does not stop a backup', async () => {
  const shop = await shopWithWork();
  await deleteFile(PHOTO_FOLDER, (await listFiles(PHOTO_FOLDER))[0]);
  expect((await checkBackup(uriOf(await backUp(shop.register)))).summary).toMatchObject({
    customers: 1,
    orders: 1,
    photos: 0,
  });
});

test('work is counted as not backed up from the first change after a backup', async () => {
  const shop = await shopWithWork();
  await shop.write(noteBackedUp);
  expect((await shop.dashboard()).notBackedUpSince).toBeNull();
  const firstChange = (shop.clock.now += 1000);
  await shop.customer();
  shop.clock.now += 1000;
  await shop.customer();
  expect((await shop.dashboard()).notBackedUpSince).toBe(firstChange);
});

describe('a bad file is refused with its cause', () => {
  const alter = (source) => (file) => new Database(file).exec(source).close();
  const rewrite = (change) => (file) => fs.writeFileSync(file, change(fs.readFileSync(file)));
  const flipAt = (find) =>
    rewrite((bytes) =>
      bytes.map((byte, index) => (index === (find.at ??= find(bytes)) ? byte ^ 1 : byte)),
    );
  const resealed = (source) => async (file) => {
    const copy = connect(() => openDatabaseCopy(uriOf(file), 'forged', 'forged.db'));
    await copy.write(async ({ sql }) => {
      await sql.exec(source);
      await sql.run('UPDATE backupInfo SET checksum = $checksum', {
        checksum: await recordsChecksum(sql),
      });
    });
    await copy.close();
    fs.copyFileSync(phoneStorage.path('documents', 'forged', 'forged.db'), file);
  };

  test.each([
    ['empty', 'backupEmpty', rewrite(() => '')],
    ['cut in its header', 'backupCutOff', rewrite((bytes) => bytes.subarray(0, 50))],
    ['one byte short', 'backupCutOff', rewrite((bytes) => bytes.subarray(0, -1))],
    ['a PDF', 'notBackup', rewrite(() => '%PDF-1.4'.repeat(99))],
    ["another app's database", 'notBackup', alter('PRAGMA application_id = 0')],
    ['a bare register', 'notBackup', alter('DROP TABLE backupInfo; DROP TABLE backupPhoto')],
    ['from a newer version', 'backupNewer', alter('PRAGMA user_version = 2')],
    ['past the size limit', 'backupTooLarge', (file) => fs.truncateSync(file, 8 * 2 ** 30 + 1)],
    ['overwritten in the middle', 'backupDamaged', rewrite((bytes) => bytes.fill(7, 8192, 16384))],
    ['one digit changed', 'backupDamaged', flipAt((bytes) => bytes.indexOf('40 chest'))],
    ['one bit of a photo changed', 'backupDamaged', flipAt((bytes) => bytes.length - 200)],
    [
      'given a trigger',
      'backupDamaged',
      alter('CREATE TRIGGER wipe AFTER INSERT ON customer BEGIN DELETE FROM orders; END'),
    ],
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
  ])('%s: %s', async (name, code, spoil) => {
    const shop = await shopWithWork();
    const [before, file] = [await shop.query(dumpRegister), await backUp(shop.register)];
    await spoil(file);
    await expect(restoreFrom(shop.register, uriOf(file))).rejects.toMatchObject({ code });
    expect(await shop.query(dumpRegister)).toEqual(before);
  });
});

describe('format version 1 opens whole', () => {
  test('as a database', async () => {
    fs.copyFileSync(
      'test/fixtures/version1-plain/register.db',
      phoneStorage.path('documents', 'register.db'),
    );
    const { photos, ...records } = version1;
    expect(await (await openRegister()).query(dumpRegister)).toMatchObject(records);
  });

  test('as a backup', async () => {
    const register = await openRegister();
    await restoreFrom(register, uriOf('test/fixtures/version1-plain/backup.db'));
    expect(await register.query(dumpRegister)).toMatchObject(version1);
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
  await restoreFrom(shop.register, uriOf(out));
  expect((await shop.dashboard()).counts).toMatchObject({
    customers: 30,
    pending: 12,
    completed: 108,
  });
  await shop.query(auditRegister);
});
