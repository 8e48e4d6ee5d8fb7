import { deleteDatabaseAsync, deserializeDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import { folderAt, writeFile } from './files';

// A browser has to hold a whole database in WebAssembly memory, twice while saving it.
export const MAX_DATABASE_GB = 0.5;

// expo-sqlite keeps each database in a file of its pool, behind a header that starts with its path.
const POOL = { folder: 'expo-sqlite', headerBytes: 4096 };

export const createDatabase = () => openDatabaseAsync(':memory:', { useNewConnection: true });

export async function loadDatabase(place, size, fill) {
  const bytes = new Uint8Array(size);
  let filled = 0;
  await fill((piece) => {
    bytes.set(piece, filled);
    filled += piece.length;
  });
  return deserializeDatabaseAsync(bytes, { useNewConnection: true });
}

export async function readDatabase(place, handle) {
  const bytes = await handle.serializeAsync();
  const read = async (offset, length) => bytes.subarray(offset, offset + length);
  return { size: bytes.length, read, close() {} };
}

export async function copyStoredDatabase(name, place) {
  for await (const handle of (await folderAt(POOL.folder)).values()) {
    const file = await handle.getFile();
    if ((await file.slice(0, POOL.headerBytes).text()).includes(`/${name}\0`))
      return writeFile(...place, file.slice(POOL.headerBytes));
  }
  throw new Error('No such database in the pool');
}

export async function deleteStoredDatabase(name) {
  for (const file of [`${name}-journal`, name]) await deleteDatabaseAsync(file);
}
