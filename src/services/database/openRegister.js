import { openDatabaseAsync } from 'expo-sqlite';
import { connect } from './connection';
import { checkedVersion, migrate } from './migrations';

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

export async function openRegister(options) {
  const register = connect(() => openDatabaseAsync('register.db'), options);
  try {
    const version = await register.query(checkedVersion);
    await register.hold((sql) => sql.exec(SETTINGS));
    await migrate(register, version);
    return register;
  } catch (error) {
    await register.close();
    throw error;
  }
}
