import { SEARCH_KEYS_VERSION, searchColumns, soundsOfName } from '../../rules/search';

const CUSTOMERS_AT_A_TIME = 1000;

/** For customers that have no sounds stored. */
export const storeSounds = (sql, customers) =>
  sql.run(
    'INSERT INTO nameSound SELECT value ->> 0, value ->> 1, value ->> 2 FROM json_each($sounds)',
    {
      sounds: JSON.stringify(
        customers.flatMap(({ id, name }) => soundsOfName(name).map((entry) => [id, ...entry])),
      ),
    },
  );

export const areSearchKeysStale = async (sql) =>
  (await sql.first('SELECT searchKeysVersion FROM registerState')).searchKeysVersion !==
  SEARCH_KEYS_VERSION;

/** Keys follow from the records by rules that improve, so no migration holds them. */
export async function remakeSearchKeys({ sql }) {
  await sql.run('DELETE FROM nameSound');
  for (let after = 0; ;) {
    const customers = await sql.all(
      `SELECT rowid AS position, id, name, phone, bookNo, notes FROM customer
       WHERE rowid > $after ORDER BY rowid LIMIT ${CUSTOMERS_AT_A_TIME}`,
      { after },
    );
    if (customers.length === 0) break;
    const keys = customers.map((customer) => ({
      position: customer.position,
      ...searchColumns(customer),
    }));
    const columns = Object.keys(searchColumns(customers[0]));
    await sql.run(
      `UPDATE customer SET ${columns.map((column) => `${column} = value ->> '${column}'`)}
       FROM json_each($keys) WHERE customer.rowid = value ->> 'position'`,
      { keys: JSON.stringify(keys) },
    );
    await storeSounds(sql, customers);
    after = customers.at(-1).position;
  }
  await sql.run(`UPDATE registerState SET searchKeysVersion = ${SEARCH_KEYS_VERSION}`);
}
