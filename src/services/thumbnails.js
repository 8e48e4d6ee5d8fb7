import { PHOTO_FOLDER, THUMBNAIL_FOLDER } from '../rules/photos';
import { oneAtATime } from '../utils/oneAtATime';
import { fileSize, fileUri, releaseUri } from './device/files';
import { storeShrunk } from './device/pictures';

// Sharp at 96 points on a cheap phone's screen.
const SIDE = 192;

const enqueue = oneAtATime();

async function makeThumbnail(name) {
  if (await fileSize(THUMBNAIL_FOLDER, name)) return;
  const photo = await fileUri(PHOTO_FOLDER, name);
  if (photo)
    await storeShrunk(photo, SIDE, [THUMBNAIL_FOLDER, name]).finally(() => releaseUri(photo));
}

/** A thumbnail is made when it is first shown, and is in no backup. */
export const thumbnailUri = async (name) =>
  (await fileUri(THUMBNAIL_FOLDER, name)) ??
  enqueue(() => makeThumbnail(name)).then(() => fileUri(THUMBNAIL_FOLDER, name));
