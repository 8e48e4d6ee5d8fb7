import { File } from 'expo-file-system';
import { defaultDatabaseDirectory, openDatabaseAsync } from 'expo-sqlite';
import { fileAt, folderAt, openReader, writeInPieces } from './files';

export const MAX_DATABASE_GB = 8;

export const createDatabase = ([folder, name]) =>
  openDatabaseAsync(name, { useNewConnection: true }, folderAt(folder).uri);

export async function loadDatabase(place, size, fill) {
  await writeInPieces(...place, fill);
  return createDatabase(place);
}

export const readDatabase = (place) => openReader(fileAt(...place).uri);

const storedFile = (name) => new File(`file://${defaultDatabaseDirectory}`, name);

/** The bytes as they are, which SQLite may be unable to read. */
export const copyStoredDatabase = (name, place) => storedFile(name).copy(fileAt(...place));

export async function deleteStoredDatabase(name) {
  // A journal left behind would be played into the next file of that name.
  for (const file of [`${name}-journal`, name].map(storedFile)) if (file.exists) file.delete();
}
