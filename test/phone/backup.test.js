import { act } from '@testing-library/react-native';
import { reloadAppAsync } from 'expo';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import fs from 'node:fs';
import { zeroPage } from '../../scripts/drive/damage';
import { stepsFor } from '../../scripts/drive/steps';
import { sqliteProbe } from '../../scripts/node/expoSqlite';
import { phoneStorage } from '../../scripts/node/phoneStorage';
import { pathOf } from '../../scripts/node/restoreFrom';
import { keepCopy, listEarlierCopies } from '../../src/services/backup/earlierCopies';
import { inTurn } from '../../src/services/backup/turns';
import { saveShop } from '../../src/services/register/shop';
import { shopWithOrder, startShop } from '../journeys/shops';
import { failStatements } from '../support/fullDisk';
import { newPhone } from '../support/setUp';
import { openShop, SHOP_PROFILE, shopWithWork } from '../support/shop';
import { setAppState } from './device';
import { controls, until } from './screen';
import { user } from './user';

const REMINDER = 'No backup of recent work';
const reminders = () => controls('button', REMINDER);

const shopWithOldWork = () =>
  startShop(user, (shop) => {
    shop.clock.now -= 8 * 86_400_000;
    return shop.customer();
  });

test('the reminder stays until the tailor says that the file was sent', async () => {
  const steps = await shopWithOldWork();
  for (const answer of ['Not yet', 'Yes, it is sent']) {
    await user.tap(REMINDER);
    await user.backUp();
    await user.tap(answer);
    await steps.back();
    await steps.seeCounts(2, 0, 0);
  }
  await until('the reminder to go', () => reminders().length === 0);
});

test.each([
  [
    'the share sheet fails',
    () => shareAsync.mockRejectedValue(new Error('No sheet')),
    /^The file was made, but/,
  ],
  [
    'the disk fills',
    () =>
      jest.spyOn(File.prototype, 'create').mockImplementationOnce(() => {
        throw new Error('write failed: ENOSPC (No space left on device)');
      }),
    /^The phone is full/,
  ],
])('when %s during a backup it says so, and the reminder stays', async (name, spoil, message) => {
  const steps = await shopWithOldWork();
  await user.tap(REMINDER);
  spoil();
  await user.tap('Back up');
  await user.see(message);
  await user.tap('Close');
  await steps.back();
  await user.seeButton(REMINDER);
});

test('a picked folder gets a backup at once, and a lost one brings the reminder back', async () => {
  const steps = await shopWithOldWork();
  await user.tap(REMINDER);
  await user.tap('Backup folder');
  await user.see(/^card Last backup: /);
  await steps.back();
  await until('the reminder to go', () => reminders().length === 0);

  const card = phoneStorage.path('outside', 'card');
  expect(fs.readdirSync(card)).toHaveLength(1);
  fs.rmSync(card, { recursive: true });
  await steps.addCustomer('Sana');
  await steps.back();
  const { now } = Date;
  const tomorrow = jest.spyOn(Date, 'now').mockImplementation(() => now() + 86_400_000);
  act(() => setAppState('background'));
  await user.tap(REMINDER);
  await user.see(/Put the card back/);
  tomorrow.mockRestore();
});

test("leaving the app makes the day's copy, though Android then fires no timer", async () => {
  await shopWithOldWork();
  await user.seeButton(REMINDER);
  const stoppedTimers = jest.spyOn(globalThis, 'setTimeout').mockImplementation(() => {});
  act(() => setAppState('background'));
  const copies = await inTurn(listEarlierCopies);
  stoppedTimers.mockRestore();
  expect(copies).toMatchObject([{ reason: 'daily', summary: { customers: 2 } }]);
});

test('restoring an Urdu shop restarts once, into right-to-left, with no copy on the UI thread', async () => {
  const urdu = await openShop();
  await urdu.write(saveShop, { ...SHOP_PROFILE, language: 'ur' });
  const file = await urdu.backUp();
  newPhone();
  await user.start();
  await user.pickFile('Restore', file);
  await user.see('Restore this data?');
  await user.tap('Restore');
  await user.seeDirection('rtl');
  await stepsFor(user, 'ur').seeCounts(0, 0, 0);
  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
  expect(getDocumentAsync).toHaveBeenCalledWith(
    expect.objectContaining({ copyToCacheDirectory: false }),
  );
});

test('a register that will not open is named as damaged, and an earlier copy comes back from there', async () => {
  await user.start(async () => {
    const shop = await shopWithWork();
    await keepCopy(shop.register, 'daily');
    await shop.register.close();
    zeroPage(pathOf(['register.db']), 0);
  });
  await user.see(/^The register is damaged/);
  await user.tap('Repair');
  await user.see(/^It could not be repaired/);
  await user.tap('Close');
  await user.tap("A day's work");
  await user.see('Restore this data?');
  await user.tap('Restore');
  await stepsFor(user).seeCounts(1, 1, 0);
});

test('a migration that fails says why, and Retry finishes it', async () => {
  const mend = failStatements((source) => source.includes('oldState'), 'disk I/O error');
  await user.start(() =>
    fs.copyFileSync('test/fixtures/version1-plain/register.db', pathOf(['register.db'])),
  );
  await user.see('The register could not be updated, and is as it was.');
  mend();
  await user.tap(/^Retry/);
  await stepsFor(user).seeCounts(3, 2, 4);
});

test('a change of font size, which rebuilds the screens, goes on with the one connection', async () => {
  const steps = await shopWithOrder(user);
  await steps.seeCounts(1, 1, 0);
  const connections = new Set();
  sqliteProbe.onStatement = (source, values, database) => connections.add(database);
  await user.tap('Mark done: #1 Ali Raza');
  await steps.seeCounts(1, 0, 1);
  user.remount();
  await steps.addCustomer('Sana');
  expect(connections.size).toBe(1);
});
