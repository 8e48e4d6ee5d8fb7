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

/**
 * Reads every field of a form, so that all its problems are reported together.
 * A reader also gets the fields read before it, for rules that span two fields.
 */
export function readFields(readers, typed) {
  const values = {};
  const problems = {};
  for (const [field, read] of Object.entries(readers)) {
    try {
      values[field] = read(typed[field] ?? '', values);
    } catch (error) {
      if (!(error instanceof Problem)) throw error;
      problems[field] = error;
    }
  }
  if (Object.keys(problems).length > 0) throw new FieldProblems(problems);
  return values;
}

export const asProblem = (error, fallbackCode) =>
  error instanceof Problem ? error : new Problem(fallbackCode);
