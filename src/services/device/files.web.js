const folders = {};

export const folderAt = async (folder) =>
  (folders[folder] ??= await (
    await navigator.storage.getDirectory()
  ).getDirectoryHandle(folder, {
    create: true,
  }));

function nullIfMissing(error) {
  if (error.name !== 'NotFoundError') throw error;
  return null;
}

async function blobAt(folder, name) {
  const handle = await (await folderAt(folder)).getFileHandle(name).catch(nullIfMissing);
  return handle && handle.getFile();
}

export async function fileUri(folder, name) {
  const blob = await blobAt(folder, name);
  // A write that never finished leaves an empty file.
  return blob?.size ? URL.createObjectURL(blob) : null;
}

export async function readFile(folder, name) {
  const blob = await blobAt(folder, name);
  return blob && new Uint8Array(await blob.arrayBuffer());
}

export const readText = async (folder, name) => (await blobAt(folder, name))?.text() ?? null;

export async function writeInPieces(folder, name, fill) {
  const handle = await (await folderAt(folder)).getFileHandle(name, { create: true });
  const stream = await handle.createWritable();
  try {
    await fill((piece) => stream.write(piece));
    await stream.close();
  } catch (error) {
    await stream.abort().catch(() => {});
    throw error;
  }
}

export const writeFile = (folder, name, contents) =>
  writeInPieces(folder, name, (write) => write(contents));

export const copyFile = async (from, to) => writeFile(...to, await blobAt(...from));

export async function moveFile([fromFolder, fromName], [folder, name]) {
  const handle = await (await folderAt(fromFolder)).getFileHandle(fromName);
  await handle.move(await folderAt(folder), name);
}

export const fileSize = async (folder, name) => (await blobAt(folder, name))?.size ?? 0;

export async function freeSpace() {
  const { quota, usage } = await navigator.storage.estimate();
  return quota - usage;
}

export const releaseUri = (uri) => URL.revokeObjectURL(uri);

export const discardPicked = async (uri) => releaseUri(uri);

export const deleteFile = async (folder, name) =>
  (await folderAt(folder)).removeEntry(name).catch(nullIfMissing);

export const listFiles = async (folder) => Array.fromAsync((await folderAt(folder)).keys());

/** In a browser that is the file itself: fetching an address would copy all of it. */
export const sourceAt = blobAt;

export async function openReader(blob) {
  const read = async (offset, length) =>
    new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer());
  return { size: blob.size, read, close() {} };
}

export const steadySource = async (blob) => blob;
