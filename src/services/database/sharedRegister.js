import { keepCodeOffline } from '../device/offline';
import { claimStorage } from '../device/system';
import { connectRegister } from './registerConnection';

// One for each JavaScript runtime: Android rebuilds the screens when the font size changes, and a
// second connection could meet the first one closing.
let connection = null;
let claim = null;

export const sharedRegister = () => (connection ??= connectRegister());

/** Comes before any use of the register. */
export const claimRegister = () =>
  (claim ??= claimStorage().then(() => keepCodeOffline().catch(console.warn)));

/** Sets the file opening, without waiting for it. Start-up meets any failure again, and shows it. */
export const openEarly = () =>
  claimRegister().then(
    () =>
      void sharedRegister()
        .query(() => {})
        .catch(() => {}),
    () => {},
  );

export async function closeSharedRegister() {
  const closing = connection;
  connection = null;
  await closing?.close();
}
