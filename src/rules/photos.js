import { Problem } from './problems';
import { optional } from './text';

export const PHOTO_FOLDER = 'photos';

/** The only shape a photo's name has, so that no name can point outside the photo folder. */
export const isPhotoName = (name) => /^[0-9a-f-]{36}\.jpg$/.test(name);

export const parsePhotoName = optional((name) => {
  if (!isPhotoName(name)) throw new Problem('photoFailed');
  return name;
});
