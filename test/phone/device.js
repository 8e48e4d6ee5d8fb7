// What the mocked modules answer on a working phone.
import { Asset } from 'expo-asset';
import { Image } from 'expo-image';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { getCalendars, getLocales } from 'expo-localization';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { AppState, I18nManager, Linking } from 'react-native';
import { phoneStorage } from '../../scripts/node/phoneStorage';
import { JPEG_END } from '../support/shop';

export function cacheFile(contents) {
  const file = phoneStorage.path('cache', randomUUID());
  fs.writeFileSync(file, contents);
  return pathToFileURL(file).href;
}

export const contentsOf = (uri) => fs.readFileSync(fileURLToPath(uri), 'utf8');

/** A picture here is a file that holds its size, and ends as a JPEG does. */
const picture = (facts) => Buffer.concat([Buffer.from(JSON.stringify(facts)), JPEG_END]);

export const factsOf = (uri) => JSON.parse(contentsOf(uri).slice(0, -JPEG_END.length));

/** Leaves a photo where the camera writes it. The picker reports a size of 0, as real ones may. */
export function pickedPhoto(size) {
  fs.mkdirSync(phoneStorage.path('cache', 'ImagePicker'), { recursive: true });
  const file = phoneStorage.path('cache', 'ImagePicker', randomUUID());
  fs.writeFileSync(file, picture(size));
  return { assets: [{ uri: pathToFileURL(file).href, width: 0, height: 0 }] };
}

/** Glide's centerInside: it fits the picture in the box, and never enlarges. */
async function loadImage({ uri }, { maxWidth = Infinity, maxHeight = Infinity } = {}) {
  const { width, height } = factsOf(uri);
  const scale = Math.min(1, maxWidth / width, maxHeight / height);
  return { width: width * scale, height: height * scale, release() {} };
}

function manipulate(source) {
  const { width, height } = typeof source === 'string' ? factsOf(source) : source;
  // An address is decoded whole, at four bytes a pixel, and Android refuses a bitmap over 100 MB.
  if (width * height * 4 > 100e6) throw new Error('OutOfMemoryError');
  const saveAsync = async ({ format }) => ({ uri: cacheFile(picture({ width, height, format })) });
  return { renderAsync: async () => ({ width, height, saveAsync, release() {} }), release() {} };
}

/** Tells the app that it has come to the front, or gone behind another. */
export const setAppState = (state) =>
  AppState.addEventListener.mock.calls.forEach(([, listener], call) => {
    const { remove } = AppState.addEventListener.mock.results[call].value;
    if (remove.mock.calls.length === 0) listener(state);
  });

const direction = { allowed: true, forced: false };

/** As on a phone, I18nManager's settings take effect only when the app starts. */
export function settleDirection() {
  const isRTL = direction.forced || (direction.allowed && getLocales()[0].languageCode === 'ur');
  jest.spyOn(I18nManager, 'getConstants').mockReturnValue({ isRTL });
}

export function resetDevice() {
  jest.clearAllMocks();
  Object.assign(direction, { allowed: true, forced: false });
  jest
    .spyOn(I18nManager, 'allowRTL')
    .mockImplementation((allowed) => (direction.allowed = allowed));
  jest.spyOn(I18nManager, 'forceRTL').mockImplementation((forced) => (direction.forced = forced));
  getLocales.mockReturnValue([{ languageCode: 'en' }]);
  getCalendars.mockReturnValue([{ timeZone: 'Asia/Karachi' }]);
  // An asset is downloaded once, and from then on answers with the path that it remembers.
  const font = {
    async downloadAsync() {
      if (!font.downloaded) Object.assign(font, { downloaded: true, localUri: cacheFile('font') });
      return font;
    },
  };
  Asset.fromModule.mockReturnValue(font);
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  ImagePicker.launchCameraAsync.mockImplementation(async () =>
    pickedPhoto({ width: 8160, height: 6120 }),
  );
  Image.loadAsync.mockImplementation(loadImage);
  ImageManipulator.manipulate.mockImplementation(manipulate);
  printToFileAsync.mockImplementation(async ({ html, base64 }) => ({
    uri: cacheFile(html),
    base64: base64 ? Buffer.from(html).toString('base64') : undefined,
  }));
  shareAsync.mockResolvedValue();
  Linking.openURL.mockResolvedValue();
}
