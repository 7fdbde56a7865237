import { listNumbersUpTo, SURAH_COUNT } from '@mathani/quran';
import { getRemoteKey } from '@/services/audio';

export type DownloadFailure = 'network' | 'notAudio' | 'storageFull';

export interface AudioFile {
  surah: number;
  remoteKey: string;
  localPath: string | null;
  /** The bytes received so far, which is the file's size once it is downloaded. */
  bytes: number;
  state: 'notDownloaded' | 'downloading' | 'downloaded' | 'failed';
  /** From 0 to 1. It stays 0 during a download whose size the host does not send. */
  progress: number;
  /** Set only while `state` is 'failed'. */
  failure: DownloadFailure | null;
}

export interface DownloadsState {
  /** False until `files` reflects the device's storage. */
  isLoaded: boolean;
  /** One entry for each surah, in order. */
  files: readonly AudioFile[];
  /** The surahs still to download. The first is the one in progress. */
  queue: readonly number[];
  isPaused: boolean;
}

export interface DownloadActions {
  /** Reads the device's storage on the first call. */
  loadFiles: () => Promise<void>;
  /** Queues a surah, or retries a failed one. */
  downloadSurah: (surah: number) => Promise<void>;
  downloadAll: () => Promise<void>;
  cancelDownload: (surah: number) => void;
  pauseQueue: () => void;
  resumeQueue: () => void;
  /** Keeps the files that are complete. */
  cancelQueue: () => void;
  /** Rejects, and keeps the entry, when the file cannot be deleted. */
  deleteDownload: (surah: number) => Promise<void>;
  deleteAllDownloads: () => Promise<void>;
}

export function createAudioFile(surah: number): AudioFile {
  return {
    surah,
    remoteKey: getRemoteKey(surah),
    localPath: null,
    bytes: 0,
    state: 'notDownloaded',
    progress: 0,
    failure: null,
  };
}

export function createDownloadsState(): DownloadsState {
  const files = listNumbersUpTo(SURAH_COUNT).map((surah) => createAudioFile(surah));
  return { isLoaded: false, files, queue: [], isPaused: false };
}

export function countDownloadedFiles({ files }: DownloadsState): number {
  return files.filter(({ state }) => state === 'downloaded').length;
}

export function sumUsedBytes({ files }: DownloadsState): number {
  return files.reduce((total, { bytes }) => total + bytes, 0);
}
