import { dayOf } from '../../utils/days';
import { paced } from '../../utils/pacing';
import { deleteFile, listFiles } from '../device/files';
import { inTurn } from './turns';
import { writeBackup } from './writeBackup';

/** Holds today's backup, which the share sheet's app may still be reading. */
const OUTGOING_FOLDER = 'backup';

export const backupStem = (now) => `tailor-register-${dayOf(now)}`;

export async function pruneOutgoing(now) {
  for (const name of await listFiles(OUTGOING_FOLDER)) {
    if (!name.startsWith(backupStem(now))) await deleteFile(OUTGOING_FOLDER, name);
  }
}

/** Resolves to a new backup's `place`, its `summary`, and the number of `missingPhotos`. */
export const makeBackup = (register, onProgress) =>
  inTurn(async () => {
    const now = register.now();
    const place = [OUTGOING_FOLDER, `${backupStem(now)}.db`];
    const made = await writeBackup(register, place, {
      isFull: true,
      onProgress: paced(onProgress),
    });
    await pruneOutgoing(now);
    return { ...made, place };
  });

/** For a backup that is known to be off the phone. Work done since it was made still counts. */
export const noteBackedUp = ({ sql }, { revision, createdAt }) =>
  sql.run(
    'UPDATE registerState SET notBackedUpSince = iif(revision = $revision, NULL, $createdAt)',
    { revision, createdAt },
  );
