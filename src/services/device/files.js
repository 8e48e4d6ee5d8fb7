import { Directory, File, FileMode, Paths } from 'expo-file-system';

// Records hold names, never paths: iOS moves the documents folder when the app updates.
export function folderAt(folder) {
  const directory = new Directory(Paths.document, folder);
  directory.create({ idempotent: true });
  return directory;
}

export const fileAt = (folder, name) => new File(folderAt(folder), name);

/** An address that images and the other functions here can read, or null for a missing file. */
export async function fileUri(folder, name) {
  const file = fileAt(folder, name);
  return file.exists ? file.uri : null;
}

export async function readFile(folder, name) {
  const file = fileAt(folder, name);
  return file.exists ? file.bytes() : null;
}

export async function readText(folder, name) {
  const file = fileAt(folder, name);
  return file.exists ? file.text() : null;
}

export const writeFile = async (folder, name, contents) => fileAt(folder, name).write(contents);

/** Takes a temporary file that another module made into app storage. */
export const adoptFile = (uri, folder, name) =>
  new File(uri).move(fileAt(folder, name), { overwrite: true });

/** Deletes the copy that a picker left in the cache. */
export async function discardPicked(uri) {
  const file = new File(uri);
  if (file.uri.startsWith(Paths.cache.uri) && file.exists) file.delete();
}

export async function deleteFile(folder, name) {
  const file = fileAt(folder, name);
  if (file.exists) file.delete();
}

export const listFiles = async (folder) =>
  folderAt(folder)
    .list()
    .map((file) => file.name);

/** A file's size and first bytes, without reading the rest. */
export async function peekFile(uri, length) {
  const file = new File(uri);
  const handle = file.open(FileMode.ReadOnly);
  try {
    return { size: file.size, head: handle.readBytes(Math.min(length, file.size)) };
  } finally {
    handle.close();
  }
}
