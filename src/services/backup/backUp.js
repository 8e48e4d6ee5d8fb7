import { backupDatabaseAsync } from 'expo-sqlite';
import { PHOTO_FOLDER } from '../../rules/photos';
import { dayOf } from '../../utils/days';
import { connect } from '../database/connection';
import { createDatabaseFile } from '../device/databaseFiles';
import { fileUri, readFile } from '../device/files';
import { listPhotosInUse, sweepPhotos } from '../register/photos';
import { emptyFolder, OUTGOING_FOLDER } from './folders';
import { BACKUP_TABLES, checkHeader, photoChecksum, recordsChecksum } from './format';

export const noteBackedUp = ({ sql }) =>
  sql.run('UPDATE registerState SET notBackedUpSince = NULL');

async function addPhotos(sql, onProgress) {
  const names = await listPhotosInUse(sql);
  for (const [index, name] of names.entries()) {
    // One at a time: a shop's photos do not fit in a cheap phone's memory.
    const bytes = await readFile(PHOTO_FOLDER, name);
    if (bytes?.length)
      await sql.insert('backupPhoto', { name, checksum: await photoChecksum(bytes), bytes });
    onProgress((index + 1) / names.length);
  }
}

/** Writes the database behind `source` and its photos into one file. The caller holds the queue. */
export async function writeBackup(source, { folder, name, now, onProgress = () => {} }) {
  const { handle, save } = await createDatabaseFile(folder, name);
  const backup = connect(() => handle);
  try {
    await backupDatabaseAsync({ sourceDatabase: source, destDatabase: handle });
    await backup.write(async ({ sql }) => {
      await sql.exec(
        `DELETE FROM draft; UPDATE registerState SET replacedCopy = NULL; ${BACKUP_TABLES}`,
      );
      if (folder === OUTGOING_FOLDER) await noteBackedUp({ sql });
      await addPhotos(sql, onProgress);
      await sql.insert('backupInfo', { createdAt: now, checksum: await recordsChecksum(sql) });
    });
    await save();
  } finally {
    await backup.close();
  }
  // A file that restore would refuse must not pass for a backup.
  await checkHeader(await fileUri(folder, name));
}

/** Resolves to the place of a new backup file. */
export function makeBackup(register, onProgress) {
  const now = register.now();
  const file = { folder: OUTGOING_FOLDER, name: `tailor-register-${dayOf(now)}.db` };
  return register.hold(async (sql, handle) => {
    await emptyFolder(OUTGOING_FOLDER);
    await sweepPhotos(sql);
    await writeBackup(handle, { ...file, now, onProgress });
    return file;
  });
}
