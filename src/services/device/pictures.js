import { Directory, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { adoptFile } from './files';

/** Stores a picture as a JPEG of at most `side` pixels a side. A smaller one is not enlarged. */
export async function storeShrunk(uri, side, place) {
  // Decoded near its final size. The manipulator would decode all 200 MB of a 50-megapixel photo.
  const loaded = await Image.loadAsync({ uri }, { maxWidth: side, maxHeight: side });
  const context = ImageManipulator.manipulate(loaded);
  const image = await context.renderAsync();
  const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.75 });
  for (const shared of [image, context, loaded]) shared.release();
  await adoptFile(saved.uri, ...place);
  // Loading leaves a copy there, which would outlive the photo's record.
  await Image.clearDiskCache();
}

function pickerFiles() {
  const folder = new Directory(Paths.cache, 'ImagePicker');
  return folder.exists ? folder.list() : [];
}

export const clearPickerCache = () => pickerFiles().forEach((file) => file.delete());

/** The picker makes the camera's file before it opens the camera, so an empty one is no photo. */
export const newestInPickerCache = () =>
  pickerFiles()
    .filter((file) => file.size > 0)
    .sort((first, second) => second.modificationTime - first.modificationTime)[0]?.uri;
