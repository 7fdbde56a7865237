import type { FileTransfer, StoredFile, TransferRequest } from '@/services/audio';

const HTTP_PARTIAL_CONTENT = 206;

/** Holds the partial file in memory, so that a closed tab leaves nothing in storage. */
export function createBrowserTransfer(
  { url, onProgress }: TransferRequest,
  storeBlob: (blob: Blob) => Promise<StoredFile>,
): FileTransfer {
  let chunks: BlobPart[] = [];
  let receivedBytes = 0;
  let controller = new AbortController();

  async function fetchRemainingBytes(signal: AbortSignal): Promise<void> {
    const headers = receivedBytes > 0 ? { Range: `bytes=${receivedBytes}-` } : {};
    const response = await fetch(url, { signal, headers, cache: 'no-store' });
    if (!response.ok || !response.body) {
      throw new Error(`GET ${url} returned HTTP ${response.status}`);
    }
    if (response.status !== HTTP_PARTIAL_CONTENT) {
      chunks = [];
      receivedBytes = 0;
    }
    const contentLength = Number(response.headers.get('Content-Length'));
    const totalBytes = contentLength > 0 ? receivedBytes + contentLength : null;
    const reader = response.body.getReader();
    for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
      chunks.push(chunk.value);
      receivedBytes += chunk.value.length;
      onProgress({ receivedBytes, totalBytes });
    }
  }

  return {
    async run() {
      controller = new AbortController();
      const { signal } = controller;
      try {
        await fetchRemainingBytes(signal);
        return 'completed';
      } catch (error) {
        if (signal.aborted) return 'paused';
        throw error;
      }
    },
    pause: () => controller.abort(),
    async readFirstBytes(byteCount) {
      return new Uint8Array(await new Blob(chunks).slice(0, byteCount).arrayBuffer());
    },
    commit: () => storeBlob(new Blob(chunks, { type: 'audio/mpeg' })),
    discard() {
      controller.abort();
      chunks = [];
    },
  };
}
