import { randomUUID } from 'expo-crypto';
import { backupDatabaseAsync } from 'expo-sqlite';
import { createDatabase, loadDatabase, readDatabase } from '../device/databaseFiles';
import { deleteFile, listFiles } from '../device/files';
import { connect } from './connection';

const SCRATCH_FOLDER = 'scratch';

const inUse = new Set();

/** A place for a file that lasts only until `discard`. */
export function scratchFile(name = randomUUID()) {
  inUse.add(name);
  const discard = () => deleteFile(SCRATCH_FOLDER, name).then(() => inUse.delete(name));
  return { place: [SCRATCH_FOLDER, name], discard };
}

/** Deletes what a kill left behind. */
export async function sweepScratch() {
  for (const name of await listFiles(SCRATCH_FOLDER)) {
    if (!inUse.has(name)) await deleteFile(SCRATCH_FOLDER, name);
  }
}

// Nothing here has to survive a kill, so nothing is flushed.
const SETTINGS = `PRAGMA page_size = 4096; PRAGMA journal_mode = MEMORY; PRAGMA synchronous = OFF;
  PRAGMA temp_store = MEMORY; PRAGMA cache_size = -32000`;

/** A throwaway database: empty, or the `size` bytes that `fill(write)` writes. */
export async function openScratch({ size, fill } = {}) {
  const file = scratchFile();
  let connection;
  const discard = () =>
    Promise.resolve(connection?.close()).finally(file.discard).catch(console.warn);
  try {
    const handle = await (fill ? loadDatabase(file.place, size, fill) : createDatabase(file.place));
    connection = connect(() => handle);
    await connection.hold((sql) => sql.exec(SETTINGS));
    const openReader = () => connection.hold(() => readDatabase(file.place, handle));
    return { ...connection, openReader, discard };
  } catch (error) {
    await discard();
    throw error;
  }
}

/** Copies one database over another, as one transaction of the target. */
export const copyDatabase = (sourceDatabase, destDatabase) =>
  backupDatabaseAsync({ sourceDatabase, destDatabase });
