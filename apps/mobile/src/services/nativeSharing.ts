import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

import type { SharingService } from './types';

// On Android the receiving app reads the file after shareAsync has returned.
const ANDROID_FILE_LIFETIME_MS = 5 * 60 * 1000;

let deletionTimer: ReturnType<typeof setTimeout> | undefined;

function getSharedDirectory(): Directory {
  return new Directory(Paths.cache, 'shared');
}

async function deleteSharedFiles(): Promise<void> {
  clearTimeout(deletionTimer);
  const directory = getSharedDirectory();
  if (directory.exists) {
    directory.delete();
  }
}

export const nativeSharing: SharingService = {
  async shareFile({ fileName, mimeType, content }) {
    clearTimeout(deletionTimer);
    try {
      const file = new File(getSharedDirectory(), fileName);
      file.create({ intermediates: true, overwrite: true });
      file.write(content);
      await shareAsync(file.uri, { mimeType });
    } finally {
      if (Platform.OS === 'android') {
        deletionTimer = setTimeout(deleteSharedFiles, ANDROID_FILE_LIFETIME_MS);
      } else {
        await deleteSharedFiles();
      }
    }
  },

  deleteSharedFiles,

  async shareLink(url) {
    // Android ignores `url`.
    await Share.share(Platform.OS === 'ios' ? { url } : { message: url });
  },
};
