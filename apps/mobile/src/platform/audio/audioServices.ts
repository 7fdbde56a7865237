import type { AudioServices, AudioSource } from '@/services/audio';
import { createBrowserFiles } from './browserFiles';
import { createExpoPlayer } from './expoPlayer';
import { createPhoneFiles } from './phoneFiles';

/** Browsers send `timeupdate` about every 265 ms, which is too late for the highlight. */
const BROWSER_POLL_INTERVAL_MS = 50;

function getStoragePath({ recordingId }: AudioSource): string {
  return `recitation/${recordingId}`;
}

export function createPhoneAudioServices(audioSource: AudioSource): AudioServices {
  return {
    audioSource,
    audioPlayer: createExpoPlayer(),
    audioFiles: createPhoneFiles(getStoragePath(audioSource)),
  };
}

export function createBrowserAudioServices(audioSource: AudioSource): AudioServices {
  return {
    audioSource,
    audioPlayer: createExpoPlayer({ pollIntervalMs: BROWSER_POLL_INTERVAL_MS }),
    audioFiles: createBrowserFiles(getStoragePath(audioSource)),
  };
}
