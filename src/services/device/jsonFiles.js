import { readText, writeFile } from './files';

/** Null for a file that is missing, or that a kill left unfinished. */
export const readJson = (folder, name) =>
  readText(folder, name)
    .then(JSON.parse)
    .catch((error) => (error instanceof SyntaxError ? null : Promise.reject(error)));

export const writeJson = (folder, name, value) => writeFile(folder, name, JSON.stringify(value));
