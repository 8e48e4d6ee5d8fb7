import { loadAsync } from 'expo-font';
import { fontFiles } from '../constants/fontFiles';
import { openRegister } from './database/openRegister';
import { claimStorage } from './device/system';
import { deviceLanguage, switchLanguage } from './language';
import { createDraftKeeper } from './register/draftKeeper';
import { listDrafts } from './register/drafts';
import { getShop } from './register/shop';

async function loadRegister() {
  await claimStorage();
  const register = await openRegister();
  try {
    const shop = await register.read(getShop);
    return { register, shop, drafts: createDraftKeeper(register, await register.read(listDrafts)) };
  } catch (error) {
    await register.close();
    throw error;
  }
}

/** Everything that the first screen needs. */
export async function startUp(iconFont) {
  const fonts = loadAsync({ ...fontFiles, ...iconFont }).catch(console.warn);
  const loaded = await loadRegister().finally(() => fonts);
  // Never a restart here: Expo Go resets the direction, and would restart for ever.
  switchLanguage(loaded.shop?.language ?? deviceLanguage());
  return loaded;
}
