import { lightFormat } from 'date-fns/lightFormat';
import { dayOf, daysBetween } from '../../utils/days';
import { during, paced } from '../../utils/pacing';
import { scratchFile } from '../database/scratch';
import { deleteFile, fileSize, steadySource } from '../device/files';
import { readJson, replaceJson } from '../device/jsonFiles';
import { copyOutside, deleteOutside, requireOutsideFolder } from '../device/outsideFolder';
import { backupStem, noteBackedUp } from './backUp';
import { holdsSameWork, summaryOf } from './summary';
import { inTurn } from './turns';
import { verifyWritten, writeBackup } from './writeBackup';

// Not in the register: the folder is this phone's, and a backup must not bring its list of files.
const FILE = ['device', 'backupFolder.json'];
const KEPT_FILES = 3;
const WEEKLY_ABOVE_BYTES = 100 * 2 ** 20;

/** Null, or the folder's `uri` and `name`, the files `written` there, the `last` one and `hasFailed`. */
export const getBackupFolder = () => readJson(...FILE);

const storeFolder = (folder) => replaceJson(...FILE, folder);

/** After a restore the folder's files are another register's, and so are never pruned. */
export async function disownFolderFiles() {
  const folder = await getBackupFolder();
  if (folder) await storeFolder({ ...folder, written: [], last: null });
}

async function copyChecked(place, parts, folder, onProgress) {
  const uri = await copyOutside(place, folder.uri);
  // The file that was copied is done with, and its room is needed to read the copy back.
  await deleteFile(...place);
  try {
    await verifyWritten(await steadySource(uri, place), parts, onProgress);
    return uri;
  } catch (error) {
    await deleteOutside(uri);
    throw error;
  }
}

async function backUpTo(register, folder, onProgress) {
  const progress = paced(onProgress);
  const now = register.now();
  const file = scratchFile(`${backupStem(now)}-${lightFormat(now, 'HHmmss')}.db`);
  try {
    const options = { isFull: true, onProgress: during(progress, 0, 0.7) };
    const { summary, parts, missingPhotos } = await writeBackup(register, file.place, options);
    const last = { ...summary, missingPhotos, size: await fileSize(...file.place) };
    const uri = await copyChecked(file.place, parts, folder, during(progress, 0.7, 1));
    const written = [uri, ...folder.written];
    await storeFolder({ ...folder, written: written.slice(0, KEPT_FILES), last, hasFailed: false });
    await register.transact((tx) => noteBackedUp(tx, summary));
    for (const old of written.slice(KEPT_FILES)) await deleteOutside(old).catch(console.warn);
    return last;
  } finally {
    await file.discard();
  }
}

/** A picked folder is taken into use only once a first backup has arrived there. */
export const adoptBackupFolder = (register, picked, onProgress) =>
  inTurn(async () => {
    const before = await getBackupFolder();
    const written = before?.uri === picked.uri ? before.written : [];
    return backUpTo(register, { ...picked, written }, onProgress);
  });

export const forgetBackupFolder = () => inTurn(() => deleteFile(...FILE));

function isDue(last, current, now) {
  const days = Math.abs(daysBetween(dayOf(last.createdAt), dayOf(now)));
  return !holdsSameWork(last, current) && days >= (last.size > WEEKLY_ABOVE_BYTES ? 7 : 1);
}

export async function backUpToFolderIfDue(register, onProgress) {
  const folder = await getBackupFolder();
  if (!folder) return;
  if (folder.last && !isDue(folder.last, await register.query(summaryOf), register.now())) return;
  try {
    // A card that has been taken out is found before any work is done for it.
    await requireOutsideFolder(folder.uri);
    await backUpTo(register, folder, onProgress);
  } catch (error) {
    await storeFolder({ ...folder, hasFailed: true });
    throw error;
  }
}
