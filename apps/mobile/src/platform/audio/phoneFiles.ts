import { Directory, File, Paths, type DownloadTask } from 'expo-file-system';
import {
  StorageFullError,
  type AudioFiles,
  type FileTransfer,
  type StoredFile,
  type TransferRequest,
} from '@/services/audio';

const PARTIAL_SUFFIX = '.part';

function deleteIfPresent(file: File): void {
  if (file.exists) file.delete();
}

/** Keeps audio files in `directoryPath`, relative to the app's document directory. */
export function createPhoneFiles(directoryPath: string): AudioFiles {
  const getFile = (name: string): File => new File(Paths.document, directoryPath, name);

  function describeFile({ name, size }: File): StoredFile {
    return { remoteKey: name, localPath: `${directoryPath}/${name}`, bytes: size };
  }

  function createTransfer({ remoteKey, url, onProgress }: TransferRequest): FileTransfer {
    const partialFile = getFile(remoteKey + PARTIAL_SUFFIX);
    let task: DownloadTask | null = null;
    let requiredBytes = 0;

    function startOrResumeTask(): Promise<File | null> {
      // iOS has no resume data for a task that was paused before its first byte.
      if (task?.savable().resumeData) return task.resumeAsync();
      task = File.createDownloadTask(url, partialFile, {
        onProgress({ bytesWritten, totalBytes }) {
          requiredBytes = Math.max(bytesWritten, totalBytes);
          onProgress({
            receivedBytes: bytesWritten,
            totalBytes: totalBytes > 0 ? totalBytes : null,
          });
        },
      });
      return task.downloadAsync();
    }

    return {
      async run() {
        try {
          return (await startOrResumeTask()) ? 'completed' : 'paused';
        } catch (error) {
          // Both platforms use one error code for every cause, and iOS localizes the message.
          throw Paths.availableDiskSpace < requiredBytes ? new StorageFullError(remoteKey) : error;
        }
      },
      pause() {
        if (task?.state === 'active') task.pause();
      },
      async readFirstBytes(byteCount) {
        const handle = partialFile.open();
        try {
          return handle.readBytes(byteCount);
        } finally {
          handle.close();
        }
      },
      async commit() {
        const file = getFile(remoteKey);
        partialFile.moveSync(file, { overwrite: true });
        return describeFile(file);
      },
      discard() {
        task?.cancel();
        deleteIfPresent(partialFile);
      },
    };
  }

  return {
    createTransfer,
    async scanFiles() {
      const directory = new Directory(Paths.document, directoryPath);
      if (!directory.exists) return [];
      const files = directory.list().filter((entry) => entry instanceof File);
      const isPartial = (file: File): boolean => file.name.endsWith(PARTIAL_SUFFIX);
      files.filter(isPartial).forEach(deleteIfPresent);
      return files.filter((file) => !isPartial(file)).map(describeFile);
    },
    async getLocalUri(remoteKey) {
      const file = getFile(remoteKey);
      return file.exists ? file.uri : null;
    },
    deleteFile: async (remoteKey) => deleteIfPresent(getFile(remoteKey)),
  };
}
