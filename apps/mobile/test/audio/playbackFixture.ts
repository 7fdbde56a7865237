import { createAudioStores } from '@/stores/audioStores';
import { flushPromises } from './fakeAudioPlayer';
import { createFakeAudioServices } from './fakeAudioServices';

/** A playback store on the fake services, where verses start at 2 s, 6 s, 10 s and so on. */
export function createPlaybackFixture({ continueNextSurah = false } = {}) {
  const services = createFakeAudioServices();
  const { playback, downloads } = createAudioStores(services, {
    shouldContinueNextSurah: () => continueNextSurah,
  });

  async function playFrom(surah: number, verse: number) {
    playback.getState().playFrom({ surah, verse });
    await flushPromises();
  }

  async function downloadSurah(surah: number) {
    await downloads.getState().downloadSurah(surah);
    await flushPromises();
  }

  return { ...playback, services, player: services.audioPlayer, playFrom, downloadSurah };
}
