import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { Problem } from '../../rules/problems';
import { fileAt } from './files';

/** Resolves when the share sheet closes, whether or not anything was sent. */
export const shareFile = (folder, name, mimeType) =>
  shareAsync(fileAt(folder, name).uri, { mimeType }).catch(() => {
    throw new Problem('shareFailed');
  });

/** Resolves to whether the text was only copied, which the caller then says. */
export const shareText = (message) => Share.share({ message }).then(() => false);
