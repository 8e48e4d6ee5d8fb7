import { useRoute } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useRegister } from '../context/RegisterContext';
import { deleteDraft } from '../services/register/drafts';
import { isSame } from '../utils/paths';
import { useDraft } from './useDraft';
import { useFields } from './useFields';
import { useFormPhotos } from './useFormPhotos';
import { useLeaveGuard } from './useLeaveGuard';
import { useWrite } from './useWrite';

/** A screen's form. `save(tx, values, answers)` is one transaction, and `onSaved` gets its result. */
export function useForm({ initial, save, onSaved, staysOpen = false }) {
  const { key } = useRoute();
  const { drafts } = useRegister();
  const write = useWrite();
  const [pristine, setPristine] = useState(initial);
  const { trySave, ...fields } = useFields(() => ({ ...initial, ...drafts.typedFor(key) }));
  const isDirty = !isSame(fields.values, pristine);

  const ended = useRef(false);
  const hasEnded = () => ended.current;
  const keepDraft = useDraft(fields.values, isDirty, hasEnded);
  const exit = useLeaveGuard(isDirty, { hasEnded, onDiscard: () => (ended.current = true) });
  const photos = useFormPhotos(fields, keepDraft);

  /** Ends the form with a write: its save, or the deletion of its record. */
  const finish = (task, onFinished) =>
    trySave(async (values, answers) => {
      if (ended.current) return;
      ended.current = true;
      try {
        const typed = await photos.settle(values);
        // The draft goes in the same commit, or a kill in between would bring back a saved order.
        const result = await write(async (tx) => {
          const saved = await task(tx, typed, answers);
          await deleteDraft(tx, key);
          return saved;
        });
        drafts.forget(key);
        ended.current = !staysOpen;
        onFinished(result);
      } catch (error) {
        ended.current = false;
        if (isDirty) keepDraft();
        throw error;
      }
    });

  return {
    ...fields,
    pristine,
    isDirty,
    exit,
    photoField: photos.field,
    keepDraft,
    finish,
    submit: () => finish(save, onSaved),
    /** Shows other stored values, which count as unchanged. */
    load(stored) {
      setPristine(stored);
      fields.change(stored);
    },
  };
}
