import { useNavigation, usePreventRemove, useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { useRegister } from '../context/RegisterContext';
import { deleteDraft } from '../services/register/drafts';
import { useFields } from './useFields';
import { useWrite } from './useWrite';

const DRAFT_DELAY_MS = 250;

/**
 * A screen's form. `save(sql, values)` runs in one transaction, and `onSaved` gets its result.
 * Until then the text is kept as a draft, and Back asks before it is thrown away.
 */
export function useForm({ initial, save, onSaved, staysOpen = false }) {
  const route = useRoute();
  const navigation = useNavigation();
  const { drafts } = useRegister();
  const write = useWrite();
  const [restored] = useState(() => drafts.typedFor(route.key));
  const [pristine, setPristine] = useState(initial);
  const [blockedExit, setBlockedExit] = useState(null);
  const { trySave, ...fields } = useFields(restored ?? initial);
  const closing = useRef(false);
  const arriving = useRef(null);
  const { values } = fields;
  const isDirty = Object.keys(values).some((name) => values[name] !== pristine[name]);

  async function keepDraft(changes) {
    if (closing.current) return;
    const depth = navigation.getState().routes.findIndex(({ key }) => key === route.key);
    if (depth >= 0) await drafts.store({ route, depth, typed: { ...values, ...changes } });
  }

  const keepIfDirty = useEffectEvent(() => isDirty && keepDraft());
  useEffect(() => {
    if (!isDirty) {
      drafts.discard(route.key);
      return undefined;
    }
    const timer = setTimeout(() => keepIfDirty(), DRAFT_DELAY_MS);
    return () => clearTimeout(timer);
  }, [values, isDirty, drafts, route.key]);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => keepIfDirty());
    return () => subscription.remove();
  }, []);

  usePreventRemove(isDirty, ({ data }) =>
    closing.current ? navigation.dispatch(data.action) : setBlockedExit(data.action),
  );

  /** Ends the form with a write: its save, or the deletion of its record. */
  async function finish(task, onFinished) {
    if (closing.current) return;
    closing.current = true;
    const isSaved = await trySave(async () => {
      const typed = { ...values, ...(await arriving.current) };
      // The draft goes in the same commit, or a kill in between would bring back a saved order.
      const result = await write(async (sql) => {
        const saved = await task(sql, typed);
        await deleteDraft(sql, route.key);
        return saved;
      });
      drafts.forget(route.key);
      onFinished(result);
    });
    closing.current = isSaved && !staysOpen;
    if (!isSaved && isDirty) keepDraft();
  }

  /** Applies changes that are still being made, such as a photo. Save waits for them. */
  async function waitFor(pendingChanges) {
    arriving.current = pendingChanges;
    const changes = await pendingChanges;
    if (arriving.current === pendingChanges) arriving.current = null;
    if (!changes) return;
    fields.change(changes);
    keepDraft(changes);
  }

  return {
    ...fields,
    waitFor,
    pristine,
    wasRestored: Boolean(restored),
    keepDraft,
    finish,
    submit: () => finish(save, onSaved),
    /** Shows other stored values, which count as unchanged. */
    load(stored) {
      setPristine(stored);
      fields.change(stored);
    },
    exit: blockedExit && {
      stay: () => setBlockedExit(null),
      discard() {
        closing.current = true;
        setBlockedExit(null);
        navigation.dispatch(blockedExit);
      },
    },
  };
}
