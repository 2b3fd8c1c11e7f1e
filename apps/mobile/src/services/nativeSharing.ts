import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

import type { SharingService } from './types';

function getSharedDirectory(): Directory {
  return new Directory(Paths.cache, 'shared');
}

export const nativeSharing: SharingService = {
  async shareFile({ fileName, mimeType, content }) {
    // The file is left in the cache: on Android the receiving app reads it after shareAsync returns.
    const file = new File(getSharedDirectory(), fileName);
    file.create({ intermediates: true, overwrite: true });
    file.write(content);
    await shareAsync(file.uri, { mimeType });
  },

  async deleteSharedFiles() {
    const directory = getSharedDirectory();
    if (directory.exists) {
      directory.delete();
    }
  },

  async shareLink(url) {
    // Android ignores `url`.
    await Share.share(Platform.OS === 'ios' ? { url } : { message: url });
  },
};
