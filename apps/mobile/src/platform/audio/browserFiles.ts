import { StorageFullError, type AudioFiles, type StoredFile } from '@/services/audio';
import { createBrowserTransfer } from './browserTransfer';

/** Keeps audio files in the Cache Storage cache `cacheName`. */
export function createBrowserFiles(cacheName: string): AudioFiles {
  const objectUrls = new Map<string, string>();

  function describeFile(remoteKey: string, { size }: Blob): StoredFile {
    return { remoteKey, localPath: `${cacheName}/${remoteKey}`, bytes: size };
  }

  async function readBlob(remoteKey: string): Promise<Blob | undefined> {
    const response = await caches.match(`/${remoteKey}`, { cacheName });
    return response?.blob();
  }

  async function storeBlob(remoteKey: string, blob: Blob): Promise<StoredFile> {
    try {
      const cache = await caches.open(cacheName);
      await cache.put(`/${remoteKey}`, new Response(blob));
      return describeFile(remoteKey, blob);
    } catch (error) {
      const isQuotaError = error instanceof DOMException && error.name === 'QuotaExceededError';
      throw isQuotaError ? new StorageFullError(remoteKey) : error;
    }
  }

  return {
    createTransfer: (request) =>
      createBrowserTransfer(request, (blob) => storeBlob(request.remoteKey, blob)),
    async scanFiles() {
      const cache = await caches.open(cacheName);
      const files: StoredFile[] = [];
      for (const { url } of await cache.keys()) {
        const remoteKey = new URL(url).pathname.slice(1);
        const blob = await readBlob(remoteKey);
        if (blob) files.push(describeFile(remoteKey, blob));
      }
      return files;
    },
    async getLocalUri(remoteKey) {
      const blob = await readBlob(remoteKey);
      if (!blob) return null;
      const objectUrl = objectUrls.get(remoteKey) ?? URL.createObjectURL(blob);
      objectUrls.set(remoteKey, objectUrl);
      return objectUrl;
    },
    async deleteFile(remoteKey) {
      const cache = await caches.open(cacheName);
      await cache.delete(`/${remoteKey}`);
      // The browser keeps a blob's storage until its object URL is revoked.
      const objectUrl = objectUrls.get(remoteKey);
      if (objectUrl) URL.revokeObjectURL(objectUrl);
      objectUrls.delete(remoteKey);
    },
  };
}
