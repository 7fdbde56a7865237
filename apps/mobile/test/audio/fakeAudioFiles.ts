import {
  StorageFullError,
  type AudioFiles,
  type FileTransfer,
  type TransferRequest,
} from '@/services/audio';

const FAKE_FILE_BYTES = 2_000_000;

/** Every behavior but 'resolve' and 'html' stops halfway. 'delay' waits for `finishTransfer`. */
type TransferBehavior = 'resolve' | 'delay' | 'throw' | 'html' | 'storageFull';

/** An in-memory directory, and the host that fills it. */
export class FakeAudioFiles implements AudioFiles {
  /** File name to size, partial files included. */
  sizes = new Map<string, number>();
  defaultBehavior: TransferBehavior = 'resolve';
  behaviorByRemoteKey: Record<string, TransferBehavior> = {};
  /** One entry for each transfer, however often it was resumed. */
  requests: TransferRequest[] = [];
  finishTransfer = () => {};

  listNames = () => {
    return [...this.sizes.keys()];
  };

  scanFiles = async () => {
    for (const name of this.listNames()) if (name.endsWith('.part')) this.sizes.delete(name);
    return [...this.sizes].map(([name, bytes]) => ({ remoteKey: name, localPath: name, bytes }));
  };

  getLocalUri = async (remoteKey: string) => {
    return this.sizes.has(remoteKey) ? `file:${remoteKey}` : null;
  };

  deleteFile = async (remoteKey: string) => {
    this.sizes.delete(remoteKey);
  };

  createTransfer = (request: TransferRequest): FileTransfer => {
    const { remoteKey, onProgress } = request;
    const partialName = `${remoteKey}.part`;
    const behavior = this.behaviorByRemoteKey[remoteKey] ?? this.defaultBehavior;
    let pauseRun = () => {};
    this.requests.push(request);

    const receiveBytes = (receivedBytes: number) => {
      this.sizes.set(partialName, receivedBytes);
      onProgress({ receivedBytes, totalBytes: FAKE_FILE_BYTES });
    };

    return {
      run: async () => {
        receiveBytes(FAKE_FILE_BYTES / 2);
        if (behavior === 'throw') throw new Error('connection reset');
        if (behavior === 'storageFull') throw new StorageFullError(remoteKey);
        if (behavior !== 'delay') return 'completed';
        return new Promise((resolve) => {
          pauseRun = () => resolve('paused');
          this.finishTransfer = () => resolve('completed');
        });
      },
      pause: () => pauseRun(),
      readFirstBytes: async () => Buffer.from(behavior === 'html' ? '<!d' : 'ID3'),
      commit: async () => {
        this.sizes.delete(partialName);
        this.sizes.set(remoteKey, FAKE_FILE_BYTES);
        return { remoteKey, localPath: remoteKey, bytes: FAKE_FILE_BYTES };
      },
      discard: () => this.sizes.delete(partialName),
    };
  };
}
