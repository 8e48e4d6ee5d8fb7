const assert = require('node:assert/strict');
const { createHash } = require('node:crypto');
const { PHOTO_FOLDER } = require('../../src/rules/photos');
const { listTables } = require('../../src/services/database/migrations');
const { readFile } = require('../../src/services/device/files');
const { listPhotosInUse } = require('../../src/services/register/photos');
const { listEvents } = require('../../src/services/register/timeline');

/** Where an order stands, going by its timeline alone. */
function replay(events) {
  assert.equal(events[0]?.type, 'placed');
  const order = {
    status: 'pending',
    advancePaid: events[0].note.advance,
    completedAt: null,
    deliveredAt: null,
  };
  for (const { type, at, note } of events.slice(1)) {
    if (type === 'paid') order.advancePaid += note.amount;
    if (type === 'done') Object.assign(order, { status: 'done', completedAt: at });
    if (type === 'reopened') order.status = 'pending';
    if (type === 'delivered') Object.assign(order, { status: 'delivered', deliveredAt: at });
    for (const { field, to } of note.changes ?? []) if (field in order) order[field] = to;
    if (order.status !== 'delivered') order.deliveredAt = null;
    if (order.status === 'pending') order.completedAt = null;
  }
  return order;
}

/** Throws unless the file is sound, the tallies are true and every order agrees with its timeline. */
async function auditRegister(sql) {
  assert.equal((await sql.first('PRAGMA integrity_check')).integrity_check, 'ok');
  assert.equal(await sql.first('PRAGMA foreign_key_check'), null);
  const wrongTally = await sql.first(`SELECT * FROM tally WHERE
    count <> iif(kind = 'customers', (SELECT count(*) FROM customer), (SELECT count(*) FROM orders WHERE status = kind))
    OR owed <> (SELECT total(totalPrice - advancePaid) FROM orders WHERE status = kind)`);
  assert.equal(wrongTally, null);
  for (const { id, ...order } of await sql.all(
    'SELECT id, status, advancePaid, completedAt, deliveredAt FROM orders',
  )) {
    assert.deepEqual(replay(await listEvents(sql, id)), order);
  }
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
