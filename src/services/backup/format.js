import { CryptoDigestAlgorithm, digest, digestStringAsync } from 'expo-crypto';
import { Problem } from '../../rules/problems';
import { APPLICATION_ID, FORMAT_VERSION } from '../database/migrations';
import { MAX_BACKUP_GB } from '../device/databaseFiles';
import { peekFile } from '../device/files';

const { SHA256 } = CryptoDigestAlgorithm;

/** A backup is a copy of the register with these two tables added. */
export const BACKUP_TABLES = `
CREATE TABLE backupInfo (createdAt INTEGER NOT NULL, checksum TEXT NOT NULL) STRICT;
CREATE TABLE backupPhoto (name TEXT PRIMARY KEY, checksum TEXT NOT NULL, bytes BLOB NOT NULL) STRICT;
`;

const HEADER = {
  length: 100,
  magic: 'SQLite format 3\0',
  pageSize: 16,
  pages: 28,
  version: 60,
  application: 68,
};

/** Judges a file by its size and SQLite header alone, and resolves to its format version. */
export async function checkHeader(uri) {
  const { size, head } = await peekFile(uri, HEADER.length);
  if (size === 0) throw new Problem('backupEmpty');
  if (size > MAX_BACKUP_GB * 2 ** 30) throw new Problem('backupTooLarge', { limit: MAX_BACKUP_GB });
  if (!HEADER.magic.startsWith(String.fromCharCode(...head.slice(0, HEADER.magic.length)))) {
    throw new Problem('notBackup');
  }
  if (size < HEADER.length) throw new Problem('backupCutOff');
  const view = new DataView(head.buffer, head.byteOffset);
  if (view.getUint32(HEADER.application) !== APPLICATION_ID) throw new Problem('notBackup');
  const version = view.getUint32(HEADER.version);
  if (version > FORMAT_VERSION) throw new Problem('backupNewer');
  if (size < view.getUint16(HEADER.pageSize) * view.getUint32(HEADER.pages))
    throw new Problem('backupCutOff');
  return version;
}

export async function photoChecksum(bytes) {
  const sum = new Uint8Array(await digest(SHA256, bytes));
  return [...sum].map((byte) => byte.toString(16).padStart(2, '0')).join('');
}

const ROWS_AT_A_TIME = 2000;

/**
 * SQLite's own check cannot see a changed digit in a measurement, so a backup carries a checksum
 * of every value outside itself and the photos' bytes, which have checksums of their own.
 */
export async function recordsChecksum(sql) {
  const tables = await sql.all(
    `SELECT name, (SELECT json_group_array(name) FROM pragma_table_info(tables.name)) AS columns
     FROM sqlite_master AS tables WHERE type = 'table' AND name <> 'backupInfo' ORDER BY name`,
  );
  let checksum = '';
  for (const { name, columns } of tables) {
    const line = JSON.parse(columns)
      .filter((column) => column !== 'bytes')
      .map((column) => `quote("${column}")`)
      .join(" || ',' || ");
    for (let after = 0; ;) {
      const { lines, last } = await sql.first(
        `SELECT group_concat(line, char(10)) AS lines, max(position) AS last
         FROM (SELECT rowid AS position, ${line} AS line FROM "${name}"
               WHERE rowid > $after ORDER BY rowid LIMIT ${ROWS_AT_A_TIME})`,
        { after },
      );
      if (last === null) break;
      checksum = await digestStringAsync(SHA256, `${checksum}\n${name}\n${lines}`);
      after = last;
    }
  }
  return checksum;
}
