import { Asset } from 'expo-asset';
import { fileUri } from './files';

/** About 200 pages. */
export const MAX_PDF_ROWS = 5000;

export const photoUrl = (place) => fileUri(...place);

export const fontUrl = async (fontFile) =>
  new URL(Asset.fromModule(fontFile).uri, location.href).href;

export async function printDocument(html) {
  document.getElementById('print-frame')?.remove();
  const frame = Object.assign(document.createElement('iframe'), {
    id: 'print-frame',
    hidden: true,
    srcdoc: html,
  });
  await new Promise((resolve) => {
    frame.onload = resolve;
    document.body.append(frame);
  });
  await Promise.all([...frame.contentDocument.fonts].map((font) => font.load()));
  frame.contentWindow.print();
}
