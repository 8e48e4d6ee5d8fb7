const URDU = '\\u0600-\\u06FF\\u0750-\\u077F\\uFB50-\\uFDFF\\uFE70-\\uFEFC';
const URDU_LETTER = new RegExp(`[${URDU}]`);
const LATIN_RUN =
  /([ \u2066]*[!-~\u00A1-\u024F\u2150-\u215F][ -~\u00A1-\u024F\u2150-\u215F\u2066-\u2069]*)/;

export const hasUrdu = (text) => URDU_LETTER.test(text);

const hasLatin = (text) => /[a-z]/i.test(text);

export const isRightToLeft = (language) => language === 'ur';

/** Splits text so that the odd pieces are Latin letters, digits and signs. */
export const splitLatinRuns = (text) => text.split(LATIN_RUN);

const WORD =
  '(?:\\(\\d+\\)|[\\dA-Za-z\\u00BC-\\u00BE\\u2150-\\u215F\\u0660-\\u0669\\u06F0-\\u06F9]+)';
const LEFT_TO_RIGHT_RUN = new RegExp(
  `[#+]?${WORD}(?:(?: ?[/\\u2010-\\u2013-] ?|[.:,]| +)${WORD})*`,
  'g',
);
const READS_THE_SAME = /^(?:[\d.,:]+|[a-z]+)$/i;

const markRuns = (text, mark) =>
  text.replace(LEFT_TO_RIGHT_RUN, (run) => (READS_THE_SAME.test(run) ? run : mark(run)));

/**
 * Right-to-left text would show 0321 7654321 as 7654321 0321, 12-B as B-12 and 9 1/4 as 1/4 9.
 * Everything that is shown, printed or sent passes through here, which isolates each such run.
 */
export function inReadingOrder(text) {
  if (hasLatin(text) && !hasUrdu(text)) return text;
  return markRuns(text, (run) => `\u2066${run}\u2069`);
}

export const withoutTypingMarks = (text) => text.replace(/\u200E/g, '');

/** `inReadingOrder` for a text box. One mark stands before each run, since erasing could split a pair. */
export const inTypingOrder = (text) =>
  hasUrdu(text) ? markRuns(withoutTypingMarks(text), (run) => `\u200E${run}`) : text;

const isForeignTo = (language, text) => (isRightToLeft(language) ? hasLatin(text) : hasUrdu(text));

/** Stops a value in the other script from reordering the sentence around it. */
export const isolateIn = (language, text) =>
  isForeignTo(language, text) ? `\u2068${text}\u2069` : text;

/** A sentence takes the app's direction, and not that of a name that happens to come first. */
export const sentenceIn = (language, text) =>
  isForeignTo(language, text) ? (isRightToLeft(language) ? '\u200F' : '\u200E') + text : text;
