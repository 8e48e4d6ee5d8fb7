import { hasBrokenKey, listTables, migrate, MIGRATIONS } from './migrations';
import { openScratch } from './scratch';

export async function schemaOf(sql) {
  const entries = await sql.all('SELECT name, sql FROM sqlite_master ORDER BY name');
  return entries.map((entry) => `${entry.name} ${entry.sql}`.replace(/\s+/g, ' ')).join('\n');
}

/** What a format's migrations make, with `extraTables` added. */
export async function schemaOfFormat(version, extraTables) {
  const blank = await openScratch();
  try {
    await migrate(blank, { migrations: MIGRATIONS.slice(0, version) });
    await blank.hold((sql) => sql.exec(extraTables));
    return await blank.query(schemaOf);
  } finally {
    await blank.discard();
  }
}

/** SQLite's own checks, a table at a time: a browser has one worker, and a tap may be waiting. */
export async function isSound(connection, onProgress = () => {}) {
  // The schema table stands for the list of free pages too.
  const tables = ['sqlite_schema', ...(await connection.query(listTables))];
  for (const [index, table] of tables.entries()) {
    await onProgress(index / tables.length);
    const { integrity_check: verdict } = await connection.query((sql) =>
      sql.first(`PRAGMA integrity_check("${table}")`),
    );
    if (verdict !== 'ok') return false;
  }
  await onProgress(1);
  return !(await connection.query(hasBrokenKey));
}
