const assert = require('node:assert/strict');
const { createHash } = require('node:crypto');
const { PHOTO_FOLDER } = require('../../src/rules/photos');
const { listTables } = require('../../src/services/database/migrations');
const { readFile } = require('../../src/services/device/files');
const { listPhotosInUse } = require('../../src/services/register/photos');
const { changeIn, listEvents } = require('../../src/services/register/timeline');
const { pick } = require('../../src/utils/collections');

const STANDING = ['status', 'completedAt', 'deliveredAt'];

/** Where an order stands, going by its timeline alone. */
function replay(events) {
  assert.equal(events[0]?.type, 'placed');
  const order = { status: 'pending', advancePaid: 0, completedAt: null, deliveredAt: null };
  for (const { type, at, note, payment } of events) {
    if (payment && !payment.isTakenBack) order.advancePaid += payment.amount;
    if (type === 'done') Object.assign(order, { status: 'done', completedAt: at });
    if (type === 'reopened') order.status = 'pending';
    if (type === 'delivered') Object.assign(order, { status: 'delivered', deliveredAt: at });
    order.status = changeIn({ note }, 'status')?.to ?? order.status;
    if (note.restored) Object.assign(order, pick(note.restored, STANDING));
    if (order.status !== 'delivered') order.deliveredAt = null;
    if (order.status === 'pending') order.completedAt = null;
  }
  return order;
}

// What triggers keep, beside the same worked out afresh.
const SUMS = [
  [
    'SELECT kind, count, owed FROM tally WHERE count > 0',
    `SELECT 'customers', count(*), 0 AS owed FROM customer HAVING count(*) > 0
     UNION ALL SELECT status, count(*), sum(totalPrice - advancePaid) FROM orders GROUP BY status`,
  ],
  [
    'SELECT day, amount FROM takings WHERE amount <> 0',
    'SELECT day, sum(amount) FROM payment WHERE NOT isTakenBack GROUP BY day HAVING sum(amount) <> 0',
  ],
  [
    'SELECT customerId, owed FROM debt',
    `SELECT customerId, sum(totalPrice - advancePaid) FROM orders
     WHERE status = 'delivered' AND totalPrice > advancePaid GROUP BY customerId`,
  ],
];

/** Throws unless the file is sound, its sums are true and every order agrees with its timeline. */
async function auditRegister(sql) {
  assert.equal((await sql.first('PRAGMA integrity_check')).integrity_check, 'ok');
  assert.equal(await sql.first('PRAGMA foreign_key_check'), null);
  const rowsOf = async (source) =>
    (await sql.all(source)).map((row) => Object.values(row).join()).sort();
  for (const [kept, afresh] of SUMS)
    assert.equal((await rowsOf(kept)).join('\n'), (await rowsOf(afresh)).join('\n'));
  for (const { id, ...order } of await sql.all(`SELECT id, advancePaid, ${STANDING} FROM orders`))
    assert.deepEqual(replay(await listEvents(sql, id)), order);
}

/** Every record and a hash of every photo, for comparing two registers. */
async function dumpRegister(sql) {
  const dump = { photos: {}, ...(await sql.first('SELECT lastOrderNo FROM registerState')) };
  for (const table of await listTables(sql)) {
    if (!['draft', 'registerState'].includes(table))
      dump[table] = await sql.all(`SELECT * FROM ${table} ORDER BY 1, rowid`);
  }
  for (const name of (await listPhotosInUse(sql)).sort()) {
    const bytes = await readFile(PHOTO_FOLDER, name);
    dump.photos[name] = bytes && createHash('sha256').update(bytes).digest('hex');
  }
  return dump;
}

module.exports = { auditRegister, dumpRegister };
