import { PHOTO_FOLDER } from '../../rules/photos';
import { deleteFile, listFiles } from '../device/files';

const PHOTOS_IN_USE = ['customer', 'orders', 'draft']
  .map((table) => `SELECT photoUri FROM ${table} WHERE photoUri IS NOT NULL`)
  .join(' UNION ALL ');

export const listPhotosInUse = async (sql) => [
  ...new Set((await sql.all(PHOTOS_IN_USE)).map((row) => row.photoUri)),
];

/** After the commit, deletes each of these photos that no record or draft shows any more. */
export function releasePhotos(tx, names) {
  for (const name of names.filter(Boolean)) {
    tx.afterCommit(async () => {
      const use = await tx.sql.first(`SELECT 1 FROM (${PHOTOS_IN_USE}) WHERE photoUri = $name`, {
        name,
      });
      if (!use) await deleteFile(PHOTO_FOLDER, name);
    });
  }
}

/** Deletes every photo that nothing shows. Only safe while no form is open. */
export async function sweepPhotos(sql) {
  const inUse = new Set(await listPhotosInUse(sql));
  for (const name of await listFiles(PHOTO_FOLDER)) {
    if (!inUse.has(name)) await deleteFile(PHOTO_FOLDER, name);
  }
}
