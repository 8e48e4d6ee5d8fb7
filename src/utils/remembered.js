/** Runs `make` once for each set of arguments, which are texts or numbers from a small stock. */
export function remembered(make) {
  const made = new Map();
  return (...inputs) => {
    const key = inputs.join('\n');
    if (!made.has(key)) made.set(key, make(...inputs));
    return made.get(key);
  };
}
