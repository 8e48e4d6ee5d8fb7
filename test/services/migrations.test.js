import { createHash } from 'node:crypto';
import fs from 'node:fs';
import { auditRegister, dumpRegister } from '../../scripts/faults/audit';
import { WITH_REBUILD } from '../../scripts/faults/rebuildMigration';
import { phoneStorage } from '../../scripts/node/phoneStorage';
import { pathOf, restoreFrom } from '../../scripts/node/restoreFrom';
import { placeOfCopy } from '../../src/services/backup/copyShelf';
import { listEarlierCopies } from '../../src/services/backup/earlierCopies';
import { summaryOf } from '../../src/services/backup/summary';
import { createUpkeep } from '../../src/services/backup/upkeep';
import {
  FORMAT_VERSION,
  migrate,
  MIGRATIONS,
  versionOf,
} from '../../src/services/database/migrations';
import { connectRegister } from '../../src/services/database/registerConnection';
import { version1 } from '../../src/services/database/version1';
import { listFiles, writeFile } from '../../src/services/device/files';
import { openRegister } from '../../src/services/upgrade';
import { failEachStatement } from '../support/fullDisk';
import { openShop } from '../support/shop';

const NO_DERIVED_KEYS = ({
  searchName,
  searchWords,
  searchNotes,
  phoneNormalized,
  bookKey,
  ...row
}) => row;

function placeFixture(name) {
  fs.cpSync(`test/fixtures/${name}`, phoneStorage.path('documents'), { recursive: true });
}

/** Every released row is still there, with every value that it had. Search keys are made anew. */
function expectWhole(dump, name) {
  const { photos, lastOrderNo, ...tables } = JSON.parse(
    fs.readFileSync(`test/fixtures/${name}/records.json`),
  );
  expect(dump.lastOrderNo).toBe(lastOrderNo);
  for (const [table, rows] of Object.entries(tables)) {
    expect(dump[table]).toEqual(
      expect.arrayContaining(rows.map((row) => expect.objectContaining(NO_DERIVED_KEYS(row)))),
    );
    if (table !== 'garmentType') expect(dump[table]).toHaveLength(rows.length);
  }
  return photos;
}

const FORMAT_1 = ['version1-plain', 'version1-worked'];

describe.each([...FORMAT_1, 'version2-worked'])('%s opens whole', (name) => {
  test('as a database, also through a migration that rebuilds orders and customers', async () => {
    placeFixture(name);
    const register = await openRegister({ migrations: WITH_REBUILD });
    expectWhole(await register.query(dumpRegister), name);
    await register.query(auditRegister);
    expect(await register.query((sql) => sql.first('PRAGMA foreign_keys'))).toEqual({
      foreign_keys: 1,
    });
  });

  test('as a backup', async () => {
    const register = await openRegister();
    await restoreFrom(register, `test/fixtures/${name}/backup.db`);
    const dump = await register.query(dumpRegister);
    expect(expectWhole(dump, name)).toMatchObject(dump.photos);
    expect(Object.values(dump.photos)).not.toContain(null);
    await register.query(auditRegister);
  });
});

test.each(FORMAT_1)(
  '%s opens whole from the copy that was kept before the migration',
  async (name) => {
    placeFixture(name);
    const register = await openRegister();
    const [{ number, reason }] = await listEarlierCopies();
    await restoreFrom(register, pathOf(placeOfCopy(number)));
    expect(reason).toBe('upgrade');
    expectWhole(await register.query(dumpRegister), name);
  },
);

test('a migration leaves the backup reminder as it was, and reports its progress', async () => {
  placeFixture('version1-worked');
  const onProgress = jest.fn();
  const register = await openRegister({ onProgress });
  expect((await register.query(summaryOf)).notBackedUpSince).toBe(
    Date.parse('2026-11-02T10:00+05:00'),
  );
  const steps = onProgress.mock.calls.flat();
  expect(steps).toEqual([...steps].sort((a, b) => a - b));
  expect(steps.at(-1)).toBeGreaterThan(0.7);
});

describe('format 1 stays whole, and the next start tries again', () => {
  async function format1() {
    const register = connectRegister();
    const found = [await register.query(versionOf), await register.query(dumpRegister)];
    await register.close();
    return found;
  }

  test.each([
    ['loses rows', 'DELETE FROM orderEvent WHERE sequence = 2', /lost rows of orderEvent/],
    ['breaks a key', "UPDATE measurementSet SET garmentTypeId = 'none'", /foreign key/],
  ])('after a migration that %s', async (name, step, message) => {
    placeFixture('version1-worked');
    const before = await format1();
    await expect(openRegister({ migrations: [...MIGRATIONS, [step]] })).rejects.toThrow(message);
    expect(await format1()).toEqual(before);
    expectWhole(await (await openRegister()).query(dumpRegister), 'version1-worked');
    expect(await listEarlierCopies()).toHaveLength(1);
  });

  test('whichever statement of the migration fails', async () => {
    placeFixture('version1-worked');
    const before = await format1();
    const register = connectRegister();
    await failEachStatement(
      () => migrate(register),
      async () => {
        const now = await format1();
        // Only the statement that turns keys back on comes after the commit.
        if (now[0] === 1) expect(now).toEqual(before);
      },
    );
    expect(await register.query(versionOf)).toBe(FORMAT_VERSION);
  });
});

test('the released migration and checksum are frozen', () => {
  const hash = createHash('sha256').update(version1.join('')).digest('hex');
  expect(hash).toBe('f2ab8b5691838346ef1c5e10e7b236558f1ab2f3cf9e80d95ab9f96be3337d61');
  for (const file of ['database/version1', 'database/version2', 'backup/layout1'])
    expect(fs.readFileSync(`src/services/${file}.js`, 'utf8')).not.toMatch(/from '\./);
});

test("what format 1's last restore replaced becomes an earlier copy", async () => {
  const shop = await openShop();
  await writeFile('replaced', 'old.db', fs.readFileSync('test/fixtures/version1-worked/backup.db'));
  await createUpkeep(shop.register)();
  const replaced = (await listEarlierCopies()).find(({ reason }) => reason === 'restore');
  await shop.restore(pathOf(placeOfCopy(replaced.number)));
  expectWhole(await shop.dump(), 'version1-worked');
  expect(await listFiles('replaced')).toEqual([]);
});
