import { loadAsync } from 'expo-font';
import { fontFiles } from '../constants/fontFiles';
import { openRegister } from './database/openRegister';
import { claimStorage, watchCrashes } from './device/system';
import { loadErrorLog, noteFailure } from './errorLog';
import { deviceLanguage, switchLanguage } from './language';
import { createDraftKeeper } from './register/draftKeeper';
import { listDrafts } from './register/drafts';
import { getShop } from './register/shop';

async function loadRegister() {
  await claimStorage();
  const register = await openRegister();
  try {
    const shop = await register.query(getShop);
    return {
      register,
      shop,
      drafts: createDraftKeeper(register, await register.query(listDrafts)),
    };
  } catch (error) {
    await register.close();
    throw error;
  }
}

/** Everything that the first screen needs. */
export async function startUp(iconFont) {
  watchCrashes((error) => noteFailure(error, 'crashed'));
  const extras = Promise.allSettled([loadAsync({ ...fontFiles, ...iconFont }), loadErrorLog()]);
  const loaded = await loadRegister().finally(() => extras);
  // Never a restart here: Expo Go resets the direction, and would restart for ever.
  switchLanguage(loaded.shop?.language ?? deviceLanguage());
  return loaded;
}
