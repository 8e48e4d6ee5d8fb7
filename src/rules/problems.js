/** Something the user can act on. `code` names its sentence under `problems` in the translations. */
export class Problem extends Error {
  constructor(code, details = {}) {
    super(code);
    this.code = code;
    this.details = details;
  }
}

export class FieldProblems extends Error {
  constructor(fields) {
    super(`Invalid ${Object.keys(fields).join(', ')}`);
    this.fields = fields;
  }
}

/** A write that cannot go on until the user has answered. `code` names the dialog that asks. */
export class Question extends Error {
  constructor(code, details) {
    super(code);
    this.code = code;
    this.details = details;
  }
}

/** The answer to a question, which is thrown if it has not been asked yet. */
export function answerTo(answers, code, details = {}) {
  if (!(code in answers)) throw new Question(code, details);
  return answers[code];
}

/** Problems that a change to another field can put right. */
export const SPANNING_PROBLEMS = [
  'advanceOverTotal',
  'deliveryBeforeOrder',
  'fillOne',
  'paymentOverBalance',
  'rangeBackwards',
];

/**
 * Parses every field of a form, so that all its problems are reported together, each under its
 * path. A parser also gets the fields parsed before it, for rules that span two fields.
 */
export function parseFields(parsers, typed) {
  const values = {};
  const problems = {};
  for (const [field, parse] of Object.entries(parsers)) {
    try {
      values[field] = parse(typed[field] ?? '', values);
    } catch (error) {
      if (error instanceof Problem) problems[field] = error;
      else if (!(error instanceof FieldProblems)) throw error;
      for (const [path, problem] of Object.entries(error.fields ?? {}))
        problems[`${field}.${path}`] = problem;
    }
  }
  if (Object.keys(problems).length > 0) throw new FieldProblems(problems);
  return values;
}

// SQLite's words are the same on every platform. Its codes reach JavaScript on none of them.
const CAUSES = {
  storageFull: /database or disk is full|QuotaExceededError|ENOSPC|No space left|enough space/i,
  registerDamaged: /image is malformed|not a database|malformed database schema/,
};

/** An error as the user is told of it: full or damaged where it says so, and otherwise `code`. */
export function asProblem(error, code) {
  if (error instanceof Problem) return error;
  return new Problem(Object.keys(CAUSES).find((cause) => CAUSES[cause].test(error)) ?? code);
}

/** What `parse` gives, or null for text that it refuses. */
export function orNull(parse) {
  try {
    return parse();
  } catch (error) {
    if (error instanceof Problem || error instanceof FieldProblems) return null;
    throw error;
  }
}

/** Parses each item of a list, with its problems under its place in the list. */
export const parseEach = (parse) => (items) =>
  Object.values(parseFields({ ...items.map((_, index) => (item) => parse(item, index)) }, items));
