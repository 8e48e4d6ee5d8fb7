import { Problem } from '../../rules/problems';
import { APPLICATION_ID, versionOf } from '../database/migrations';
import { copyDatabase, openScratch } from '../database/scratch';
import { isSound } from '../database/soundness';
import { setDamagedAside } from './copyShelf';

const ROWS_AT_A_TIME = 2000;

async function copyRows(from, to, table) {
  const columns = await from.all('SELECT name FROM pragma_table_info($table)', { table });
  const names = columns.map(({ name }) => `"${name}"`);
  const values = columns.map((_, index) => `value ->> ${index}`);
  for (let after = 0; ;) {
    const { batch, last } = await from.first(
      `SELECT json_group_array(json_array(${names})) AS batch, max(position) AS last
       FROM (SELECT rowid AS position, ${names} FROM "${table}" NOT INDEXED
             WHERE rowid > $after ORDER BY rowid LIMIT ${ROWS_AT_A_TIME})`,
      { after },
    );
    if (last === null) return;
    await to.run(`INSERT INTO "${table}" SELECT ${values} FROM json_each($batch)`, { batch });
    after = last;
  }
}

/** REINDEX has to read an index to clear it, so the rows go into a new file in its place. */
async function rebuild(from, to) {
  const entries = await from.all('SELECT type, name, sql FROM sqlite_master WHERE sql IS NOT NULL');
  for (const table of entries.filter(({ type }) => type === 'table')) {
    await to.exec(table.sql);
    await copyRows(from, to, table.name);
  }
  for (const entry of entries.filter(({ type }) => type !== 'table')) await to.exec(entry.sql);
  await to.exec(
    `PRAGMA application_id = ${APPLICATION_ID}; PRAGMA user_version = ${await versionOf(from)}`,
  );
}

/** Mends a register whose rows can all still be read, after setting the damaged file aside. */
export async function mendRegister(register) {
  const fresh = await openScratch();
  try {
    await register.hold(async (sql, handle) => {
      await fresh
        .transact((tx) => rebuild(sql, tx.sql))
        .catch((error) => {
          throw /constraint failed|cannot store/.test(error)
            ? new Problem('registerDamaged')
            : error;
        });
      if (!(await isSound(fresh))) throw new Problem('registerDamaged');
      await setDamagedAside();
      await fresh.hold((_, mended) => copyDatabase(mended, handle));
    });
  } finally {
    await fresh.discard();
  }
}
