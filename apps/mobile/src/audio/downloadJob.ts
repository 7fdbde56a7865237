import {
  getRemoteKey,
  StorageFullError,
  type AudioServices,
  type StoredFile,
  type TransferProgress,
} from '@/services/audio';
import type { DownloadFailure } from './downloadState';
import { hasMp3Signature, MP3_SIGNATURE_LENGTH } from './mp3Signature';
import { createWatchdog } from './watchdog';

export const STALL_TIMEOUT_MS = 30_000;

export interface DownloadListener {
  onProgress: (progress: TransferProgress) => void;
  onSuccess: (file: StoredFile) => void;
  onFailure: (failure: DownloadFailure) => void;
}

export interface DownloadJob {
  surah: number;
  /** Starts or resumes the download. */
  start: () => void;
  pause: () => void;
  /** Has no effect once the complete file is being committed. */
  cancel: () => void;
}

/** Downloads one surah. Every outcome but success deletes the partial file. */
export function createDownloadJob(
  { audioSource, audioFiles }: AudioServices,
  surah: number,
  listener: DownloadListener,
): DownloadJob {
  let phase: 'paused' | 'transferring' | 'committing' | 'finished' = 'paused';
  let isPauseRequested = false;

  const stallWatchdog = createWatchdog(STALL_TIMEOUT_MS, () => reportFailure('network'));
  const transfer = audioFiles.createTransfer({
    remoteKey: getRemoteKey(surah),
    url: audioSource.getAudioUrl(surah),
    onProgress(progress) {
      if (phase !== 'transferring') return;
      stallWatchdog.restart();
      listener.onProgress(progress);
    },
  });

  function discardTransfer(): void {
    phase = 'finished';
    stallWatchdog.stop();
    transfer.discard();
  }

  function reportFailure(failure: DownloadFailure): void {
    if (phase === 'finished') return;
    discardTransfer();
    listener.onFailure(failure);
  }

  async function commitTransfer(): Promise<void> {
    const signature = await transfer.readFirstBytes(MP3_SIGNATURE_LENGTH);
    if (phase === 'finished') return;
    // A captive portal answers any request with an HTML page and HTTP 200.
    if (!hasMp3Signature(signature)) return reportFailure('notAudio');
    phase = 'committing';
    const file = await transfer.commit();
    phase = 'finished';
    listener.onSuccess(file);
  }

  async function runTransfer(): Promise<void> {
    const outcome = await transfer.run();
    if (phase === 'finished') return;
    stallWatchdog.stop();
    if (outcome === 'completed') return commitTransfer();
    phase = 'paused';
    // A pause takes time to settle, and `start` may have been called in the meantime.
    if (!isPauseRequested) start();
  }

  function start(): void {
    isPauseRequested = false;
    if (phase !== 'paused') return;
    phase = 'transferring';
    stallWatchdog.restart();
    runTransfer().catch((error: unknown) => {
      reportFailure(error instanceof StorageFullError ? 'storageFull' : 'network');
    });
  }

  return {
    surah,
    start,
    pause() {
      if (phase === 'transferring' && !isPauseRequested) transfer.pause();
      isPauseRequested = true;
    },
    cancel() {
      if (phase === 'paused' || phase === 'transferring') discardTransfer();
    },
  };
}
