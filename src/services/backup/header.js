import { Problem } from '../../rules/problems';
import { APPLICATION_ID, FORMAT_VERSION } from '../database/migrations';
import { MAX_DATABASE_GB } from '../device/databaseFiles';
import { openReader } from '../device/files';

const MAX_BACKUP_GB = 8;

const HEADER = {
  length: 100,
  magic: 'SQLite format 3\0',
  pageSize: 16,
  pages: 28,
  version: 60,
  application: 68,
};

export function checkSizes({ size, recordBytes }) {
  if (size > MAX_BACKUP_GB * 2 ** 30) throw new Problem('backupTooLarge', { limit: MAX_BACKUP_GB });
  if (recordBytes > MAX_DATABASE_GB * 2 ** 30)
    throw new Problem('backupTooLarge', { limit: MAX_DATABASE_GB });
}

/** Judges a file by its size and SQLite header alone. Resolves to its `version` and its sizes. */
export async function checkHeader(source) {
  const reader = await openReader(source);
  const { size } = reader;
  const head = await reader.read(0, Math.min(size, HEADER.length)).finally(reader.close);
  if (size === 0) throw new Problem('backupEmpty');
  if (!HEADER.magic.startsWith(String.fromCharCode(...head.slice(0, HEADER.magic.length))))
    throw new Problem('notBackup');
  if (size < HEADER.length) throw new Problem('backupCutOff');
  const view = new DataView(head.buffer, head.byteOffset);
  const version = view.getUint32(HEADER.version);
  if (view.getUint32(HEADER.application) !== APPLICATION_ID || version === 0)
    throw new Problem('notBackup');
  if (version > FORMAT_VERSION) throw new Problem('backupNewer');
  const recordBytes = view.getUint16(HEADER.pageSize) * view.getUint32(HEADER.pages);
  checkSizes({ size, recordBytes });
  if (size < recordBytes) throw new Problem('backupCutOff');
  return { version, size, recordBytes };
}
