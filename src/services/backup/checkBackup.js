import { openDatabaseAsync } from 'expo-sqlite';
import { isPhotoName } from '../../rules/photos';
import { asProblem, Problem } from '../../rules/problems';
import { connect } from '../database/connection';
import { migrate } from '../database/migrations';
import { openDatabaseCopy } from '../device/databaseFiles';
import { listPhotosInUse } from '../register/photos';
import { emptyFolder, INCOMING_FOLDER } from './folders';
import { BACKUP_TABLES, checkHeader, photoChecksum, recordsChecksum } from './format';

async function schemaOf(sql) {
  const entries = await sql.all('SELECT name, sql FROM sqlite_master ORDER BY name');
  return entries.map((entry) => `${entry.name} ${entry.sql}`.replace(/\s+/g, ' ')).join('\n');
}

async function expectedSchema(version) {
  const blank = connect(() => openDatabaseAsync(':memory:', { useNewConnection: true }));
  try {
    await migrate(blank, 0, version);
    await blank.hold((sql) => sql.exec(BACKUP_TABLES));
    return await blank.query(schemaOf);
  } finally {
    await blank.close();
  }
}

function damagedUnless(isSound) {
  if (!isSound) throw new Problem('backupDamaged');
}

export async function forEachPhoto(sql, onProgress, visit) {
  const photos = await sql.all('SELECT name FROM backupPhoto');
  for (const [index, { name }] of photos.entries()) {
    await visit(await sql.first('SELECT * FROM backupPhoto WHERE name = $name', { name }));
    onProgress((index + 1) / photos.length);
  }
}

async function checkContents(sql, schema, onProgress) {
  // First, so that no trigger or view from a stranger's file ever runs.
  const found = await schemaOf(sql);
  if (!/backup(Info|Photo)/.test(found)) throw new Problem('notBackup');
  damagedUnless(found === schema);
  damagedUnless((await sql.first('PRAGMA integrity_check(1)')).integrity_check === 'ok');
  damagedUnless((await sql.first('PRAGMA foreign_key_check')) === null);
  const info = await sql.first('SELECT * FROM backupInfo');
  damagedUnless(info.checksum === (await recordsChecksum(sql)));
  damagedUnless((await listPhotosInUse(sql)).every(isPhotoName));
  await forEachPhoto(sql, onProgress, async ({ name, checksum, bytes }) => {
    damagedUnless(isPhotoName(name) && checksum === (await photoChecksum(bytes)));
  });
  const summary = await sql.first(
    `SELECT name AS shopName, (SELECT count(*) FROM customer) AS customers,
       (SELECT count(*) FROM orders) AS orders, (SELECT count(*) FROM backupPhoto) AS photos FROM shop`,
  );
  damagedUnless(summary);
  return { ...summary, createdAt: info.createdAt };
}

/**
 * Checks the whole of a backup, on a copy. Resolves to its `summary` and the open `copy`, which the
 * caller hands to `restoreBackup` or not, and then closes with `close`.
 */
export async function checkBackup(uri, onProgress = () => {}) {
  const version = await checkHeader(uri);
  const schema = await expectedSchema(version);
  await emptyFolder(INCOMING_FOLDER);
  const handle = await openDatabaseCopy(uri, INCOMING_FOLDER, 'incoming.db');
  const copy = connect(() => handle);
  const close = () =>
    copy
      .close()
      .then(() => emptyFolder(INCOMING_FOLDER))
      .catch(console.warn);
  try {
    const summary = await copy.query((sql) => checkContents(sql, schema, onProgress));
    return { summary, version, copy, close };
  } catch (error) {
    await close();
    throw asProblem(error, 'backupDamaged');
  }
}
