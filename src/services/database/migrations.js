import { Problem } from '../../rules/problems';
import { version1 } from './version1';
import { version2 } from './version2';

/** Each is a list of steps: SQL, or a function of `sql` where SQL cannot say it. */
export const MIGRATIONS = [version1, version2];

export const FORMAT_VERSION = MIGRATIONS.length;

/** "TSRG", which SQLite keeps in the file's header. */
export const APPLICATION_ID = 0x54535247;

export const versionOf = async (sql) =>
  (await sql.first('SELECT user_version FROM pragma_user_version')).user_version;

export const listTables = async (sql) =>
  (await sql.all("SELECT name FROM sqlite_master WHERE type = 'table' ORDER BY name")).map(
    ({ name }) => name,
  );

export const hasBrokenKey = async (sql) =>
  (await sql.first('SELECT 1 FROM pragma_foreign_key_check LIMIT 1')) !== null;

const countRows = async (sql, table) =>
  (await sql.first(`SELECT count(*) AS count FROM "${table}"`)).count;

async function runSteps(sql, steps, onProgress) {
  const counts = [];
  for (const table of await listTables(sql)) counts.push([table, await countRows(sql, table)]);
  for (const [index, step] of steps.entries()) {
    await onProgress(index / steps.length);
    await (typeof step === 'string' ? sql.exec(step) : step(sql));
  }
  for (const [table, count] of counts) {
    if ((await countRows(sql, table)) < count) throw new Error(`A migration lost rows of ${table}`);
  }
  if (await hasBrokenKey(sql)) throw new Error('A migration broke a foreign key');
}

/**
 * Brings a register, or the copy of a backup, to the last of `migrations` in one transaction.
 * `beforeChange` runs first if there is older data to change.
 */
export async function migrate(
  connection,
  { migrations = MIGRATIONS, beforeChange, onProgress = () => {} } = {},
) {
  const from = await connection.query(versionOf);
  if (from > migrations.length) throw new Problem('databaseNewer');
  if (from === migrations.length) return;
  if (from > 0) await beforeChange?.();
  // With keys on, rebuilding a table erases its children. Inside a transaction this is ignored.
  await connection.hold((sql) => sql.exec('PRAGMA foreign_keys = OFF'));
  try {
    await connection.transact(async ({ sql }) => {
      await runSteps(sql, migrations.slice(from).flat(), from > 0 ? onProgress : () => {});
      await sql.exec(
        `PRAGMA application_id = ${APPLICATION_ID}; PRAGMA user_version = ${migrations.length}`,
      );
    });
  } finally {
    await connection.hold((sql) => sql.exec('PRAGMA foreign_keys = ON'));
  }
}
