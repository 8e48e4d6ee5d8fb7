import { Problem } from './problems';
import { optional } from './text';

export const PHOTO_FOLDER = 'photos';

export const THUMBNAIL_FOLDER = 'thumbnails';

/** The only shape a photo's name has, so that no name can point outside the photo folder. */
export const isPhotoName = (name) => /^[0-9a-f-]{36}\.jpg$/.test(name);

export const parsePhotoName = optional((name) => {
  if (!isPhotoName(name)) throw new Problem('photoFailed');
  return name;
});

/** A JPEG closes with FF D9, which a file that was cut short lacks. */
export function isWholePhoto(bytes) {
  const tail = bytes?.subarray(-64) ?? [];
  return tail.some((byte, index) => byte === 0xff && tail[index + 1] === 0xd9);
}
