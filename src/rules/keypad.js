export const FRACTION_KEYS = ['¼', '½', '¾'];

const LONGEST = 6;

/** A box's text after a key. `isFresh` is true until the first key since the box was entered. */
export function textAfterKey(text, key, { isFresh, unit }) {
  if (key === 'erase') return text.slice(0, -1);
  if (FRACTION_KEYS.includes(key)) return text.match(/^\d*/)[0] + (unit === 'cm' ? '.5' : key);
  if (isFresh) return key;
  return text.length < LONGEST ? text + key : text;
}
