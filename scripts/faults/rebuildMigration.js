const { MIGRATIONS } = require('../../src/services/database/migrations');

/** Makes a table anew, as a change to its columns would. With keys on, this erases its children. */
const rebuild = (table) => async (sql) => {
  const entries = await sql.all(
    'SELECT type, sql FROM sqlite_master WHERE tbl_name = $table AND sql IS NOT NULL',
    { table },
  );
  await sql.exec(`CREATE TEMP TABLE kept AS SELECT * FROM ${table}; DROP TABLE ${table}`);
  await sql.exec(entries.find(({ type }) => type === 'table').sql);
  await sql.exec(`INSERT INTO ${table} SELECT * FROM kept; DROP TABLE kept`);
  for (const entry of entries.filter(({ type }) => type !== 'table')) await sql.exec(entry.sql);
};

/** The real migrations, and after them one that no release has. */
const WITH_REBUILD = [...MIGRATIONS, [rebuild('orders'), rebuild('customer')]];

module.exports = { WITH_REBUILD };
