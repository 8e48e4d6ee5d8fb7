let restart = () => {};

/** Call on each touch and key. */
export const noteActivity = () => restart();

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
