import { randomUUID } from 'expo-crypto';
import { oneAtATime } from '../../utils/oneAtATime';
import { statementsOn } from './statements';

/**
 * Puts every use of a database through one queue: transactions that overlap on a connection are
 * not atomic. A task must not wait for another task, which would be behind it.
 * `open` resolves to an expo-sqlite handle. It is called when one is needed, so again after a fault.
 */
export function connect(open, { now = () => Date.now(), newId = randomUUID } = {}) {
  const enqueue = oneAtATime();
  let link = null;
  let isClosed = false;

  async function linked() {
    if (isClosed) throw new Error('The database is closed');
    if (!link) {
      const handle = await open();
      link = { handle, ...statementsOn(handle) };
    }
    return link;
  }

  async function unlink() {
    const closing = link;
    link = null;
    await closing?.forgetAll();
    await closing?.handle.closeAsync();
  }

  async function transact(task) {
    const { sql, handle } = await linked();
    const followUps = [];
    const afterCommit = (followUp) => followUps.push(followUp);
    let result;
    try {
      await sql.run('BEGIN IMMEDIATE');
      result = await task({ sql, now: now(), newId, afterCommit });
      await sql.run('COMMIT');
    } catch (error) {
      // After a full disk SQLite has rolled back already, and this would hide the real error.
      await sql.exec('ROLLBACK').catch(() => {});
      // What could not be rolled back must not be committed with the next write.
      if (await handle.isInTransactionAsync()) await unlink();
      throw error;
    }
    // The write stands even if tidying up after it fails.
    for (const followUp of followUps) await followUp().catch(console.warn);
    return result;
  }

  return {
    now,
    newId,
    /** `task(sql)` only reads. */
    query: (task) => enqueue(async () => task((await linked()).sql)),
    /** `task({ sql, now, newId, afterCommit })` is one transaction, resolved once it is on disk. */
    transact: (task) => enqueue(() => transact(task)),
    /** `task(sql, handle)` is work on the whole file, outside any transaction. */
    hold: (task) => enqueue(async () => task((await linked()).sql, link.handle)),
    /** Closes the file and runs `task`. The next use opens it afresh. */
    whileClosed: (task = () => {}) => enqueue(() => unlink().then(task)),
    close: () =>
      enqueue(() => {
        isClosed = true;
        return unlink();
      }),
  };
}
