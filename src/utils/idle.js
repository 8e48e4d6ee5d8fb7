import { isAppInFront, rest } from './rests';

export const PAUSE_MS = 3000;

let restart = () => {};
let activeAt = -Infinity;

/** Call on each touch and key. */
export function noteActivity() {
  activeAt = performance.now();
  restart();
}

const isTailorWorking = () => isAppInFront() && performance.now() - activeAt < PAUSE_MS;

/** An idle-time job awaits this between its steps, and so stands aside unless it `isUrgent()`. */
export async function untilPause(isUrgent) {
  while (isTailorWorking() && !isUrgent()) await rest(PAUSE_MS / 10);
}

/** Runs `task` once nothing has happened for `afterMs`, and again every `againMs` while that lasts. */
export function whenIdle(task, { afterMs, againMs }) {
  let timer;
  function wait(ms) {
    clearTimeout(timer);
    timer = setTimeout(() => {
      wait(againMs);
      task();
    }, ms);
  }
  restart = () => wait(afterMs);
  restart();
  return () => {
    restart = () => {};
    clearTimeout(timer);
  };
}
