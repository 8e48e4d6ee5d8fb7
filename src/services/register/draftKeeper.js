import { deleteDraft, storeDraft } from './drafts';

/** Keeps the text of open forms on disk, by route key, so that it outlives the app being killed. */
export function createDraftKeeper(register, restored) {
  const stored = new Map(restored.map(({ route, typed }) => [route.key, typed]));
  // A draft that cannot be stored must not interrupt typing; Save reports a full disk.
  const quietly = (task) => register.transact(task).catch(() => {});

  function discard(key) {
    if (stored.delete(key)) quietly((tx) => deleteDraft(tx, key));
  }

  return {
    restoredRoutes: restored.map((draft) => draft.route),
    typedFor: (key) => stored.get(key),
    discard,
    store(draft) {
      stored.set(draft.route.key, draft.typed);
      return quietly((tx) => storeDraft(tx, draft));
    },
    /** For a draft that was deleted in the transaction that saved its form. */
    forget: (key) => stored.delete(key),
    keepOnly: (keys) => [...stored.keys()].filter((key) => !keys.includes(key)).forEach(discard),
  };
}
