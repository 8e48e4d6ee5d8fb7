import { fileUri } from './files';

export async function shareFile(folder, name) {
  Object.assign(document.createElement('a'), {
    href: await fileUri(folder, name),
    download: name,
  }).click();
}
