import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { mapValues } from '../../utils/collections';
import { deleteFile, discardPicked, fileAt, listFiles } from './files';
import { shareFile } from './share';

/** About 40 pages, all of which a phone's web view lays out in memory. */
export const MAX_PDF_ROWS = 1000;

const PDF_FOLDER = 'pdf';
const POINTS_PER_MM = 72 / 25.4;
const GIVE_UP_MS = 45_000;

/** Inlined, because the printing web view cannot read the app's assets in a release build. */
export async function fontUrl(fontFile) {
  const asset = await Asset.fromModule(fontFile).downloadAsync();
  // The asset remembers its place in the cache, even once Android has cleared that.
  if (!new File(asset.localUri).exists)
    await Object.assign(asset, { downloaded: false }).downloadAsync();
  return `data:font/ttf;base64,${await new File(asset.localUri).base64()}`;
}

export async function photoUrl(place) {
  const file = fileAt(...place);
  return file.exists ? `data:image/jpeg;base64,${await file.base64()}` : null;
}

function optionsFor(html, paper) {
  const { width, height, margin } = mapValues(paper, (mm) => Math.round(mm * POINTS_PER_MM));
  return {
    html,
    width,
    height,
    // Android takes the margins from the page's CSS, and iOS only from here.
    margins: { top: margin, right: margin, bottom: margin, left: margin },
    // Android's text size setting would otherwise make each page overflow.
    textZoom: 100,
    // Expo Go is not allowed to read the file that printing makes.
    base64: true,
  };
}

/** Resolves to null if no answer comes: nothing holds Android's web view, so a print can be lost. */
function printOrGiveUp(options) {
  let timer;
  const givingUp = new Promise((resolve) => (timer = setTimeout(resolve, GIVE_UP_MS, null)));
  return Promise.race([printToFileAsync(options), givingUp]).finally(() => clearTimeout(timer));
}

export async function printDocument(html, name, paper) {
  const options = optionsFor(html, paper);
  const printed = (await printOrGiveUp(options)) ?? (await printOrGiveUp(options));
  if (!printed) throw new Error('Printing gave no answer');
  const fileName = `${name}.pdf`;
  fileAt(PDF_FOLDER, fileName).write(printed.base64, { encoding: 'base64' });
  await discardPicked(printed.uri);
  // Earlier ones have been shared by now, and hold customers' names.
  for (const old of await listFiles(PDF_FOLDER))
    if (old !== fileName) await deleteFile(PDF_FOLDER, old);
  await shareFile(PDF_FOLDER, fileName, 'application/pdf');
}
