import { Problem } from './problems';
import { plainText } from './text';

const SEPARATORS = /[ ().\u2010-\u2015\u2212-]/g;

/** Digits only, after a + if the number was written with + or 00. */
export const compactPhone = (typed) => plainText(typed).replace(SEPARATORS, '').replace(/^00/, '+');

/** +92 300… and 92 0300… both become 0300… */
export const withoutCountryCode = (compact) => compact.replace(/^\+?920?/, '0');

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
  return /^[1-9]\d{9}$/.test(compact) ? `0${compact}` : withoutCountryCode(compact);
}

export const internationalDigits = (phone) =>
  normalizePhone(phone).replace(/^0/, '92').replace('+', '');
