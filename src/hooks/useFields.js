import { useCallback, useState } from 'react';
import { FieldProblems, Question, SPANNING_PROBLEMS } from '../rules/problems';
import { noteFailure } from '../services/errorLog';
import { isWithin, valueAt, withChanges } from '../utils/paths';
import { skipRepeats } from '../utils/skipRepeats';

const ACCEPTED = { problems: {}, refusal: null, failure: null, question: null };

function withoutMended(outcome, paths) {
  const entries = Object.entries(outcome.problems);
  const left = entries.filter(
    ([path, { code }]) =>
      !SPANNING_PROBLEMS.includes(code) && !paths.some((changed) => isWithin(path, changed)),
  );
  return left.length < entries.length
    ? { ...outcome, problems: Object.fromEntries(left) }
    : outcome;
}

/** One `onChange` for each path, so that a key renders only the field that it was typed in. */
function changeHandlers(change) {
  const handlers = {};
  return (path) => (handlers[path] ??= (value) => change({ [path]: value }));
}

/** Typed values and what a save had to say about them, for a form or a dialog. */
export function useFields(initial) {
  const [values, setValues] = useState(initial);
  const [outcome, setOutcome] = useState(ACCEPTED);
  const [once] = useState(skipRepeats);

  /** Takes each new value under its path. */
  const change = useCallback((changes) => {
    setValues((current) => withChanges(current, changes));
    setOutcome((current) => withoutMended(current, Object.keys(changes)));
  }, []);
  const [handlerFor] = useState(() => changeHandlers(change));

  function outcomeOf(error, retry) {
    if (error instanceof FieldProblems)
      return { problems: error.fields, refusal: { path: Object.keys(error.fields)[0] } };
    if (!(error instanceof Question)) return { failure: noteFailure(error, 'saveFailed') };
    const { code, details } = error;
    const answer = (value) => retry({ [code]: value });
    return { question: { code, details, answer, dismiss: () => setOutcome(ACCEPTED) } };
  }

  /** Runs `save(values, answers)` unless a save is running, and again as its questions are answered. */
  const trySave = (save, answers = {}) =>
    once(async () => {
      try {
        await save(values, answers);
        setOutcome(ACCEPTED);
      } catch (error) {
        const retry = (answer) => trySave(save, { ...answers, ...answer });
        setOutcome({ ...ACCEPTED, ...outcomeOf(error, retry) });
      }
    });

  /** The props of a field. `refusal` is a new object each time Save stops at this field. */
  const field = (path) => ({
    value: valueAt(values, path),
    problem: outcome.problems[path],
    refusal: outcome.refusal?.path === path ? outcome.refusal : null,
    onChange: handlerFor(path),
  });

  return { ...outcome, values, change, field, trySave };
}
