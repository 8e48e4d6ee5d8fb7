async function folderAt(folder) {
  return (await navigator.storage.getDirectory()).getDirectoryHandle(folder, { create: true });
}

function nullIfMissing(error) {
  if (error.name !== 'NotFoundError') throw error;
  return null;
}

async function blobAt(folder, name) {
  const handle = await (await folderAt(folder)).getFileHandle(name).catch(nullIfMissing);
  return handle && handle.getFile();
}

const blobFrom = async (uri) => (await fetch(uri)).blob();

export async function fileUri(folder, name) {
  const blob = await blobAt(folder, name);
  return blob && URL.createObjectURL(blob);
}

export async function readFile(folder, name) {
  const blob = await blobAt(folder, name);
  return blob && new Uint8Array(await blob.arrayBuffer());
}

export const readText = async (folder, name) => (await blobAt(folder, name))?.text() ?? null;

export async function writeFile(folder, name, contents) {
  const handle = await (await folderAt(folder)).getFileHandle(name, { create: true });
  const stream = await handle.createWritable();
  await stream.write(contents);
  await stream.close();
}

export const adoptFile = async (uri, folder, name) => writeFile(folder, name, await blobFrom(uri));

export const discardPicked = async (uri) => URL.revokeObjectURL(uri);

export const deleteFile = async (folder, name) =>
  (await folderAt(folder)).removeEntry(name).catch(nullIfMissing);

export const listFiles = async (folder) => Array.fromAsync((await folderAt(folder)).keys());

export async function peekFile(uri, length) {
  const blob = await blobFrom(uri);
  return { size: blob.size, head: new Uint8Array(await blob.slice(0, length).arrayBuffer()) };
}
