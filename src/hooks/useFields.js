import { useCallback, useRef, useState } from 'react';
import { asProblem, FieldProblems } from '../rules/problems';

/** Typed values with their problems, for a form or a dialog. Services do the validating. */
export function useFields(initial) {
  const [values, setValues] = useState(initial);
  const [problems, setProblems] = useState({});
  const [failure, setFailure] = useState(null);
  const [refusal, setRefusal] = useState(null);
  const saving = useRef(false);

  const change = useCallback((changes) => {
    setValues((current) => ({ ...current, ...changes }));
    setProblems((current) =>
      Object.fromEntries(Object.entries(current).filter(([field]) => !(field in changes))),
    );
  }, []);

  /** Runs `save` unless a save is running, and resolves to whether it ran without error. */
  async function trySave(save) {
    if (saving.current) return false;
    saving.current = true;
    try {
      await save(values);
      setProblems({});
      setFailure(null);
      return true;
    } catch (error) {
      const isInvalid = error instanceof FieldProblems;
      setProblems(isInvalid ? error.fields : {});
      setRefusal(isInvalid ? { field: Object.keys(error.fields)[0] } : null);
      setFailure(isInvalid ? null : asProblem(error, 'saveFailed'));
      return false;
    } finally {
      saving.current = false;
    }
  }

  /** The props of a field. `refusal` is a new object each time Save stops at this field. */
  const field = (name) => ({
    value: values[name],
    problem: problems[name],
    refusal: refusal?.field === name ? refusal : null,
    onChange: (value) => change({ [name]: value }),
  });

  return { values, failure, change, field, trySave };
}
