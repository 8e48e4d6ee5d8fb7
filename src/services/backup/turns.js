import { oneAtATime } from '../../utils/oneAtATime';

const enqueue = oneAtATime();

let unfinished = 0;

/** Backups, restores and sweeps take turns, so that none deletes what another is about to use. */
export function inTurn(task) {
  unfinished += 1;
  return enqueue(task).finally(() => (unfinished -= 1));
}

export const isTurnAwaited = () => unfinished > 1;
