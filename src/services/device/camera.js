import * as ImagePicker from 'expo-image-picker';
import { Problem } from '../../rules/problems';
import { addPhoto } from '../register/photos';
import { discardPicked } from './files';
import { clearPickerCache, newestInPickerCache, storeShrunk } from './pictures';

const LONGEST_SIDE = 1024;
const OPTIONS = { mediaTypes: ['images'] };

let openPicks = 0;

/** True while the camera or the gallery covers the app. */
export const isPickOpen = () => openPicks > 0;

/** Resolves to the new photo's name, or null if there is no picture. */
async function keep(uri) {
  if (!uri) return null;
  const name = await addPhoto((place) => storeShrunk(uri, LONGEST_SIDE, place));
  await discardPicked(uri);
  return name;
}

function nameRefusal(error) {
  // Android 9 and older ask for storage as well, once the camera is launched.
  throw error.code === 'ERR_USER_REJECTED_PERMISSIONS' ? new Problem('cameraDenied') : error;
}

async function pickWith(launch) {
  clearPickerCache();
  openPicks += 1;
  const { assets } = await launch(OPTIONS)
    .catch(nameRefusal)
    .finally(() => (openPicks -= 1));
  return keep(assets?.[0].uri);
}

export async function takePhoto() {
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  if (!granted) throw new Problem('cameraDenied');
  return pickWith(ImagePicker.launchCameraAsync);
}

/** The system's photo picker needs no permission. */
export const choosePhoto = () => pickWith(ImagePicker.launchImageLibraryAsync);

/** The photo that was being taken when Android killed the app. A kill leaves only the camera's file. */
export const recoverPhoto = async () => keep(newestInPickerCache());

/** For when the JavaScript that is waiting for a pick is about to end. */
export const abandonPicks = () => (openPicks = 0);
