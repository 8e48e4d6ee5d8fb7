// What the mocked modules answer on a working phone.
import { Asset } from 'expo-asset';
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

export function cacheFile(contents) {
  const file = phoneStorage.path('cache', randomUUID());
  fs.writeFileSync(file, contents);
  return pathToFileURL(file).href;
}

export const contentsOf = (uri) => fs.readFileSync(fileURLToPath(uri), 'utf8');

/** A picture here is a file that holds its size. The picker reports 0, as real ones may. */
export const pickedPhoto = (size) => ({
  assets: [{ uri: cacheFile(JSON.stringify(size)), width: 0, height: 0 }],
});

function manipulate(uri) {
  let size = JSON.parse(contentsOf(uri));
  return {
    resize({ width, height }) {
      size = {
        width: width ?? (size.width * height) / size.height,
        height: height ?? (size.height * width) / size.width,
      };
    },
    renderAsync: async () => ({
      ...size,
      release() {},
      saveAsync: async ({ format }) => ({ uri: cacheFile(JSON.stringify({ ...size, format })) }),
    }),
    release() {},
  };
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
  Asset.fromModule.mockReturnValue({
    downloadAsync: async () => ({ localUri: cacheFile('font') }),
  });
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  ImagePicker.launchCameraAsync.mockImplementation(async () =>
    pickedPhoto({ width: 4000, height: 3000 }),
  );
  ImagePicker.getPendingResultAsync.mockResolvedValue(null);
  ImageManipulator.manipulate.mockImplementation(manipulate);
  printToFileAsync.mockImplementation(async ({ html }) => ({ uri: cacheFile(html) }));
  shareAsync.mockResolvedValue();
  Linking.openURL.mockResolvedValue();
}
