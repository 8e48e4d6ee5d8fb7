import { during } from '../utils/pacing';
import { keepCopy } from './backup/earlierCopies';
import { bringUpToDate } from './database/bringUpToDate';
import { connectRegister } from './database/registerConnection';
import { getShop } from './register/shop';

/** Makes a register ready for use. One of an older format is first copied as it is. */
export const upgradeRegister = (register, { onProgress = () => {}, ...options } = {}) =>
  bringUpToDate(register, {
    ...options,
    onProgress: during(onProgress, 0.5, 1),
    async beforeChange() {
      onProgress(0);
      // A shop that was never set up has nothing to keep.
      if (await register.query(getShop))
        await keepCopy(register, 'upgrade', during(onProgress, 0, 0.5));
    },
  });

export async function openRegister(options) {
  const register = connectRegister(options);
  try {
    await upgradeRegister(register, options);
    return register;
  } catch (error) {
    await register.close();
    throw error;
  }
}
