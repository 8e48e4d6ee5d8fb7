import { openDatabaseAsync } from 'expo-sqlite';
import { connect } from './connection';

export const REGISTER_FILE = 'register.db';

// With a truncated journal, synchronous=FULL makes a commit survive a power cut, and the register
// is one file of the same kind on phones and on the web, which has no WAL.
const SETTINGS = `
  PRAGMA page_size = 4096;
  PRAGMA journal_mode = TRUNCATE;
  PRAGMA synchronous = FULL;
  PRAGMA foreign_keys = ON;
  PRAGMA temp_store = MEMORY;
  PRAGMA cache_size = -16000;
`;

// The earlier of the two dates is kept, so that one write with the clock set ahead silences nothing.
const NOTE_WORK = `UPDATE registerState SET revision = revision + 1, workedAt = $now,
  notBackedUpSince = min(coalesce(notBackedUpSince, $now), $now)`;

async function open() {
  // A shared handle could be one that Android is just closing.
  const handle = await openDatabaseAsync(REGISTER_FILE, { useNewConnection: true });
  try {
    await handle.execAsync(SETTINGS);
    return handle;
  } catch (error) {
    await handle.closeAsync();
    throw error;
  }
}

/** The connection to the register. `write` is a transaction of the tailor's own work. */
export function connectRegister(options) {
  const connection = connect(open, options);
  const write = (task) =>
    connection.transact(async (tx) => {
      const result = await task(tx);
      await tx.sql.run(NOTE_WORK, tx);
      return result;
    });
  return { ...connection, write };
}
