import { getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';
import { discardPicked } from './files';

/** Resolves to a `source` for `openReader` and the function that lets go of it, or to null. */
export async function pickFile() {
  const { assets } = await getDocumentAsync({
    // Any type, because chat apps rename what they carry.
    type: '*/*',
    // Left on, Android copies on the UI thread, and a browser reads the whole file into a string.
    copyToCacheDirectory: Platform.OS === 'ios',
    base64: false,
  });
  if (!assets) return null;
  const [{ uri, file }] = assets;
  return { source: file ?? uri, release: () => discardPicked(uri) };
}
