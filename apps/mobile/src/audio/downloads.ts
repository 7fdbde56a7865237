import { getElement } from '@mathani/quran';
import { getRemoteKey, type AudioServices, type StoredFile } from '@/services/audio';
import { createDownloadJob, type DownloadJob } from './downloadJob';
import {
  createAudioFile,
  type AudioFile,
  type DownloadActions,
  type DownloadsState,
} from './downloadState';
import type { StateContainer } from './stateContainer';

function createDownloadedFile(surah: number, storedFile: StoredFile): AudioFile {
  return { ...createAudioFile(surah), ...storedFile, state: 'downloaded', progress: 1 };
}

/** Downloads one surah at a time. The device's storage is the only record of what is downloaded. */
export function createDownloadActions(
  services: AudioServices,
  { getState, setState }: StateContainer<DownloadsState>,
  onDownloaded: (surah: number) => void,
): DownloadActions {
  let job: DownloadJob | null = null;
  let scan: Promise<void> | null = null;

  function setFile(file: AudioFile): void {
    setState({
      files: getState().files.map((entry) => (entry.surah === file.surah ? file : entry)),
    });
  }

  async function scanStorage(): Promise<void> {
    // Unreadable storage holds nothing playable, and each download into it reports its own failure.
    const storedFiles = await services.audioFiles.scanFiles().catch(() => []);
    const files = getState().files.map((file) => {
      const storedFile = storedFiles.find(({ remoteKey }) => remoteKey === file.remoteKey);
      return storedFile ? createDownloadedFile(file.surah, storedFile) : file;
    });
    setState({ files, isLoaded: true });
  }

  function loadFiles(): Promise<void> {
    scan ??= scanStorage();
    return scan;
  }

  function createJob(surah: number): DownloadJob {
    const file: AudioFile = { ...createAudioFile(surah), state: 'downloading' };
    setFile(file);
    return createDownloadJob(services, surah, {
      onProgress({ receivedBytes, totalBytes }) {
        const progress = totalBytes === null ? 0 : Math.min(1, receivedBytes / totalBytes);
        setFile({ ...file, bytes: receivedBytes, progress });
      },
      onSuccess(storedFile) {
        finishJob(createDownloadedFile(surah, storedFile));
        onDownloaded(surah);
      },
      onFailure: (failure) => finishJob({ ...file, state: 'failed', failure }),
    });
  }

  function finishJob(file: AudioFile): void {
    dequeueSurah(file.surah);
    setFile(file);
  }

  /** Sets the queue, then makes the job match its first surah and `isPaused`. */
  function setQueue(queue: readonly number[], isPaused = getState().isPaused): void {
    setState({ queue, isPaused: isPaused && queue.length > 0 });
    const [surah] = queue;
    if (job && job.surah !== surah) {
      job.cancel();
      setFile(createAudioFile(job.surah));
      job = null;
    }
    if (isPaused) {
      job?.pause();
    } else if (surah !== undefined) {
      job ??= createJob(surah);
      job.start();
    }
  }

  async function enqueueSurahs(surahs: readonly number[]): Promise<void> {
    await loadFiles();
    const { files, queue } = getState();
    const missingSurahs = surahs.filter(
      (surah) => getElement(files, surah - 1).state !== 'downloaded' && !queue.includes(surah),
    );
    setQueue([...queue, ...missingSurahs]);
  }

  function dequeueSurah(surah: number): void {
    setQueue(getState().queue.filter((queuedSurah) => queuedSurah !== surah));
  }

  async function deleteDownload(surah: number): Promise<void> {
    await services.audioFiles.deleteFile(getRemoteKey(surah));
    setFile(createAudioFile(surah));
  }

  return {
    loadFiles,
    downloadSurah: (surah) => enqueueSurahs([surah]),
    downloadAll: () => enqueueSurahs(getState().files.map(({ surah }) => surah)),
    cancelDownload: dequeueSurah,
    pauseQueue: () => setQueue(getState().queue, true),
    resumeQueue: () => setQueue(getState().queue, false),
    cancelQueue: () => setQueue([]),
    deleteDownload,
    async deleteAllDownloads() {
      const downloadedFiles = getState().files.filter(({ state }) => state === 'downloaded');
      await Promise.all(downloadedFiles.map(({ surah }) => deleteDownload(surah)));
    },
  };
}
