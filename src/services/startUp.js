import { loadAsync } from 'expo-font';
import { fontFiles } from '../constants/fontFiles';
import { connectRegister } from './database/registerConnection';
import { abandonPicks } from './device/camera';
import { keepCodeOffline } from './device/offline';
import { claimStorage, reloadApp, watchCrashes } from './device/system';
import { loadErrorLog, noteFailure } from './errorLog';
import { deviceLanguage, switchLanguage, switchWords } from './language';
import { createDraftKeeper } from './register/draftKeeper';
import { listDrafts } from './register/drafts';
import { getShop } from './register/shop';
import { upgradeRegister } from './upgrade';

// One for each JavaScript runtime: Android rebuilds the screens when the font size changes, and a
// second connection could meet the first one closing.
let connection = null;

export const sharedRegister = () => (connection ??= connectRegister());

/** Reloading with the database open can break it on Android. */
export async function closeRegister() {
  const closing = connection;
  connection = null;
  abandonPicks();
  await closing?.close();
}

export const restartApp = () => closeRegister().catch(console.warn).then(reloadApp);

async function loadRegister(register, onProgress) {
  await claimStorage();
  await keepCodeOffline().catch(console.warn);
  let isUpgrading = false;
  try {
    await upgradeRegister(register, {
      onProgress(done) {
        isUpgrading = true;
        onProgress(done);
      },
    });
  } catch (error) {
    throw noteFailure(error, isUpgrading ? 'upgradeFailed' : 'cannotOpen');
  }
  const shop = await register.query(getShop);
  return { shop, drafts: createDraftKeeper(register, await register.query(listDrafts)) };
}

/** Everything that the first screen needs. `onProgress` hears of an upgrade, if there is one. */
export async function startUp(register, { iconFont, onProgress }) {
  watchCrashes((error) => noteFailure(error, 'crashed'));
  // Until the shop's own choice is known, as on the screen that says why it is not.
  switchWords(deviceLanguage());
  const extras = Promise.allSettled([loadAsync({ ...fontFiles, ...iconFont }), loadErrorLog()]);
  const loaded = await loadRegister(register, onProgress).finally(() => extras);
  // Never a restart here: Expo Go resets the direction, and would restart for ever.
  switchLanguage(loaded.shop?.language ?? deviceLanguage());
  return loaded;
}
