import { deserializeDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import { writeFile } from './files';

// A browser has to hold the whole file in WebAssembly memory, twice while saving it.
export const MAX_BACKUP_GB = 0.5;

export async function createDatabaseFile(folder, name) {
  const handle = await openDatabaseAsync(':memory:', { useNewConnection: true });
  await handle.execAsync('PRAGMA page_size = 4096');
  return { handle, save: async () => writeFile(folder, name, await handle.serializeAsync()) };
}

export async function openDatabaseCopy(uri) {
  const bytes = new Uint8Array(await (await fetch(uri)).arrayBuffer());
  return deserializeDatabaseAsync(bytes, { useNewConnection: true });
}
