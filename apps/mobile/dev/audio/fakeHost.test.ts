import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { createAudioStores } from '@/stores/audioStores';
import { createFakeAudioServices } from '../../test/audio/fakeAudioServices';
import { applyFakeHost } from './fakeHost';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

/** Plays surah 1 and downloads surah 2. */
function startRequests(behavior, services = createFakeAudioServices()) {
  const stores = createAudioStores(applyFakeHost(services, { behavior, delayMs: 5_000 }), {
    shouldContinueNextSurah: () => false,
  });
  stores.playback.getState().playFrom({ surah: 1, verse: 1 });
  void stores.downloads.getState().downloadSurah(2);
  return async function getStatesAfter(ms) {
    await vi.advanceTimersByTimeAsync(ms);
    await services.audioPlayer.advanceTime(100);
    return [stores.playback.getState().status, stores.downloads.getState().files[1].state];
  };
}

it('delays streams and downloads', async () => {
  const getStatesAfter = startRequests('delay');
  expect(await getStatesAfter(4_999)).toEqual(['loading', 'downloading']);
  expect(await getStatesAfter(1)).toEqual(['playing', 'downloaded']);
});

it('fails streams and downloads', async () => {
  expect(await startRequests('throw')(0)).toEqual(['error', 'failed']);
});

it('does not affect a downloaded file', async () => {
  const services = createFakeAudioServices();
  services.audioFiles.sizes.set('001.mp3', 1);
  expect(await startRequests('throw', services)(0)).toEqual(['playing', 'failed']);
});
