// Kills the app's services with SIGKILL at random moments, and checks what is on disk afterwards.
require('./node/loadApp');
const assert = require('node:assert/strict');
const { spawn } = require('node:child_process');
const { once } = require('node:events');
const fs = require('node:fs');
const path = require('node:path');
const { pathToFileURL } = require('node:url');
const { parseArgs } = require('node:util');
const { deleteCopy, placeOfCopy } = require('../src/services/backup/copyShelf');
const { listEarlierCopies } = require('../src/services/backup/earlierCopies');
const { versionOf } = require('../src/services/database/migrations');
const { connectRegister } = require('../src/services/database/registerConnection');
const { openRegister } = require('../src/services/upgrade');
const { auditRegister, dumpRegister } = require('./faults/audit');
const { WITH_REBUILD } = require('./faults/rebuildMigration');
const { phoneStorage } = require('./node/phoneStorage');
const { pathOf, restoreFrom } = require('./node/restoreFrom');
const { writeSampleBackup } = require('./sampleShop');
const { seededRandom } = require('./sampleShop/random');

/** Resolves to the steps that the victim reported before it died. */
async function runAndKill(random, settings, longestMs) {
  const argument = JSON.stringify({
    ...settings,
    root: phoneStorage.root,
    seed: random.between(0, 1e9),
  });
  const victim = spawn(process.execPath, [require.resolve('./faults/victim'), argument], {
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  let output = '';
  victim.stdout.on('data', (chunk) => (output += chunk));
  victim.stdout.once('data', () =>
    setTimeout(() => victim.kill('SIGKILL'), random.between(0, longestMs)),
  );
  const [, signal] = await once(victim, 'close');
  assert.equal(signal, 'SIGKILL', 'The services stopped by themselves');
  return output
    .split('\n')
    .slice(0, -1)
    .map((line) => JSON.parse(line));
}

async function withRegister(task) {
  const register = await openRegister();
  await register.query(auditRegister);
  return task(register).finally(register.close);
}

async function checkAcknowledged(sql, acknowledged) {
  for (const { customerId, sets, events, deletion } of acknowledged.values()) {
    const found = await sql.first(
      `SELECT (SELECT count(*) FROM measurementSet WHERE customerId = $customerId) AS sets,
         (SELECT count(*) FROM orderEvent JOIN orders ON orders.id = orderId WHERE customerId = $customerId) AS events
       FROM customer WHERE id = $customerId`,
      { customerId },
    );
    if (deletion === 'done') assert.equal(found, null, 'A deleted customer came back');
    else if (found)
      assert.ok(found.sets >= sets && found.events >= events, 'An acknowledged write is missing');
    else assert.equal(deletion, 'begun', 'An acknowledged customer is missing');
  }
}

async function killDuringWrites(random, rounds) {
  const acknowledged = new Map();
  let midWrite = 0;
  for (let round = 0; round < rounds; round += 1) {
    for (const step of await runAndKill(random, { job: 'writes' }, 60))
      acknowledged.set(step.customerId, step);
    if (fs.statSync(phoneStorage.path('documents', 'register.db-journal')).size > 0) midWrite += 1;
    await withRegister((register) => register.query((sql) => checkAcknowledged(sql, acknowledged)));
  }
  console.log(
    `${rounds} kills during writes, ${midWrite} of them inside a transaction: nothing lost.`,
  );
}

async function killDuringRestores(random, rounds) {
  const { root } = phoneStorage;
  const backups = {};
  const shops = {};
  for (const language of ['en', 'ur']) {
    const out = phoneStorage.path(`${language}.db`);
    await writeSampleBackup({
      out,
      language,
      seed: random.between(0, 1e9),
      customers: 40,
      orders: 200,
      photos: 20,
    });
    phoneStorage.use(root);
    await withRegister((register) => restoreFrom(register, out));
    const dump = await withRegister((register) => register.query(dumpRegister));
    backups[dump.shop[0].name] = pathToFileURL(out).href;
    shops[dump.shop[0].name] = dump;
  }
  for (let round = 0; round < rounds; round += 1) {
    const last = (await runAndKill(random, { job: 'restores', backups }, 200)).pop();
    await withRegister(async (register) => {
      const dump = await register.query(dumpRegister);
      const { name } = dump.shop[0];
      assert.deepEqual(dump, shops[name], 'The register is neither of the two shops');
      if (last.restored) assert.equal(name, last.restored, 'An acknowledged restore is missing');
      const copies = await listEarlierCopies();
      const other = copies.find(({ summary }) => summary.shopName !== name);
      await restoreFrom(register, pathOf(placeOfCopy(other.number)));
      const back = await register.query(dumpRegister);
      assert.deepEqual(back, shops[other.summary.shopName], 'The replaced data did not come back');
      for (const copy of copies) await deleteCopy(copy);
    });
  }
  console.log(`${rounds} kills during restores: always one whole shop, and the other kept.`);
}

const FORMAT_1 = path.join(__dirname, '../test/fixtures/version1-worked');

async function killDuringMigrations(random, rounds) {
  const { root } = phoneStorage;
  function freshFormat1() {
    fs.rmSync(root, { recursive: true });
    phoneStorage.use(root);
    fs.cpSync(FORMAT_1, phoneStorage.path('documents'), { recursive: true });
  }
  async function dumpOf(register) {
    const found = {
      version: await register.query(versionOf),
      dump: await register.query(dumpRegister),
    };
    await register.close();
    return found;
  }
  const migrated = async () => dumpOf(await openRegister({ migrations: WITH_REBUILD }));
  freshFormat1();
  const before = await dumpOf(connectRegister());
  const after = await migrated();
  let unfinished = 0;
  for (let round = 0; round < rounds; round += 1) {
    freshFormat1();
    await runAndKill(random, { job: 'migration' }, 120);
    const found = await dumpOf(connectRegister());
    if (found.version === 1) {
      unfinished += 1;
      assert.deepEqual(found, before, 'Format 1 is not whole');
    }
    assert.deepEqual(await migrated(), after, 'The next start did not finish the migration');
    assert.equal((await listEarlierCopies())[0].reason, 'upgrade');
  }
  console.log(
    `${rounds} kills during migrations, ${unfinished} of them before the commit: nothing lost.`,
  );
}

async function main() {
  const options = {
    rounds: { type: 'string', default: '200' },
    seed: { type: 'string', default: String(Date.now() % 1e9) },
  };
  const { rounds, seed } = parseArgs({ options }).values;
  console.log(`Seed ${seed}`);
  const random = seededRandom(Number(seed));
  for (const scenario of [killDuringWrites, killDuringRestores, killDuringMigrations]) {
    const root = phoneStorage.use();
    await scenario(random, Number(rounds));
    fs.rmSync(root, { recursive: true });
  }
}

main();
