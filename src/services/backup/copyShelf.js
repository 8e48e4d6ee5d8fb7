// The app's own copies of the register. Each is a file and a card that describes it, so that they
// can be listed when the register cannot be opened. The card is written last, and deleted first.
import { PHOTO_FOLDER } from '../../rules/photos';
import { REGISTER_FILE } from '../database/registerConnection';
import { copyStoredDatabase } from '../device/databaseFiles';
import { deleteFile, listFiles } from '../device/files';
import { readJson, replaceJson } from '../device/jsonFiles';

const FOLDER = 'copies';

export const placeOfCopy = (number) => [FOLDER, `${number}.db`];

const cardName = (number) => `${number}.json`;

/** Newest first, by number and not by the clock, which may have been wrong. */
export async function listCards() {
  const names = (await listFiles(FOLDER)).filter((name) => name.endsWith('.json'));
  const cards = await Promise.all(names.map((name) => readJson(FOLDER, name)));
  return cards.filter(Boolean).sort((first, second) => second.number - first.number);
}

/** `store(place)` writes the file, and resolves to the rest of its card. */
export async function shelveCopy(reason, store) {
  const numbers = (await listFiles(FOLDER)).map((name) => parseInt(name, 10));
  const number = Math.max(0, ...numbers) + 1;
  const card = { number, reason, keptPhotos: [], ...(await store(placeOfCopy(number))) };
  await replaceJson(FOLDER, cardName(number), card);
}

export async function deleteCopy({ number }) {
  await deleteFile(FOLDER, cardName(number));
  await deleteFile(...placeOfCopy(number));
}

/** Deletes the files that a kill left without a card. */
export async function sweepShelf() {
  const names = await listFiles(FOLDER);
  for (const name of names) {
    if (!names.includes(cardName(parseInt(name, 10)))) await deleteFile(FOLDER, name);
  }
}

/** The photos that a copy shares with the register, and that so outlive their records. */
export const listKeptPhotos = async () => (await listCards()).flatMap((card) => card.keptPhotos);

/** Keeps the register's file as it is, for good. If its rows are unreadable, it `keepsPhotos`: all of them. */
export const setDamagedAside = ({ keepsPhotos } = {}) =>
  shelveCopy('damaged', async (place) => {
    await copyStoredDatabase(REGISTER_FILE, place);
    return { keptPhotos: keepsPhotos ? await listFiles(PHOTO_FOLDER) : [] };
  });
