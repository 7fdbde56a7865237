import type { SurahTimings } from '@mathani/quran/timing';

export interface AudioServices {
  audioSource: AudioSource;
  audioPlayer: AudioPlayer;
  audioFiles: AudioFiles;
}

/** One recording of the Quran on one host. Its timings fit no other recording. */
export interface AudioSource {
  /** Names the directory that holds this recording's downloads. */
  recordingId: string;
  reciterName: { ar: string; en: string };
  getAudioUrl: (surah: number) => string;
  getTimings: (surah: number) => SurahTimings | null;
}

/** The name of a surah's audio file, on the host and on the device. */
export function getRemoteKey(surah: number): string {
  return `${String(surah).padStart(3, '0')}.mp3`;
}

export interface AudioTrack {
  uri: string;
  /** `title` and `artist` are shown on the lock screen. */
  title: string;
  artist: string;
}

export interface PlayerStatus {
  state: 'buffering' | 'playing' | 'paused' | 'ended' | 'failed';
  positionMs: number;
  /** 0 until the track has loaded. */
  durationMs: number;
}

/** While it plays, a player reports its status at least this often. */
export const PLAYER_STATUS_INTERVAL_MS = 100;

/** Holds one track at a time. */
export interface AudioPlayer {
  /** Acquires the device's audio session. Call it before each `loadTrack`. */
  activateSession: () => Promise<void>;
  /** Replaces the current track and its listener. The new track is paused. */
  loadTrack: (track: AudioTrack, onStatus: (status: PlayerStatus) => void) => void;
  play: () => void;
  pause: () => void;
  seekTo: (positionMs: number) => Promise<void>;
  setSpeed: (speed: number) => void;
  /** Releases the track, the lock-screen controls and the audio session. */
  release: () => void;
}

export interface StoredFile {
  remoteKey: string;
  /** Relative to the app's storage, because iOS moves that directory on an update. */
  localPath: string;
  bytes: number;
}

export interface TransferProgress {
  receivedBytes: number;
  /** Null when the host sends no Content-Length. */
  totalBytes: number | null;
}

export interface TransferRequest {
  remoteKey: string;
  url: string;
  onProgress: (progress: TransferProgress) => void;
}

/** One download into a partial file, which cannot be played until it is committed. */
export interface FileTransfer {
  /** Starts or resumes the download. It may never settle after `discard`. */
  run: () => Promise<'completed' | 'paused'>;
  pause: () => void;
  readFirstBytes: (byteCount: number) => Promise<Uint8Array>;
  commit: () => Promise<StoredFile>;
  /** Aborts the download and deletes the partial file. */
  discard: () => void;
}

/** The downloaded files of one recording. */
export interface AudioFiles {
  /** Lists the committed files and deletes partial ones. Call it before the first transfer. */
  scanFiles: () => Promise<StoredFile[]>;
  /** Returns null when the file is not on the device. */
  getLocalUri: (remoteKey: string) => Promise<string | null>;
  createTransfer: (request: TransferRequest) => FileTransfer;
  deleteFile: (remoteKey: string) => Promise<void>;
}

/** Thrown by a `FileTransfer` when the file does not fit on the device. */
export class StorageFullError extends Error {
  constructor(remoteKey: string) {
    super(`not enough free storage for ${remoteKey}`);
  }
}
