import { loadAsync } from 'expo-font';
import { fontFiles } from '../constants/fontFiles';
import { claimRegister, closeSharedRegister } from './database/sharedRegister';
import { abandonPicks } from './device/camera';
import { reloadApp, watchCrashes } from './device/system';
import { loadErrorLog, noteFailure } from './errorLog';
import { deviceLanguage, switchLanguage, switchWords } from './language';
import { createDraftKeeper } from './register/draftKeeper';
import { listDrafts } from './register/drafts';
import { getShop } from './register/shop';
import { upgradeRegister } from './upgrade';

/** Reloading with the database open can break it on Android. */
export async function closeRegister() {
  abandonPicks();
  await closeSharedRegister();
}

export const restartApp = () => closeRegister().catch(console.warn).then(reloadApp);

async function loadRegister(register, onProgress) {
  await claimRegister();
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
