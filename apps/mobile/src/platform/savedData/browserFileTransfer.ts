import { getDocumentAsync } from 'expo-document-picker';
import type { FileTransfer } from '@/services/savedData';

export const browserFileTransfer: FileTransfer = {
  async exportJsonFile(fileName, text) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], { type: 'application/json' }));
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
  },

  async pickFile(maxByteCount) {
    const asset = (await getDocumentAsync({ base64: false })).assets?.[0];
    if (!asset?.file) return { status: 'cancelled' };
    URL.revokeObjectURL(asset.uri);
    if (asset.file.size > maxByteCount) return { status: 'tooLarge' };
    return { status: 'picked', bytes: new Uint8Array(await asset.file.arrayBuffer()) };
  },
};
