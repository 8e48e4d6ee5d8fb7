import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { adoptFile } from './files';
import { shareFile } from './share';

const PDF_FOLDER = 'pdf';
// A4 in points. Without textZoom, Android's text size setting would make each page overflow.
const PAPER = { width: 595, height: 842, textZoom: 100 };

/** Inlined, because the printing web view cannot read the app's assets in a release build. */
export async function fontUrl(fontFile) {
  const { localUri } = await Asset.fromModule(fontFile).downloadAsync();
  return `data:font/ttf;base64,${await new File(localUri).base64()}`;
}

export async function printDocument(html, name) {
  const { uri } = await printToFileAsync({ html, ...PAPER });
  await adoptFile(uri, PDF_FOLDER, `${name}.pdf`);
  await shareFile(PDF_FOLDER, `${name}.pdf`, 'application/pdf');
}
