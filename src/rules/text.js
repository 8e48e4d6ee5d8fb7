import { Problem } from './problems';

const NAME_LIMIT = 60;
const NOTES_LIMIT = 2000;

const DIRECTION_MARKS_AND_CONTROLS =
  /[\0-\x08\x0E-\x1F\x7F\u00AD\u061C\u200B\u200E\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g;
// Joiners shape Urdu letters and emoji, so names and notes keep them.
const JOINERS = /[\u200C\u200D]/g;

const tidy = (typed) => String(typed).replace(DIRECTION_MARKS_AND_CONTROLS, '').trim();

/** What a numeric field or a search box means: Western digits, plain spaces, nothing invisible. */
export const plainText = (typed) =>
  tidy(String(typed).replace(JOINERS, ''))
    .replace(/[٠-٩۰-۹]/g, (digit) => digit.charCodeAt(0) % 16)
    .replace(/\s+/g, ' ');

export const isBlank = (typed) => plainText(typed) === '';

function limited(text, limit) {
  // A character is at most two code units, so the first test refuses a huge paste uncounted.
  if (text.length > limit * 2 || [...text].length > limit) throw new Problem('tooLong', { limit });
  return text;
}

export function parseName(typed) {
  if (isBlank(typed)) throw new Problem('required');
  return limited(tidy(typed).replace(/\s+/g, ' '), NAME_LIMIT);
}

export function parseMessage(typed) {
  if (isBlank(typed)) throw new Problem('required');
  return limited(tidy(typed), NOTES_LIMIT);
}

export const optional = (parse) => (typed) => (isBlank(typed) ? null : parse(typed));

export const parseNotes = optional(parseMessage);

export const oneOf = (choices) => (typed) => {
  if (!choices.includes(typed)) throw new Problem('chooseOne');
  return typed;
};

/** The id of a record that the user picks from a list. */
export function parseChoice(id) {
  if (!id) throw new Problem('chooseOne');
  return id;
}
