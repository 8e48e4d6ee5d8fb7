// A path names a value inside a form, such as lines.0.quantity.

export const valueAt = (whole, path) => path.split('.').reduce((part, key) => part?.[key], whole);

function withKeys(whole, [key, ...deeper], value) {
  const copy = Array.isArray(whole) ? [...whole] : { ...whole };
  copy[key] = deeper.length > 0 ? withKeys(copy[key], deeper, value) : value;
  return copy;
}

/** A copy with `changes`, each a value under its path. Untouched parts keep their identity. */
export const withChanges = (whole, changes) =>
  Object.entries(changes).reduce(
    (changed, [path, value]) => withKeys(changed, path.split('.'), value),
    whole,
  );

export const isWithin = (path, outer) => path === outer || path.startsWith(`${outer}.`);

/** For plain data whose keys stand in the same order. */
export const isSame = (first, second) => JSON.stringify(first) === JSON.stringify(second);
