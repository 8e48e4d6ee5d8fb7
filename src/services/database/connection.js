import { randomUUID } from 'expo-crypto';
import { oneAtATime } from '../../utils/oneAtATime';

/** Binds the `$name` parameters that a statement uses from an object that may hold more. */
const bound = (source, values) =>
  Object.fromEntries((source.match(/\$\w+/g) ?? []).map((name) => [name, values[name.slice(1)]]));

function statementsOn(handle) {
  const run = (source, values) => handle.runAsync(source, bound(source, values));
  return {
    run,
    exec: (source) => handle.execAsync(source),
    all: (source, values) => handle.getAllAsync(source, bound(source, values)),
    first: (source, values) => handle.getFirstAsync(source, bound(source, values)),
    insert(table, row) {
      const columns = Object.keys(row);
      const parameters = columns.map((column) => `$${column}`);
      return run(`INSERT INTO ${table} (${columns}) VALUES (${parameters})`, row);
    },
    update(table, id, changes) {
      const assignments = Object.keys(changes).map((column) => `${column} = $${column}`);
      return run(`UPDATE ${table} SET ${assignments} WHERE id = $id`, { ...changes, id });
    },
  };
}

/**
 * Puts every use of an expo-sqlite handle through one queue: transactions that overlap on a
 * connection are not atomic. A task must not wait for another task, which would be behind it.
 */
export function connect(handle, { now = () => Date.now(), newId = randomUUID } = {}) {
  const enqueue = oneAtATime();
  const sql = statementsOn(handle);

  async function transact(task) {
    const followUps = [];
    const afterCommit = (followUp) => followUps.push(followUp);
    let result;
    try {
      await sql.exec('BEGIN IMMEDIATE');
      result = await task({ ...sql, now: now(), newId, afterCommit });
      await sql.exec('COMMIT');
    } catch (error) {
      // After a full disk SQLite has rolled back already, and this would hide the real error.
      await sql.exec('ROLLBACK').catch(() => {});
      throw error;
    }
    // The write stands even if tidying up after it fails.
    for (const followUp of followUps) await followUp(sql).catch(console.warn);
    return result;
  }

  return {
    now,
    newId,
    read: (task) => enqueue(() => task(sql)),
    /** One transaction, resolved once it is on disk. */
    write: (task) => enqueue(() => transact(task)),
    /** For whole-file work, which needs the handle and keeps everything else waiting. */
    hold: (task) => enqueue(() => task(sql, handle)),
    close: () => enqueue(() => handle.closeAsync()),
  };
}
