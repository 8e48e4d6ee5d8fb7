import { randomUUID } from 'expo-crypto';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { PHOTO_FOLDER } from '../../rules/photos';
import { Problem } from '../../rules/problems';
import { adoptFile, discardPicked } from './files';

const LONGEST_SIDE = 1024;
const OPTIONS = { mediaTypes: ['images'] };

async function shrunkJpeg(uri) {
  const context = ImageManipulator.manipulate(uri);
  // The picker can report a size of 0, so the rendered image is measured instead.
  let image = await context.renderAsync();
  if (Math.max(image.width, image.height) > LONGEST_SIDE) {
    const full = image;
    context.resize(full.width >= full.height ? { width: LONGEST_SIDE } : { height: LONGEST_SIDE });
    image = await context.renderAsync();
    full.release();
  }
  const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.75 });
  image.release();
  context.release();
  return saved.uri;
}

/** Resolves to the new photo's name, or null if the user chose none. */
async function keepPicked(result) {
  const picked = result?.assets?.[0];
  if (!picked) return null;
  const name = `${randomUUID()}.jpg`;
  await adoptFile(await shrunkJpeg(picked.uri), PHOTO_FOLDER, name);
  await discardPicked(picked.uri);
  return name;
}

function nameRefusal(error) {
  // Android 9 and older ask for storage as well, once the camera is launched.
  throw error.code === 'ERR_USER_REJECTED_PERMISSIONS' ? new Problem('cameraDenied') : error;
}

export async function takePhoto() {
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  if (!granted) throw new Problem('cameraDenied');
  return keepPicked(await ImagePicker.launchCameraAsync(OPTIONS).catch(nameRefusal));
}

/** The system's photo picker needs no permission. */
export const choosePhoto = async () =>
  keepPicked(await ImagePicker.launchImageLibraryAsync(OPTIONS));

/** The photo that was being taken when Android killed the app, if there was one. */
export const recoverPhoto = async () => keepPicked(await ImagePicker.getPendingResultAsync());
