import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { FileTransfer } from '@/services/savedData';

export const phoneFileTransfer: FileTransfer = {
  async exportJsonFile(fileName, text) {
    // The file stays in the cache: on Android the receiving app may read it after the sheet closes.
    const file = new File(Paths.cache, fileName);
    file.write(text);
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  },

  async pickFile(maxByteCount) {
    // No MIME filter: some Android providers report a JSON file as application/octet-stream.
    const asset = (await getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0];
    if (!asset) return { status: 'cancelled' };
    const cachedCopy = new File(asset.uri);
    try {
      if (cachedCopy.size > maxByteCount) return { status: 'tooLarge' };
      return { status: 'picked', bytes: await cachedCopy.bytes() };
    } finally {
      cachedCopy.delete();
    }
  },
};
