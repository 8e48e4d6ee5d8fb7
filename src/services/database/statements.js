// Each is compiled once. Few enough that a long day's searches cannot pile up.
const KEPT_STATEMENTS = 100;

/** Binds the `$name` parameters that a statement uses from an object that may hold more. */
const bound = (names, values) =>
  Object.fromEntries(names.map((name) => [name, values[name.slice(1)]]));

/**
 * SQL on an expo-sqlite handle. Its own one-call helpers are not used: they compile on every call,
 * and on the web they replace any error with "Error finalizing statement".
 */
export function statementsOn(handle) {
  const prepared = new Map();

  async function forget(source) {
    const { statement } = prepared.get(source);
    prepared.delete(source);
    // Finalizing repeats the statement's last error, which has been thrown already.
    await statement.finalizeAsync().catch(() => {});
  }

  async function forgetAll() {
    for (const source of [...prepared.keys()]) await forget(source);
  }

  async function execute(source, values, collect) {
    if (!prepared.has(source)) {
      if (prepared.size === KEPT_STATEMENTS) await forget(prepared.keys().next().value);
      const names = [...new Set(source.match(/\$\w+/g))];
      prepared.set(source, { names, statement: await handle.prepareAsync(source) });
    }
    const { names, statement } = prepared.get(source);
    try {
      return await collect(await statement.executeAsync(bound(names, values)));
    } catch (error) {
      await forget(source);
      throw error;
    }
  }

  const all = (source, values) => execute(source, values, (result) => result.getAllAsync());
  const run = (source, values) => execute(source, values, () => {});

  const sql = {
    all,

    run,
    // Read to its end, since a statement that stops half-way keeps the file locked.
    first: async (source, values) => (await all(source, values))[0] ?? null,
    /** Like `all` for the named columns, which come as one JSON value: far quicker for a page of rows. */
    async records(columns, source, values) {
      const row = `json_object(${columns.map((column) => `'${column}', ${column}`)})`;
      const [{ json }] = await all(
        `SELECT json_group_array(${row}) AS json FROM (${source} LIMIT -1)`,
        values,
      );
      return JSON.parse(json);
    },
    /** For several statements without values, and for those that act as they are compiled. */
    exec: (source) => handle.execAsync(source),
    /** Resolves to the new row's rowid. */
    insert(table, row) {
      const columns = Object.keys(row);
      const parameters = columns.map((column) => `$${column}`);
      const names = columns.map((column) => `"${column}"`);
      const source = `INSERT INTO ${table} (${names}) VALUES (${parameters})`;
      return execute(source, row, ({ lastInsertRowId }) => lastInsertRowId);
    },
    update(table, id, changes) {
      const assignments = Object.keys(changes).map((column) => `"${column}" = $${column}`);
      return run(`UPDATE ${table} SET ${assignments} WHERE id = $id`, { ...changes, id });
    },
  };
  return { sql, forgetAll };
}
