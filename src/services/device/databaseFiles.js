import { File } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';
import { fileAt, folderAt } from './files';

export const MAX_BACKUP_GB = 8;

const open = (folder, name) =>
  openDatabaseAsync(name, { useNewConnection: true }, folderAt(folder).uri);

/** A new database, which is a file in app storage once `save` has run and it is closed. */
export async function createDatabaseFile(folder, name) {
  return { handle: await open(folder, name), save: async () => {} };
}

/** Opens a copy of the file at `uri`, kept as `name`, and leaves the original alone. */
export async function openDatabaseCopy(uri, folder, name) {
  await new File(uri).copy(fileAt(folder, name));
  return open(folder, name);
}
