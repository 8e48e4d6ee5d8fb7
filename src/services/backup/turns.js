import { oneAtATime } from '../../utils/oneAtATime';

/** Backups, restores and sweeps take turns, so that none deletes what another is about to use. */
export const inTurn = oneAtATime();
