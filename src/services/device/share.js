import { shareAsync } from 'expo-sharing';
import { Problem } from '../../rules/problems';
import { fileAt } from './files';

/** Resolves when the share sheet closes, whether or not anything was sent. */
export const shareFile = (folder, name, mimeType) =>
  shareAsync(fileAt(folder, name).uri, { mimeType }).catch(() => {
    throw new Problem('shareFailed');
  });
