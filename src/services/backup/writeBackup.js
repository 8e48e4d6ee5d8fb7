import { isWholePhoto, PHOTO_FOLDER } from '../../rules/photos';
import { Problem } from '../../rules/problems';
import { during } from '../../utils/pacing';
import { versionOf } from '../database/migrations';
import { copyDatabase, openScratch, scratchFile } from '../database/scratch';
import {
  fileSize,
  freeSpace,
  moveFile,
  openReader,
  readFile,
  sourceAt,
  writeInPieces,
} from '../device/files';
import { keepingPhotos, listPhotosInUse } from '../register/photos';
import { areRecordsWhole, isDamage } from './checkRecords';
import { checkHeader, checkSizes } from './header';
import { layoutOf } from './layouts';
import { mendRegister } from './mend';
import { checkPart, DIGEST_BYTES, streamPart, writePart } from './parts';
import { summaryOf } from './summary';

const recordBytesOf = async (sql) =>
  (
    await sql.first(
      'SELECT page_count * page_size AS bytes FROM pragma_page_count, pragma_page_size',
    )
  ).bytes;

async function measurePhotos(names, onProgress) {
  const photos = [];
  for (const name of names) {
    photos.push({ name, size: await fileSize(PHOTO_FOLDER, name) });
    await onProgress(0);
  }
  return photos.filter(({ size }) => size > 0);
}

async function requireRoom(recordBytes, photos) {
  const size = photos.reduce((sum, photo) => sum + photo.size + DIGEST_BYTES, recordBytes);
  checkSizes({ size, recordBytes });
  // The records are there twice for a moment.
  if (size + recordBytes > (await freeSpace())) throw new Problem('storageFull');
}

/** A checked copy of the records. The register waits only while its pages are copied. */
async function snapshot(register, { isFull, onProgress }) {
  await requireRoom(await register.query(recordBytesOf), []);
  const copy = await openScratch();
  try {
    await register.hold((_, live) => copy.hold((__, target) => copyDatabase(live, target)));
    const version = await copy.query(versionOf);
    const layout = layoutOf(version);
    await copy.hold((sql) => sql.exec(`DELETE FROM draft; ${layout.tables}`));
    const photoNames = await copy.query(listPhotosInUse);
    const photos = await measurePhotos(isFull ? photoNames : [], onProgress);
    await requireRoom(await copy.query(recordBytesOf), photos);
    if (!(await areRecordsWhole(copy, version, onProgress))) throw new Problem('registerDamaged');
    const summary = { ...(await copy.query(summaryOf)), createdAt: register.now() };
    await copy.transact(async ({ sql }) => {
      if (isFull) await sql.run('UPDATE registerState SET notBackedUpSince = NULL');
      await layout.seal(sql, { ...summary, photos });
    });
    return { copy, layout, summary, photos, photoNames };
  } catch (error) {
    await copy.discard();
    throw error;
  }
}

/** Resolves to the `parts` that were written, and to how many photos are whole. */
async function pack({ copy, layout, photos }, write, onProgress) {
  await onProgress(0);
  const records = await copy.openReader();
  const parts = [{ offset: 0, size: records.size }];
  const duringRecords = during(onProgress, 0, photos.length > 0 ? 0.2 : 1);
  await (
    layout.hasParts
      ? writePart(records, write, duringRecords)
      : streamPart(records, parts[0], write, duringRecords)
  ).finally(records.close);

  let wholePhotos = 0;
  // One at a time: a shop's photos do not fit in a cheap phone's memory.
  for (const { name, size } of photos) {
    const bytes = await readFile(PHOTO_FOLDER, name);
    if (bytes?.length !== size) throw new Error('A photo was deleted during the backup');
    if (isWholePhoto(bytes)) wholePhotos += 1;
    const read = async (offset, length) => bytes.subarray(offset, offset + length);
    await writePart({ size, read }, write);
    const last = parts[parts.length - 1];
    parts.push({ offset: last.offset + last.size + DIGEST_BYTES, size });
    await onProgress(0.2 + (0.8 * parts.length) / (photos.length + 1));
  }
  return { parts: layout.hasParts ? parts : [], wholePhotos };
}

/** Reads a file back. Its records were checked before their digest was taken. */
export async function verifyWritten(source, parts, onProgress) {
  await checkHeader(source);
  const reader = await openReader(source);
  try {
    for (const part of parts) {
      await checkPart(reader, part, undefined, (done) =>
        onProgress((part.offset + done * part.size) / reader.size),
      );
    }
  } finally {
    reader.close();
  }
}

async function writeChecked(register, place, { isFull, onProgress }) {
  const take = () => snapshot(register, { isFull, onProgress: during(onProgress, 0, 0.5) });
  const taken = await take().catch((error) =>
    isDamage(error) ? mendRegister(register).then(take) : Promise.reject(error),
  );
  const file = scratchFile();
  try {
    let packed;
    await writeInPieces(...file.place, async (write) => {
      packed = await pack(taken, write, during(onProgress, 0.5, 0.8));
    });
    await verifyWritten(await sourceAt(...file.place), packed.parts, during(onProgress, 0.8, 1));
    await moveFile(file.place, place);
    const { summary, photoNames } = taken;
    const missingPhotos = isFull ? photoNames.length - packed.wholePhotos : 0;
    return { summary, photoNames, missingPhotos, parts: packed.parts };
  } finally {
    await taken.copy.discard();
    await file.discard();
  }
}

/**
 * Writes the register to `place`, with its photos if `isFull`. Whatever was there stays until the
 * new file has passed Restore's checks. Damage that loses no row is mended on the way.
 */
export const writeBackup = (register, place, options) =>
  keepingPhotos(() => writeChecked(register, place, options));
