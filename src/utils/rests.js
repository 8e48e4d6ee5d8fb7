import { unstable_LowPriority as LOW, unstable_scheduleCallback as schedule } from 'scheduler';

const resting = new Set();

let isInFront = true;

export const isAppInFront = () => isInFront;

export function noteAppState(state) {
  isInFront = state !== 'background';
  if (!isInFront) resting.forEach((wake) => wake());
}

/**
 * Resolves after `ms`. Android fires no timer behind another app, so there a rest only lets
 * waiting events through, such as the app's return.
 */
export const rest = (ms) =>
  new Promise((resolve) => {
    function wake() {
      resting.delete(wake);
      resolve();
    }
    resting.add(wake);
    if (isInFront) setTimeout(wake, ms);
    else schedule(LOW, wake);
  });
