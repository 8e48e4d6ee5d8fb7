/** Returns a function that holds each task back until none has come for `quietMs`. */
export function afterBurst(quietMs) {
  const held = [];
  let timer;
  return (task) => {
    held.push(task);
    clearTimeout(timer);
    timer = setTimeout(() => held.splice(0).forEach((run) => run()), quietMs);
  };
}
