import { Problem } from './problems';
import { plainText } from './text';

const SEPARATORS = /[ ()./\u2010-\u2015\u2212-]/g;

// No country code begins another, so the first digits say how long one is. Italy's numbers keep
// their 0 from abroad.
const TRUNK_ZERO =
  /^\+(?!39)([17]|2[07]|3[0-46]|4[013-9]|5[1-8]|6[0-6]|8[1246]|9[0-58]|(?:2[1-69]|3[578]|42|5[09]|6[7-9]|8[0578]|9[679])\d)0/;

/** Digits only, after a + if the number was written with + or 00. */
export const compactPhone = (typed) => plainText(typed).replace(SEPARATORS, '').replace(/^00/, '+');

/** +92 300… and 92 0300… both become 0300…, and +971 050… becomes +97150…. */
export const dialled = (compact) => compact.replace(/^\+?920?/, '0').replace(TRUNK_ZERO, '+$1');

export function parsePhone(typed) {
  const compact = compactPhone(typed);
  if (compact === '') throw new Problem('required');
  if (!/^\+?\d+$/.test(compact)) throw new Problem('phoneCharacters');
  if (!/^\+?\d{10,13}$/.test(compact)) throw new Problem('phoneLength');
  return plainText(typed);
}

/** The one spelling of a number that is compared, searched and dialled. */
export function normalizePhone(phone) {
  const compact = compactPhone(phone);
  // Without its 0: any number of ten digits, or a mobile's with one too many.
  if (/^(?:[1-9]\d{9}|3\d{10})$/.test(compact)) return `0${compact}`;
  return dialled(/^[1-9]\d{10}/.test(compact) ? `+${compact}` : compact);
}

/** A Pakistani mobile number with a digit too few or too many, which can still be saved. */
export const isOddMobile = (phone) => /^03(?:\d{8}|\d{10,11})$/.test(normalizePhone(phone));

export const internationalDigits = (phone) =>
  normalizePhone(phone).replace(/^0/, '92').replace('+', '');
