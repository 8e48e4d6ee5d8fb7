import { fileUri } from './files';

export async function shareFile(folder, name) {
  Object.assign(document.createElement('a'), {
    href: await fileUri(folder, name),
    download: name,
  }).click();
}

// Not every browser has a share sheet, and every one has a clipboard.
export const shareText = (message) => navigator.clipboard.writeText(message).then(() => true);
