import { storedSounds, typedReadings } from './nameSounds';
import { compactPhone, dialled, normalizePhone } from './phones';
import { isBlank, plainText } from './text';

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

const APOSTROPHES = /['‘’`]/g;
const WORD_BREAKS = /[ -/:-@[-_{-~\u060C\u061B\u061F\u06D4\u2010-\u2027]+/;

// Unicode keeps Urdu's own letters apart from Arabic's, so each is swapped for one that sorts right.
const ALPHABET = 'ابپتٹثجچحخدڈذرڑزژسشصضطظعغفقکگلمنںوہءی';
const URDU_LETTER = new RegExp(`[${ALPHABET}]`, 'g');
const inAlphabetOrder = (key) =>
  key.replace(URDU_LETTER, (letter) => String.fromCharCode(0x621 + ALPHABET.indexOf(letter)));

const wordsOf = (text) =>
  plainText(text).replace(APOSTROPHES, '').split(WORD_BREAKS).filter(Boolean);

const keysOf = (text) =>
  wordsOf(text)
    .map((word) => inAlphabetOrder(searchKey(word)))
    .filter(Boolean);

/** A text without its spaces and punctuation, as it is compared and sorted. */
export const nameKey = (text) => keysOf(text).join('');

/** Each word after a space, so that the start of one can be looked for. */
const wordKeys = (text) =>
  keysOf(text)
    .map((key) => ` ${key}`)
    .join('');

/** Raise this with any change to the keys below. Every register then makes its keys anew. */
export const SEARCH_KEYS_VERSION = 1;

export const searchColumns = ({ name, phone, bookNo, notes }) => ({
  searchName: nameKey(name),
  searchWords: wordKeys(name),
  phoneNormalized: normalizePhone(phone),
  bookKey: bookNo && nameKey(bookNo),
  searchNotes: notes && wordKeys(notes),
});

export const soundsOfName = (name) => storedSounds(wordsOf(name));

const isDigits = (text) => /^\d+$/.test(text);

/** The groups of a phone number are one term, however it was typed. */
const joinDigits = (keys) =>
  keys.reduce(
    (terms, key) =>
      isDigits(key) && isDigits(terms.at(-1))
        ? [...terms.slice(0, -1), terms.at(-1) + key]
        : [...terms, key],
    [],
  );

// Far more than any name has, and few enough that a long paste costs nothing.
const MOST_TERMS = 8;
const LONGEST_SEARCH = 200;

/**
 * What a search box's text could mean, or null if it is empty. `phonePart` may stand anywhere in
 * a number, while `phoneStart`, read from a country code, must begin it.
 */
export function parseSearch(whole) {
  const typed = whole.slice(0, LONGEST_SEARCH);
  if (isBlank(typed)) return null;
  const name = nameKey(typed);
  const compact = compactPhone(typed);
  const isPhone = /^\+?\d+$/.test(compact) || name === '00';
  const terms = joinDigits(keysOf(typed)).slice(0, MOST_TERMS);
  const number = searchKey(typed).match(/^(#?)([1-9]\d{0,8})$/);
  return {
    name,
    letters: terms.filter((term) => !isDigits(term)),
    digits: terms.filter(isDigits),
    readings: typedReadings(
      wordsOf(typed)
        .filter((word) => !isDigits(word))
        .slice(0, MOST_TERMS),
    ),
    phonePart: isPhone ? searchKey(typed).replace(/[^\d+]/g, '') : null,
    phoneStart: isPhone ? dialled(compact) : null,
    orderNo: number && Number(number[2]),
    isOrderNoOnly: Boolean(number?.[1]),
  };
}
