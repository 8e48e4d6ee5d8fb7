import { moveFile, readText, writeFile } from './files';

/** Null for a file that is missing, or that a kill left unfinished. */
export const readJson = (folder, name) =>
  readText(folder, name)
    .then(JSON.parse)
    .catch((error) => (error instanceof SyntaxError ? null : Promise.reject(error)));

/** Never leaves half a file under `name`. */
export async function replaceJson(folder, name, value) {
  await writeJson(folder, `${name}.new`, value);
  await moveFile([folder, `${name}.new`], [folder, name]);
}

/** Starts writing at once, for an app that is about to crash. */
export const writeJson = (folder, name, value) => writeFile(folder, name, JSON.stringify(value));
