import { backupDatabaseAsync } from 'expo-sqlite';
import { PHOTO_FOLDER } from '../../rules/photos';
import { migrate } from '../database/migrations';
import { fileUri, readFile, writeFile } from '../device/files';
import { sweepPhotos } from '../register/photos';
import { getShop } from '../register/shop';
import { writeBackup } from './backUp';
import { forEachPhoto } from './checkBackup';
import { emptyFolder, REPLACED_FOLDER } from './folders';
import { photoChecksum } from './format';

const replacedCopyName = async (sql) =>
  (await sql.first('SELECT replacedCopy FROM registerState')).replacedCopy;

/** The address of a backup of what the last restore replaced, or null. */
export async function replacedCopyUri(sql) {
  const name = await replacedCopyName(sql);
  return name && fileUri(REPLACED_FOLDER, name);
}

async function unpackPhoto({ name, checksum, bytes }) {
  // Writing over a photo that the current data shows would risk it before the swap.
  const present = await readFile(PHOTO_FOLDER, name);
  if (!present?.length || (await photoChecksum(present)) !== checksum) {
    await writeFile(PHOTO_FOLDER, name, bytes);
  }
}

/** Turns a checked copy into exactly the database that the register will be. */
async function unpack({ copy, version }, replacedCopy, onProgress) {
  await copy.write(async ({ sql }) => {
    await forEachPhoto(sql, onProgress, unpackPhoto);
    await sql.exec('DROP TABLE backupInfo; DROP TABLE backupPhoto; DELETE FROM draft');
    await sql.run('UPDATE registerState SET replacedCopy = $replacedCopy', { replacedCopy });
  });
  await migrate(copy, version);
  await copy.hold((sql) => sql.exec('VACUUM'));
}

async function sweepFiles(sql) {
  await sweepPhotos(sql);
  await emptyFolder(REPLACED_FOLDER, await replacedCopyName(sql));
}

/**
 * Replaces the register with a backup from `checkBackup`, and resolves to its shop. Files are only
 * added until the swap, which is one SQLite transaction and also records where the old data went.
 */
export function restoreBackup(register, checked, onProgress = () => {}) {
  return register.hold(async (sql, handle) => {
    try {
      const replacedCopy = (await getShop(sql)) && `${register.newId()}.db`;
      if (replacedCopy) {
        await writeBackup(handle, {
          folder: REPLACED_FOLDER,
          name: replacedCopy,
          now: register.now(),
        });
      }
      await unpack(checked, replacedCopy, onProgress);
      const shop = await checked.copy.query(getShop);
      await checked.copy.hold((_, sourceDatabase) =>
        backupDatabaseAsync({ sourceDatabase, destDatabase: handle }),
      );
      return shop;
    } finally {
      await sweepFiles(sql).catch(console.warn);
    }
  });
}
