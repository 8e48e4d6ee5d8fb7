/** Returns a function that runs a task, unless one with the same key is still running. */
export function skipRepeats() {
  const running = new Set();
  async function run(task, key) {
    if (running.has(key)) return undefined;
    running.add(key);
    try {
      return await task();
    } finally {
      running.delete(key);
    }
  }
  return Object.assign(run, { isRunning: () => running.size > 0 });
}
