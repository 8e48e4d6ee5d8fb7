import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { recoverPhoto } from '../services/device/camera';
import { noteFailure } from '../services/errorLog';
import { withChanges } from '../utils/paths';
import { useStableCallback } from './useStableCallback';

/**
 * The photos that a form is waiting for. Android may kill the app behind the camera, so the draft
 * is stored first, and its `awaitedPhoto` is the path of the field that asked.
 */
export function useFormPhotos({ values, change, field }, keepDraft) {
  const [failed, setFailed] = useState(null);
  const arriving = useRef(null);

  async function receive(path, picking) {
    arriving.current = picking.then(
      (name) => name && { [path]: name },
      (error) => setFailed({ path, problem: noteFailure(error, 'photoFailed') }),
    );
    const changes = { ...(await arriving.current), awaitedPhoto: undefined };
    arriving.current = null;
    change(changes);
    keepDraft(withChanges(values, changes));
  }

  const recover = useEffectEvent(() => {
    if (values.awaitedPhoto) receive(values.awaitedPhoto, recoverPhoto());
  });
  useEffect(() => {
    recover();
  }, []);

  const onPick = useStableCallback((path, picker) => {
    if (arriving.current) return;
    setFailed(null);
    change({ awaitedPhoto: path });
    receive(path, keepDraft({ ...values, awaitedPhoto: path }).then(picker));
  });

  return {
    /** The props of a `PhotoField`. */
    field: (path) => ({
      ...field(path),
      path,
      problem: failed?.path === path ? failed.problem : null,
      onPick,
    }),
    /** The values once a photo that is still being shrunk has arrived. */
    settle: async (typed) => withChanges(typed, (await arriving.current) ?? {}),
  };
}
