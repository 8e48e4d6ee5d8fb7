const URDU = '\\u0600-\\u06FF\\u0750-\\u077F\\uFB50-\\uFDFF\\uFE70-\\uFEFC';
const URDU_LETTER = new RegExp(`[${URDU}]`);
const LATIN_RUN = /( ?[!-~\u00A1-\u024F][ -~\u00A1-\u024F\u2066-\u2069]*)/;

export const hasUrdu = (text) => URDU_LETTER.test(text);

export const isRightToLeft = (language) => language === 'ur';

/** Splits text so that the odd pieces are Latin letters, digits and signs. */
export const splitLatinRuns = (text) => text.split(LATIN_RUN);

/** Keeps a phone number's groups in order inside right-to-left text. */
export const leftToRight = (text) => `\u2066${text}\u2069`;

/** Stops a value in the other script from reordering the sentence around it. */
export function isolateIn(language, text) {
  const isForeign = isRightToLeft(language) ? /[a-z#]/i.test(text) : hasUrdu(text);
  return isForeign ? `\u2068${text}\u2069` : text;
}
