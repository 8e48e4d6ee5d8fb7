// A folder that the tailor picks, such as one on a memory card. Its files outlive the app.
import { Directory, File } from 'expo-file-system';
import { Problem } from '../../rules/problems';
import { fileAt } from './files';

/** Resolves to the folder's `uri` and `name`, or to null if none was picked. */
export async function pickOutsideFolder() {
  try {
    const { uri, name } = await Directory.pickDirectoryAsync();
    return { uri, name: name.replace(/^primary:/, '') };
  } catch (error) {
    if (error.code === 'ERR_PICKER_CANCELLED') return null;
    throw error;
  }
}

export async function requireOutsideFolder(uri) {
  if (!new Directory(uri).exists) throw new Problem('folderLost');
}

export async function deleteOutside(uri) {
  const file = new File(uri);
  if (file.exists) file.delete();
}

/** Copies a file of the app's into the folder, and resolves to its address there. */
export async function copyOutside(place, folderUri) {
  const folder = new Directory(folderUri);
  const before = new Set(folder.list().map(({ uri }) => uri));
  // The copy does not say where it went, and a provider may give it an address without its name.
  const added = () => folder.list().filter(({ uri }) => !before.has(uri));
  const isNamed = ({ name }) => name.startsWith(place[1]);
  try {
    await fileAt(...place).copy(folder);
  } catch (error) {
    added().find(isNamed)?.delete();
    throw error;
  }
  const files = added();
  const copy = files.length === 1 ? files[0] : files.find(isNamed);
  if (!copy) throw new Error('The copy is not in the folder');
  return copy.uri;
}
