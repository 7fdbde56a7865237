import { createStore, type StoreApi } from 'zustand/vanilla';
import { createDownloadActions } from '@/audio/downloads';
import {
  createDownloadsState,
  type DownloadActions,
  type DownloadsState,
} from '@/audio/downloadState';
import { createPlaybackActions, type PlaybackOptions } from '@/audio/playback';
import {
  INITIAL_PLAYBACK_STATE,
  type PlaybackActions,
  type PlaybackState,
} from '@/audio/playbackState';
import type { AudioServices, AudioSource } from '@/services/audio';

export interface PlaybackStoreState extends PlaybackState, PlaybackActions {
  reciterName: AudioSource['reciterName'];
}

export type DownloadsStoreState = DownloadsState & DownloadActions;

export interface AudioStores {
  playback: StoreApi<PlaybackStoreState>;
  downloads: StoreApi<DownloadsStoreState>;
}

/** Calls no service, so the player, the timings and the storage are not touched at launch. */
export function createAudioStores(services: AudioServices, options: PlaybackOptions): AudioStores {
  const playback = createStore<PlaybackStoreState>((setState, getState) => ({
    ...INITIAL_PLAYBACK_STATE,
    reciterName: services.audioSource.reciterName,
    ...createPlaybackActions(services, { getState, setState }, options),
  }));
  const { switchToDownload } = playback.getState();
  const downloads = createStore<DownloadsStoreState>((setState, getState) => ({
    ...createDownloadsState(),
    ...createDownloadActions(services, { getState, setState }, switchToDownload),
  }));
  return { playback, downloads };
}
