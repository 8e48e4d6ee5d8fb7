// Released, and so frozen. A format 1 backup is one SQLite file, with its photos in a table.
import { CryptoDigestAlgorithm, digest, digestStringAsync } from 'expo-crypto';

const { SHA256 } = CryptoDigestAlgorithm;

const TABLES = `
CREATE TABLE backupInfo (createdAt INTEGER NOT NULL, checksum TEXT NOT NULL) STRICT;
CREATE TABLE backupPhoto (name TEXT PRIMARY KEY, checksum TEXT NOT NULL, bytes BLOB NOT NULL) STRICT;
`;

async function photoChecksum(bytes) {
  const sum = new Uint8Array(await digest(SHA256, bytes));
  return [...sum].map((byte) => byte.toString(16).padStart(2, '0')).join('');
}

const ROWS_AT_A_TIME = 2000;

/** Of every value outside itself and the photos' bytes, which have checksums of their own. */
async function recordsChecksum(sql) {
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

export const layout1 = {
  tables: TABLES,
  hasParts: false,
  seal: async (sql, { createdAt }) =>
    sql.insert('backupInfo', { createdAt, checksum: await recordsChecksum(sql) }),
  isSealed: async (sql) =>
    (await sql.first('SELECT checksum FROM backupInfo'))?.checksum === (await recordsChecksum(sql)),
  listPhotos: (sql) => sql.all('SELECT name FROM backupPhoto'),
  /** Null if the photo is damaged. */
  async readPhoto({ copy }, { name }) {
    const { checksum, bytes } = await copy.query((sql) =>
      sql.first('SELECT checksum, bytes FROM backupPhoto WHERE name = $name', { name }),
    );
    return checksum === (await photoChecksum(bytes)) ? bytes : null;
  },
};
