import { isPhotoName } from '../../rules/photos';
import { Problem } from '../../rules/problems';
import { during, paced } from '../../utils/pacing';
import { bringUpToDate } from '../database/bringUpToDate';
import { openScratch, scratchFile } from '../database/scratch';
import { freeSpace, openReader, steadySource } from '../device/files';
import { listPhotosInUse } from '../register/photos';
import { areRecordsWhole, isDamage } from './checkRecords';
import { checkHeader } from './header';
import { layoutOf } from './layouts';
import { checkPart, streamPart } from './parts';
import { summaryOf } from './summary';

function damagedUnless(isWhole) {
  if (!isWhole) throw new Problem('backupDamaged');
}

/** Reads each photo of a backup against its checksum, and hands it to `visit(name, bytes)`. */
export async function forEachPhoto(backup, onProgress, visit = () => {}) {
  for (const [index, photo] of backup.photos.entries()) {
    const bytes = isPhotoName(photo.name) && (await backup.layout.readPhoto(backup, photo));
    damagedUnless(bytes);
    await visit(photo.name, bytes);
    await onProgress(index / backup.photos.length);
  }
}

async function checkContents({ reader, copy, layout }, { version, recordBytes }, onProgress) {
  damagedUnless(await areRecordsWhole(copy, version, during(onProgress, 0.1, 0.5)));
  damagedUnless(await copy.query(layout.isSealed));
  const photos = await copy.query((sql) => layout.listPhotos(sql, recordBytes));
  await forEachPhoto({ reader, copy, layout, photos }, during(onProgress, 0.5, 0.9));
  await bringUpToDate(copy, { onProgress: during(onProgress, 0.9, 1) });
  const { createdAt } = await copy.query((sql) => sql.first('SELECT createdAt FROM backupInfo'));
  const summary = { ...(await copy.query(summaryOf)), createdAt };
  return { photos, summary, photoNames: await copy.query(listPhotosInUse) };
}

/**
 * Checks the whole of a backup, and brings a copy of its records up to date. The caller hands the
 * result to `restoreBackup` or not, and then calls its `close`. `onProgress` may throw to cancel.
 */
export async function checkBackup(source, onProgress) {
  const progress = paced(onProgress);
  const header = await checkHeader(source);
  if (header.size + header.recordBytes > (await freeSpace())) throw new Problem('storageFull');
  const layout = layoutOf(header.version);
  const staged = scratchFile();
  let reader, copy;
  async function close() {
    reader?.close();
    await copy?.discard();
    await staged.discard().catch(console.warn);
  }
  try {
    reader = await openReader(await steadySource(source, staged.place));
    const records = { offset: 0, size: header.recordBytes };
    const load = layout.hasParts ? checkPart : streamPart;
    const fill = (write) => load(reader, records, write, during(progress, 0, 0.1));
    copy = await openScratch({ size: records.size, fill });
    const backup = { reader, copy, layout };
    return { ...backup, ...(await checkContents(backup, header, progress)), close };
  } catch (error) {
    await close();
    throw isDamage(error) ? new Problem('backupDamaged') : error;
  }
}
