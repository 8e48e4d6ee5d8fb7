import { isWholePhoto, PHOTO_FOLDER } from '../../rules/photos';
import { during, paced } from '../../utils/pacing';
import { versionOf } from '../database/migrations';
import { REGISTER_FILE } from '../database/registerConnection';
import { copyDatabase } from '../database/scratch';
import { deleteStoredDatabase } from '../device/databaseFiles';
import { listFiles, readFile, writeFile } from '../device/files';
import { sweepPhotos } from '../register/photos';
import { getShop } from '../register/shop';
import { listSupportMessages } from '../register/supportMessages';
import { forEachPhoto } from './checkBackup';
import { isDamage } from './checkRecords';
import { setDamagedAside } from './copyShelf';
import { keepCopy, listEarlierCopies } from './earlierCopies';
import { disownFolderFiles } from './folderBackups';
import { isSameShop } from './summary';
import { inTurn } from './turns';

/** A photo never changes under its name, so one that is there and whole is the same photo. */
async function unpackPhoto(name, bytes) {
  if (!isWholePhoto(await readFile(PHOTO_FOLDER, name))) await writeFile(PHOTO_FOLDER, name, bytes);
}

/** Keeps what the register holds now. Resolves to false if it is past reading, and was set aside. */
async function keepCurrent(register, onProgress) {
  try {
    const hasShop = (await register.query(versionOf)) > 0 && (await register.query(getShop));
    if (hasShop) await keepCopy(register, 'restore', onProgress);
    return true;
  } catch (error) {
    if (!isDamage(error)) throw error;
    await register.whileClosed(() => setDamagedAside({ keepsPhotos: true }));
    return false;
  }
}

/** Order numbers that were handed out stay used, and messages belong to the phone. */
async function carryOver(sql, { summary, register }) {
  const orNothing = (find) => register.query(find).catch(() => []);
  const summaries = [
    ...(await listEarlierCopies()).map((card) => card.summary),
    ...(await orNothing((live) =>
      live.all('SELECT shop.createdAt AS shopSince, lastOrderNo FROM shop, registerState'),
    )),
  ];
  const numbers = summaries
    .filter((other) => isSameShop(other, summary))
    .map((other) => other.lastOrderNo);
  await sql.run('UPDATE registerState SET lastOrderNo = max(lastOrderNo, $used)', {
    used: Math.max(0, ...numbers),
  });
  for (const message of (await orNothing(listSupportMessages)).reverse()) {
    await sql.run(
      `INSERT INTO supportMessage (id, body, replyPhone, status, createdAt)
       VALUES ($id, $body, $replyPhone, $status, $createdAt)
       ON CONFLICT (id) DO UPDATE SET status = $status`,
      message,
    );
  }
}

async function swapIn(register, copy) {
  try {
    await register.hold((_, live) => copy.hold((__, source) => copyDatabase(source, live)));
  } finally {
    // Opening afresh plays back the journal of a swap that failed, and forgets the old schema.
    await register.whileClosed().catch(console.warn);
  }
}

/**
 * Replaces the register with a backup from `checkBackup`. Files are only added until the swap,
 * which is one SQLite transaction. Resolves to the `shop` and the number of `missingPhotos`.
 */
export const restoreBackup = (register, backup, onProgress) =>
  inTurn(async () => {
    const progress = paced(onProgress);
    const { copy, layout, summary, photoNames } = backup;
    try {
      await forEachPhoto(backup, during(progress, 0, 0.5), unpackPhoto);
      const present = new Set(await listFiles(PHOTO_FOLDER));
      const isReadable = await keepCurrent(register, (done) => onProgress?.(0.5 + done / 2));
      await copy.transact(async ({ sql }) => {
        await sql.exec('DROP TABLE backupInfo; DROP TABLE backupPhoto; DELETE FROM draft');
        await carryOver(sql, { summary, register });
      });
      if (!layout.hasParts) await copy.hold((sql) => sql.exec('VACUUM'));
      const shop = await copy.query(getShop);
      await disownFolderFiles();
      if (!isReadable) await register.whileClosed(() => deleteStoredDatabase(REGISTER_FILE));
      await swapIn(register, copy);
      return { shop, missingPhotos: photoNames.filter((name) => !present.has(name)).length };
    } finally {
      await register.query(sweepPhotos).catch(console.warn);
    }
  });
