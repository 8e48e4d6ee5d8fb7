import { Problem } from '../../rules/problems';
import { version1 } from './version1';

/** A released migration never changes: restore compares a backup's schema with what it makes. */
const MIGRATIONS = [version1];

export const FORMAT_VERSION = MIGRATIONS.length;

/** "TSRG", which SQLite keeps in the file's header. */
export const APPLICATION_ID = 0x54535247;

export async function checkedVersion(sql) {
  const { user_version: version } = await sql.first('PRAGMA user_version');
  if (version > FORMAT_VERSION) throw new Problem('databaseNewer');
  return version;
}

export async function migrate(connection, from, to = FORMAT_VERSION) {
  for (let version = from + 1; version <= to; version += 1) {
    await connection.write(async ({ sql }) => {
      await MIGRATIONS[version - 1](sql);
      await sql.exec(`PRAGMA application_id = ${APPLICATION_ID}; PRAGMA user_version = ${version}`);
    });
  }
}
