import NetInfo from '@react-native-community/netinfo';
import { act, screen, waitFor } from '@testing-library/react-native';
import { reloadAppAsync } from 'expo';
import { impactAsync } from 'expo-haptics';
import * as ImagePicker from 'expo-image-picker';
import { useKeepAwake } from 'expo-keep-awake';
import { getCalendars, getLocales } from 'expo-localization';
import * as MailComposer from 'expo-mail-composer';
import { printToFileAsync } from 'expo-print';
import fs from 'node:fs';
import { BackHandler, I18nManager, Linking } from 'react-native';
import { stepsFor } from '../../scripts/drive/steps';
import { sqliteProbe } from '../../scripts/node/expoSqlite';
import { phoneStorage } from '../../scripts/node/phoneStorage';
import { deleteFile, listFiles } from '../../src/services/device/files';
import { SupportSender } from '../../src/services/support/SupportSender';
import { dayOf } from '../../src/utils/days';
import { showLongDay } from '../../src/utils/show';
import * as show from '../../src/utils/show';
import { shopWithCustomer, shopWithOrder, startShop } from '../journeys/shops';
import { failStatements } from '../support/fullDisk';
import { StandInSender } from '../support/standInSender';
import { pickedPhoto, setAppState } from './device';
import { receivedMessages } from './network';
import { pause, until } from './screen';
import { user } from './user';

const steps = stepsFor(user);
const PHONE_FULL = /^The phone is full\./;

describe('direction', () => {
  test('an Urdu phone starts in Urdu, and restarts once to become English', async () => {
    getLocales.mockReturnValue([{ languageCode: 'ur' }]);
    await user.start();
    await user.type('دکان کا نام', 'Madina Tailors');
    await user.choose('English');
    await steps.save();
    await user.see('Madina Tailors');
    await user.seeDirection('ltr');
    expect(reloadAppAsync).toHaveBeenCalledTimes(1);
  });

  test('Expo Go, which forgets the direction, restarts only once', async () => {
    I18nManager.forceRTL.mockImplementation(() => {});
    await stepsFor(user, 'ur').setUpShop();
    await pause(300);
    expect(reloadAppAsync).toHaveBeenCalledTimes(1);
  });
});

test('a change of time zone restarts the app, since Hermes would not notice it', async () => {
  await steps.setUpShop();
  getCalendars.mockReturnValue([{ timeZone: 'Asia/Dubai' }]);
  act(() => setAppState('active'));
  await until('a restart', () => reloadAppAsync.mock.calls);
  await user.see('Madina Tailors');
  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});

test("waking after midnight makes today's order late at once", async () => {
  await shopWithOrder(user);
  await user.see('0 of 1 done');
  const tomorrow = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 86_400_000);
  act(() => setAppState('active'));
  await user.see(showLongDay(steps.t, dayOf(Date.now())));
  await user.see('1 day late');
  tomorrow.mockRestore();
});

test('the cutting slip keeps the screen awake, and nothing else does', async () => {
  await shopWithOrder(user);
  await user.open('Ali Raza');
  expect(useKeepAwake).not.toHaveBeenCalled();
  await user.tap('Cutting slip');
  await user.see('No measurements');
  expect(useKeepAwake).toHaveBeenCalled();
});

describe('a PDF', () => {
  beforeEach(async () => {
    await shopWithOrder(user);
    await user.open('Ali Raza');
  });

  test('is still made after Android has cleared the cache', async () => {
    await user.printed('Receipt');
    for (const name of fs.readdirSync(phoneStorage.path('cache')))
      fs.rmSync(phoneStorage.path('cache', name));
    expect(await user.printed('Receipt')).toContain('Rs 2,000');
  });

  test('whose print is lost is tried once more, and blocks no later one', async () => {
    const { setTimeout: wait } = global;
    const hurried = jest
      .spyOn(global, 'setTimeout')
      .mockImplementation((task, ms, ...rest) => wait(task, ms === 45_000 ? 50 : ms, ...rest));
    for (let lost = 0; lost < 3; lost += 1)
      printToFileAsync.mockReturnValueOnce(new Promise(() => {}));
    await user.tap('Receipt');
    await user.see('The PDF could not be made.');
    expect(await user.printed('Receipt')).toContain('Rs 2,000');
    expect(printToFileAsync).toHaveBeenCalledTimes(4);
    hurried.mockRestore();
  });
});

describe('hardware Back', () => {
  let listeners;
  beforeEach(() => {
    listeners = [];
    jest.spyOn(BackHandler, 'addEventListener').mockImplementation((event, listener) => {
      listeners.unshift(listener);
      return { remove: () => listeners.splice(listeners.indexOf(listener), 1) };
    });
  });
  afterEach(() => BackHandler.addEventListener.mockRestore());

  /** Resolves to whether the app took the press. The newest listener is asked first. */
  async function pressBack() {
    await pause(50);
    let isTaken;
    act(() => void (isTaken = [...listeners].some((listener) => listener())));
    return isTaken;
  }

  test('closes a dialog, then asks about a form, then goes back, and last leaves the app', async () => {
    await shopWithOrder(user);
    await user.open('Ali Raza');
    await user.tap('Receive payment');
    await user.see('How much did you receive?');
    await pressBack();
    await user.notSee('How much did you receive?');
    await user.tap('Edit');
    await user.type('Total price', '9');
    await pressBack();
    await user.see('Discard changes?');
    await pressBack();
    await user.notSee('Discard changes?');
    await user.seeTyped('Total price', '9');
    await pressBack();
    await user.tap('Discard');
    await user.see('Placed');
    await pressBack();
    await steps.seeCounts(1, 1, 0);
    expect(await pressBack()).toBe(false);
  });
});

describe('photos', () => {
  beforeEach(async () => {
    await steps.setUpShop();
    await user.tap('New customer');
    await steps.fillCustomer();
  });

  test('a refused camera offers the settings, and the customer still saves', async () => {
    ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
    await user.tap('Take photo');
    await user.tap('Open phone settings');
    expect(Linking.openSettings).toHaveBeenCalled();
    await steps.save();
    await user.seeButton('Add measurements');
  });

  test.each([
    ['the app is killed', user.restart, 0],
    ['only its screen is destroyed', user.remount, 1],
  ])('the text and the photo come back when %s behind the camera', async (name, end, reloads) => {
    pickedPhoto({ width: 10, height: 10 });
    ImagePicker.launchCameraAsync.mockImplementation(() => {
      pickedPhoto({ width: 1500, height: 3000 });
      return new Promise(() => {});
    });
    await user.tap('Take photo');
    await until('the camera', () => ImagePicker.launchCameraAsync.mock.calls);
    await end();
    await user.seeTyped('Name', 'Ali Raza');
    await user.seePhoto({ width: 512, height: 1024 });
    expect(reloadAppAsync).toHaveBeenCalledTimes(reloads);
  });

  test('an old picture in the cache is not taken for the photo that was never made', async () => {
    pickedPhoto({ width: 10, height: 10 });
    ImagePicker.launchCameraAsync.mockReturnValue(new Promise(() => {}));
    await user.tap('Take photo');
    await user.restart();
    await steps.save();
    await user.seeButton('Add measurements');
    expect(await listFiles('photos')).toEqual([]);
  });

  test('the gallery asks no permission, a small photo is not enlarged, and an abandoned one is deleted', async () => {
    ImagePicker.launchImageLibraryAsync.mockImplementation(async () =>
      pickedPhoto({ width: 300, height: 200 }),
    );
    await user.tap('Choose photo');
    await user.seePhoto({ width: 300, height: 200 });
    expect(ImagePicker.requestCameraPermissionsAsync).not.toHaveBeenCalled();
    await steps.back();
    await user.tap('Discard');
    await waitFor(async () => expect(await listFiles('photos')).toEqual([]));
  });

  test('a missing file shows the placeholder', async () => {
    await user.takePhoto();
    await steps.save();
    await user.seeButton('Add measurements');
    const [name] = await listFiles('photos');
    for (const folder of ['photos', 'thumbnails']) await deleteFile(folder, name);
    await user.restart();
    await user.tap('Customers');
    await user.see('Ali Raza');
    await pause(100);
    expect(screen.queryByLabelText('Photo')).toBeNull();
  });
});

describe('with a full disk', () => {
  test('a form says so and keeps its text, and saves once there is room', async () => {
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    await shopWithCustomer(user);
    await user.tap('New order');
    await steps.fillOrder();
    const makeRoom = failStatements((source) => source === 'COMMIT');
    await steps.save();
    await user.see(PHONE_FULL);
    await user.seeTyped('Total price', '3000');
    makeRoom();
    await steps.save();
    await user.see('Order #1');
  });

  test('a tapped row stays pending and a message says so', async () => {
    await shopWithOrder(user);
    failStatements((source) => source.startsWith('INSERT INTO orderEvent'));
    await user.tap('Mark done: #1 Ali Raza');
    await user.see(PHONE_FULL);
    await user.seeButton('Mark done: #1 Ali Raza');
    await steps.seeCounts(1, 1, 0);
    expect(impactAsync).not.toHaveBeenCalled();
  });
});

describe('Retry recovers, with nothing deleted, from', () => {
  beforeEach(async () => {
    await shopWithOrder(user);
  });

  test.each([
    ['a database that will not open', /PRAGMA journal_mode/, 'The register could not be opened.'],
    ['a failed read', /FROM tally/, 'Could not read the register.'],
  ])('%s', async (name, statement, message) => {
    const mend = failStatements((source) => statement.test(source), 'disk I/O error');
    await user.restart();
    await user.see(message);
    mend();
    await user.tap(/^Retry/);
    await steps.seeCounts(1, 1, 0);
  });

  test('a render error', async () => {
    console.error.mockImplementation(() => {});
    const broken = jest.spyOn(show, 'showMoment').mockImplementation(() => {
      throw new Error('broken');
    });
    await user.open('Ali Raza');
    await user.see('This screen could not be shown.');
    broken.mockRestore();
    await user.tap(/^Retry/);
    await user.see('Placed');
  });
});

test('the second half of a double tap does not reach the dialog that the first opened', async () => {
  await shopWithOrder(user);
  await user.open('Ali Raza');
  await user.doubleTap('Delete', 'Cancel');
  await user.see('Delete #1 Ali Raza?');
});

test('a box marks the numbers in Urdu text, and the form takes no mark for a change', async () => {
  await startShop(user, (shop) => shop.customer({ name: 'Sana', notes: 'کف 9 1/4' }));
  await steps.openCustomer('Sana');
  await user.tap('Edit');
  await user.seeTyped('Notes', 'کف \u200E9 1/4');
  await user.type('Notes', 'کف \u200E9');
  await user.seeTyped('Notes', 'کف 9');
  await user.type('Notes', 'کف \u200E9 1/4');
  await steps.back();
  await user.seeButton('Add measurements');
});

test('a bug in a save is not called a full phone, and its details go only if the tailor asks', async () => {
  await shopWithOrder(user);
  sqliteProbe.onStatement = (source) => {
    if (source.startsWith('UPDATE orders')) throw new TypeError('Cannot read Ali Raza');
  };
  await user.tap('Mark done: #1 Ali Raza');
  await user.see(/^Could not save\. Try again/);
  await user.restart();
  await user.tap('Settings');
  await user.tap('Contact us');
  await user.type('Message', 'Plain');
  await user.tap('Send');
  await user.see('Sent');
  await user.tick('Attach problem details');
  await user.see(/saveFailed TypeError .*expoSqlite\.js/);
  await user.type('Message', 'With details');
  await user.tap('Send');
  await until('two messages', () => receivedMessages().length === 2);
  const [plain, detailed] = receivedMessages()
    .map(({ body }) => body)
    .sort();
  expect([plain, detailed]).toEqual([
    'Plain',
    expect.stringMatching(/^With details\n.*TypeError/s),
  ]);
  expect(detailed).not.toContain('Ali Raza');
});

describe('Contact us', () => {
  let sender;
  beforeEach(async () => {
    sender = new StandInSender('unreachable');
    jest
      .spyOn(SupportSender.prototype, 'send')
      .mockImplementation((message) => sender.send(message));
    await steps.setUpShop();
    await user.tap('Settings');
    await user.tap('Contact us');
    await user.type('Message', 'Salaam');
    await user.tap('Send');
    await user.see('Queued');
  });
  afterEach(() => {
    delete process.env.EXPO_PUBLIC_SUPPORT_EMAIL;
    SupportSender.prototype.send.mockRestore();
  });

  test('says so when the app was built with no address', async () => {
    delete process.env.EXPO_PUBLIC_SUPPORT_URL;
    await user.type('Message', 'Again');
    await user.see(/no support address/);
  });

  const reconnect = () =>
    act(() => NetInfo.addEventListener.mock.lastCall[0]({ isConnected: true }));

  test('sends the queue when a connection comes', async () => {
    sender.mode = 'succeed';
    await reconnect();
    await user.see('Sent');
  });

  test('sends the queue at start-up', async () => {
    sender.mode = 'succeed';
    await user.restart();
    await waitFor(() => expect(sender.received).toMatchObject([{ body: 'Salaam' }]));
  });

  test('offers the mail app for a refused message, and never calls that sent', async () => {
    sender.mode = 'refuse';
    await reconnect();

    await user.see('Failed');
    await user.notSee('Open mail app');
    process.env.EXPO_PUBLIC_SUPPORT_EMAIL = 'help@example.test';
    await user.type('Message', 'Again');
    await user.tap('Open mail app');
    await user.see(/no mail app/);
    MailComposer.isAvailableAsync.mockResolvedValueOnce(true);
    await user.tap('Open mail app');
    expect(MailComposer.composeAsync).toHaveBeenCalledWith(
      expect.objectContaining({ recipients: ['help@example.test'], body: 'Salaam' }),
    );
    await user.see('Failed');
    sender.mode = 'succeed';
    await user.tap('Send again');
    await user.see('Sent');
  });
});
