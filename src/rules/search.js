import { compactPhone, withoutCountryCode } from './phones';
import { plainText } from './text';

const ACCENTS_AND_VOWEL_MARKS = /[\u0300-\u036F\u0610-\u061A\u064B-\u065F\u0670\u06D6-\u06ED]/g;
const SPACES_AND_TATWEEL = /[ \u0640]/g;

/** Folds the spellings of a name that Urdu, Arabic and Persian keyboards give into one. */
export const searchKey = (text) =>
  plainText(text)
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTS_AND_VOWEL_MARKS, '')
    .replace(SPACES_AND_TATWEEL, '')
    .replace(/[يىے]/g, 'ی')
    .replace(/ك/g, 'ک')
    .replace(/[هھةۃە]/g, 'ہ')
    .replace(/[‘’]/g, "'");

/**
 * What a search box's text could mean, or null if it is empty. `phonePart` may stand anywhere in
 * a number, while `phoneStart`, read from a country code, must begin it.
 */
export function parseSearch(typed) {
  const name = searchKey(typed);
  if (name === '') return null;
  const compact = compactPhone(typed);
  const isPhone = /^\+?\d+$/.test(compact) || name === '00';
  return {
    name,
    phonePart: isPhone ? name.replace(/[^\d+]/g, '') : null,
    phoneStart: isPhone ? withoutCountryCode(compact) : null,
    orderNo: /^#?[1-9]\d{0,8}$/.test(name) ? Number(name.replace('#', '')) : null,
  };
}
