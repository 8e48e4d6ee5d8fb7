import { randomUUID } from 'expo-crypto';
import { PHOTO_FOLDER, THUMBNAIL_FOLDER } from '../../rules/photos';
import { listKeptPhotos } from '../backup/copyShelf';
import { deleteFile, listFiles } from '../device/files';

const PHOTOS_IN_USE = `
  SELECT photoUri FROM customer WHERE photoUri IS NOT NULL
  UNION ALL SELECT photoUri FROM orders WHERE photoUri IS NOT NULL
  UNION ALL SELECT atom FROM draft, json_tree(typed) WHERE key = 'photoUri' AND atom IS NOT NULL`;

// A new photo is on disk a moment before its form's draft names it.
const takenSinceStart = new Set();

/** Stores a picture under a new name, through `store(place)`, and resolves to that name. */
export async function addPhoto(store) {
  const name = `${randomUUID()}.jpg`;
  takenSinceStart.add(name);
  await store([PHOTO_FOLDER, name]);
  return name;
}

export const listPhotosInUse = async (sql) => [
  ...new Set((await sql.all(PHOTOS_IN_USE)).map((row) => row.photoUri)),
];

// While a backup is being written, the names of the photos to delete after it.
let postponed = null;

async function deleteUnlessKept(names) {
  postponed?.push(...names);
  if (postponed || names.length === 0) return;
  const kept = new Set(await listKeptPhotos());
  for (const name of names) {
    await deleteFile(THUMBNAIL_FOLDER, name);
    if (!kept.has(name)) await deleteFile(PHOTO_FOLDER, name);
  }
}

/** Deletes no photo until `task` has ended. A backup still needs those of a record deleted meanwhile. */
export async function keepingPhotos(task) {
  const names = (postponed = []);
  try {
    return await task();
  } finally {
    postponed = null;
    await deleteUnlessKept(names).catch(console.warn);
  }
}

/** After the commit, deletes each of these photos that no record or draft shows any more. */
export function releasePhotos({ sql, afterCommit }, names) {
  afterCommit(async () => {
    const unused = [];
    for (const name of names.filter(Boolean)) {
      const use = await sql.first(`SELECT 1 FROM (${PHOTOS_IN_USE}) WHERE photoUri = $name`, {
        name,
      });
      if (!use) unused.push(name);
    }
    await deleteUnlessKept(unused);
  });
}

/** Deletes every photo that nothing shows. */
export async function sweepPhotos(sql) {
  const inUse = new Set(await listPhotosInUse(sql));
  const names = await listFiles(PHOTO_FOLDER);
  await deleteUnlessKept(names.filter((name) => !inUse.has(name) && !takenSinceStart.has(name)));
}
