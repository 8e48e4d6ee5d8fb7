import { layout1 } from './layout1';
import { checkPart, DIGEST_BYTES } from './parts';

/** The records as an SQLite file, then each photo that `backupPhoto` lists. */
const layout2 = {
  tables: `
    CREATE TABLE backupInfo (createdAt INTEGER NOT NULL) STRICT;
    CREATE TABLE backupPhoto (name TEXT NOT NULL, size INTEGER NOT NULL CHECK (size > 0)) STRICT;`,
  hasParts: true,
  async seal(sql, { createdAt, photos }) {
    await sql.insert('backupInfo', { createdAt });
    await sql.run(
      "INSERT INTO backupPhoto SELECT value ->> 'name', value ->> 'size' FROM json_each($photos)",
      { photos: JSON.stringify(photos) },
    );
  },
  isSealed: async (sql) => (await sql.first('SELECT 1 FROM backupInfo')) !== null,
  listPhotos: (sql, recordBytes) =>
    sql.all(
      `SELECT name, size, $recordBytes - size + sum(size + ${DIGEST_BYTES}) OVER (ORDER BY rowid) AS offset
       FROM backupPhoto`,
      { recordBytes },
    ),
  async readPhoto({ reader }, part) {
    const pieces = [];
    await checkPart(reader, part, (piece) => pieces.push(piece));
    return pieces.length === 1 ? pieces[0] : reader.read(part.offset, part.size);
  },
};

/** How a backup of each format version is laid out. */
export const layoutOf = (version) => (version === 1 ? layout1 : layout2);
