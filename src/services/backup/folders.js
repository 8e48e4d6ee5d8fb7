import { deleteFile, listFiles } from '../device/files';

/** The latest backup, which the share sheet's app may still be reading. */
export const OUTGOING_FOLDER = 'backup';
/** The copy of a picked file that is being checked. */
export const INCOMING_FOLDER = 'restoring';
/** What the last restore replaced. */
export const REPLACED_FOLDER = 'replaced';

export async function emptyFolder(folder, except) {
  for (const name of await listFiles(folder)) {
    if (name !== except) await deleteFile(folder, name);
  }
}
