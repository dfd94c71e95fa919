import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { BackupFileService } from '../types';

export const backupFiles: BackupFileService = {
  async shareFile(fileName, text) {
    // The previous export is removed now: its receiver could still read it after shareAsync resolved.
    const directory = new Directory(Paths.cache, 'exports');
    if (directory.exists) directory.delete();
    directory.create();

    const file = new File(directory, fileName);
    file.write(text);
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  },

  async pickFile() {
    // Android would copy a file of any size on its main thread, so it is read in place there.
    const isCopied = Platform.OS === 'ios';
    // Any type: Android can report a JSON file as application/octet-stream.
    const result = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: isCopied });
    const asset = result.assets?.[0];
    if (!asset) return null;

    const file = new File(asset.uri);
    return {
      sizeInBytes: asset.size ?? file.size,
      readBytes: () => file.bytes(),
      release() {
        if (isCopied && file.exists) file.delete();
      },
    };
  },
};
