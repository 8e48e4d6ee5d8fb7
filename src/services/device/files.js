import { Directory, File, FileMode, Paths } from 'expo-file-system';

// Records hold names, never paths: iOS moves the documents folder when the app updates.
export function folderAt(folder) {
  const directory = new Directory(Paths.document, folder);
  directory.create({ idempotent: true });
  return directory;
}

export const fileAt = (folder, name) => new File(folderAt(folder), name);

/** An address that an image can show, or null for a missing file. */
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

/** Streams what `fill(write)` writes into a new file. */
export async function writeInPieces(folder, name, fill) {
  const file = fileAt(folder, name);
  file.create({ overwrite: true });
  const handle = file.open(FileMode.WriteOnly);
  try {
    await fill((piece) => handle.writeBytes(piece));
  } finally {
    handle.close();
  }
}

export const copyFile = (from, to) => fileAt(...from).copy(fileAt(...to));

export const moveFile = (from, to) => fileAt(...from).move(fileAt(...to), { overwrite: true });

/** 0 for a missing file. */
export const fileSize = async (folder, name) => fileAt(folder, name).size ?? 0;

export const freeSpace = async () => Paths.availableDiskSpace;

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

/** What `openReader` takes: on a phone, an address. */
export const sourceAt = fileUri;

/** Reads any part of a file, without the rest. */
export async function openReader(uri) {
  const file = new File(uri);
  const handle = file.open(FileMode.ReadOnly);
  return {
    size: file.size,
    async read(offset, length) {
      handle.offset = offset;
      return handle.readBytes(length);
    },
    close: () => handle.close(),
  };
}

/**
 * An address that can be read for as long as it takes. Android closes another app's file under its
 * handle at the next garbage collection, so that one is copied to `place`, off the JavaScript thread.
 */
export async function steadySource(uri, place) {
  if (!uri.startsWith('content:')) return uri;
  await new File(uri).copy(fileAt(...place));
  return fileAt(...place).uri;
}

/** A phone's addresses hold nothing. */
export function releaseUri() {}
