import { File } from 'expo-file-system';
import fs from 'node:fs';
import { PAGE_BYTES, zeroPage } from '../../scripts/drive/damage';
import { dumpRegister } from '../../scripts/faults/audit';
import { phoneStorage } from '../../scripts/node/phoneStorage';
import { pathOf, restoreFrom } from '../../scripts/node/restoreFrom';
import { fillShop } from '../../scripts/sampleShop';
import { seededRandom } from '../../scripts/sampleShop/random';
import { PHOTO_FOLDER } from '../../src/rules/photos';
import { asProblem } from '../../src/rules/problems';
import { needsBackup } from '../../src/rules/reminder';
import { makeBackup } from '../../src/services/backup/backUp';
import { deleteCopy, listCards, placeOfCopy } from '../../src/services/backup/copyShelf';
import { keepCopy, listEarlierCopies } from '../../src/services/backup/earlierCopies';
import { adoptBackupFolder, getBackupFolder } from '../../src/services/backup/folderBackups';
import { createUpkeep } from '../../src/services/backup/upkeep';
import { connectRegister } from '../../src/services/database/registerConnection';
import { listFiles, writeFile } from '../../src/services/device/files';
import { replaceJson } from '../../src/services/device/jsonFiles';
import { pickOutsideFolder } from '../../src/services/device/outsideFolder';
import { deleteCustomer } from '../../src/services/register/customers';
import { storeDraft } from '../../src/services/register/drafts';
import { addPhoto } from '../../src/services/register/photos';
import { openRegister } from '../../src/services/upgrade';
import { dayOf } from '../../src/utils/days';
import { noteActivity } from '../../src/utils/idle';
import { newPhone } from '../support/setUp';
import { openShop, shopWithWork, storePhoto } from '../support/shop';

const HOUR = 3_600_000;
const DAY = 24 * HOUR;

const bringBack = (shop, { number }) => shop.restore(pathOf(placeOfCopy(number)));
const customersIn = (cards) => cards.map(({ summary }) => summary.customers);

afterEach(() => jest.restoreAllMocks());

test('after any number of wrong restores, the real register comes back with its photos', async () => {
  const file = await (await shopWithWork('Other Tailors')).backUp();
  newPhone();
  const shop = await shopWithWork();
  const ours = await shop.dump();
  for (let times = 0; times < 3; times += 1) await shop.restore(file);
  for (let day = 0; day < 5; day += 1) {
    shop.clock.now += DAY;
    await shop.customer();
    await createUpkeep(shop.register)();
  }
  await bringBack(shop, (await listEarlierCopies()).at(-1));
  expect(await shop.dump()).toEqual(ours);
  expect(await listFiles(PHOTO_FOLDER)).toHaveLength(2);
});

test("a restore's copy keeps its photos until the tailor deletes it", async () => {
  const shop = await shopWithWork();
  await shop.restore(await shop.backUp());
  await shop.write(deleteCustomer, (await shop.dump()).customer[0].id);
  expect(await listFiles(PHOTO_FOLDER)).toHaveLength(1);
  await deleteCopy((await listEarlierCopies())[0]);
  await createUpkeep(shop.register)();
  expect(await listFiles(PHOTO_FOLDER)).toEqual([]);
});

test('one copy is kept for each of the last three days of work', async () => {
  const shop = await openShop();
  const upkeep = createUpkeep(shop.register);
  for (const wait of [DAY, HOUR, 9 * DAY, HOUR, DAY, HOUR, DAY, HOUR]) {
    shop.clock.now += wait;
    await upkeep();
    await shop.customer();
    shop.clock.now += HOUR;
    await upkeep();
  }
  expect(customersIn(await listEarlierCopies())).toEqual([8, 6, 4]);
});

test('a customer deleted by mistake comes back, though a copy was made since', async () => {
  const shop = await shopWithWork();
  const upkeep = createUpkeep(shop.register);
  await upkeep();
  await shop.write(deleteCustomer, (await shop.dump()).customer[0].id);
  shop.clock.now += HOUR;
  await upkeep();
  expect(customersIn(await listEarlierCopies())).toEqual([0, 1]);
  expect(await bringBack(shop, (await listEarlierCopies())[1])).toMatchObject({ missingPhotos: 1 });
  expect((await shop.dump()).orders).toHaveLength(1);
});

test("upkeep sweeps leftovers, and never an open form's photo", async () => {
  const shop = await shopWithWork();
  await shop.backUp();
  const [drafted] = [await storePhoto(), await storePhoto()];
  const justTaken = await addPhoto((place) => writeFile(...place, 'new'));
  await shop.write(storeDraft, {
    route: { key: 'form' },
    depth: 1,
    typed: { lines: [{}, { photoUri: drafted }] },
  });
  for (const place of [
    ['scratch', 'old'],
    ['copies', '7.db'],
    ['restoring', 'incoming.db'],
  ])
    await writeFile(...place, 'left');
  shop.clock.now += DAY;
  expect(await createUpkeep(shop.register)()).toEqual([]);
  expect(await listFiles(PHOTO_FOLDER)).toEqual(expect.arrayContaining([drafted, justTaken]));
  const counts = [PHOTO_FOLDER, 'scratch', 'restoring', 'backup', 'copies'].map(
    async (folder) => (await listFiles(folder)).length,
  );
  expect(await Promise.all(counts)).toEqual([3, 0, 0, 0, 2]);
});

test('a tap is answered while a backup is being made', async () => {
  const shop = await openShop();
  await fillShop(shop.register, seededRandom(1), { customers: 100, orders: 1500 });
  const finished = [];
  let tap;
  await makeBackup(shop.register, () => (tap ??= shop.customer().then(() => finished.push('tap'))));
  expect(finished).toEqual(['tap']);
});

describe('a backup folder', () => {
  const card = () => phoneStorage.path('outside', 'card');
  const onCard = () => fs.readdirSync(card()).sort();
  const adopt = async (shop) => adoptBackupFolder(shop.register, await pickOutsideFolder());
  async function workFor(shop, days) {
    for (let day = 0; day < days; day += 1) {
      shop.clock.now += DAY;
      await shop.customer();
      await createUpkeep(shop.register)();
    }
  }

  test('gets a full backup on each day of new work, keeps three, and clears the reminder', async () => {
    const shop = await shopWithWork();
    await adopt(shop);
    await workFor(shop, 4);
    shop.clock.now += DAY;
    await createUpkeep(shop.register)();
    expect(onCard().map((name) => name.slice(16, 26))).toEqual([
      '2027-01-08',
      '2027-01-09',
      '2027-01-10',
    ]);
    expect((await shop.dashboard()).notBackedUpSince).toBeNull();
    const [before, file] = [await shop.dump(), `${card()}/${onCard()[2]}`];
    newPhone();
    const fresh = await openRegister();
    await restoreFrom(fresh, file);
    expect(await fresh.query(dumpRegister)).toEqual(before);
  });

  test('gets one a week above 100 MB', async () => {
    const shop = await shopWithWork();
    await adopt(shop);
    const folder = await getBackupFolder();
    await replaceJson('device', 'backupFolder.json', {
      ...folder,
      last: { ...folder.last, size: 101 * 2 ** 20 },
    });
    await workFor(shop, 6);
    expect(onCard()).toHaveLength(1);
    await workFor(shop, 1);
    expect(onCard()).toHaveLength(2);
  });

  test('never loses a file of an earlier install, or of the register before a restore', async () => {
    const theirs = await (await shopWithWork('Other Tailors')).backUp();
    newPhone();
    fs.writeFileSync(`${card()}/tailor-register-2020-01-01-100000.db`, 'old shop');
    const shop = await shopWithWork();
    await adopt(shop);
    const before = onCard();
    await shop.restore(theirs);
    await workFor(shop, 5);
    expect(onCard()).toEqual([
      ...before,
      expect.any(String),
      expect.any(String),
      expect.any(String),
    ]);
  });

  test.each([
    ['is gone', () => fs.rmSync(card(), { recursive: true })],
    [
      'takes only half of the file',
      () => {
        const { copy } = File.prototype;
        jest.spyOn(File.prototype, 'copy').mockImplementation(async function cutShort(target) {
          await copy.call(this, target);
          if (target.isOutside) fs.truncateSync(`${card()}/${this.name}`, this.size - 9);
        });
      },
    ],
  ])('that %s brings the reminder back at once', async (name, spoil) => {
    const shop = await shopWithWork();
    await adopt(shop);
    spoil();
    await workFor(shop, 1);
    expect(needsBackup(await shop.dashboard(dayOf(shop.clock.now)), await getBackupFolder())).toBe(
      true,
    );
    expect(fs.existsSync(card()) ? onCard().length : 1).toBe(1);
  });
});

test('whichever page of the register is zeroed, a whole one is reached and the damaged file is kept', async () => {
  const shop = await shopWithWork();
  await keepCopy(shop.register, 'daily');
  const whole = await shop.dump();
  // A page that is not in use could be zeroed unnoticed.
  await shop.register.hold((sql) => sql.exec('VACUUM'));
  await shop.register.close();
  const documents = phoneStorage.path('documents');
  const ways = new Set();
  for (let page = 0; page < fs.statSync(`${documents}/register.db`).size / PAGE_BYTES; page += 1) {
    newPhone();
    fs.cpSync(documents, phoneStorage.path('documents'), { recursive: true });
    zeroPage(pathOf(['register.db']), page);
    const damaged = fs.readFileSync(pathOf(['register.db']));
    const register = connectRegister();
    const file = await makeBackup(register).then(
      ({ place }) => ways.add('mended') && pathOf(place),
      (error) => ways.add(asProblem(error, 'unnamed').code) && pathOf(placeOfCopy(1)),
    );
    await restoreFrom(register, file);
    expect(await register.query(dumpRegister)).toEqual(whole);
    const aside = (await listCards()).find(({ reason }) => reason === 'damaged');
    expect(fs.readFileSync(pathOf(placeOfCopy(aside.number))).equals(damaged)).toBe(true);
    await register.close();
  }
  expect([...ways].sort()).toEqual(['mended', 'registerDamaged']);
});

test('an automatic copy that stands aside for touches holds up no backup', async () => {
  const shop = await shopWithWork();
  noteActivity();
  const touching = setInterval(noteActivity, 50);
  await Promise.all([createUpkeep(shop.register)(), makeBackup(shop.register)]);
  clearInterval(touching);
  expect(customersIn(await listEarlierCopies())).toEqual([1]);
});
