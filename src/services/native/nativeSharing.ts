import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { SharingAdapter } from '../adapters';

function getExportDirectory(): Directory {
  return new Directory(Paths.cache, 'exports');
}

export const nativeSharing: SharingAdapter = {
  async shareText(message) {
    await Share.share({ message });
  },

  async shareCsv(fileName, text) {
    const file = new File(getExportDirectory(), fileName);
    file.create({ intermediates: true, overwrite: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
  },

  deleteSharedFiles() {
    const directory = getExportDirectory();
    if (directory.exists) directory.delete();
  },
};
