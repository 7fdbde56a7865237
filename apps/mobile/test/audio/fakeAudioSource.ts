import { getSurah } from '@mathani/content';
import { getRemoteKey, type AudioSource } from '@/services/audio';

const OPENING_MS = 2_000;
export const VERSE_MS = 4_000;

export function getFakeVerseStart(verse: number) {
  return OPENING_MS + (verse - 1) * VERSE_MS;
}

export function getFakeDuration(surah: number) {
  return getFakeVerseStart(getSurah(surah).verseCount + 1);
}

export function parseSurahFromUri(uri: string) {
  return Number(/(\d{3})\.mp3$/.exec(uri)?.[1]);
}

/** Every surah has an opening of `OPENING_MS`, then verses of `VERSE_MS` each. */
export function createFakeAudioSource(): AudioSource {
  return {
    recordingId: 'fake',
    reciterName: { ar: 'قارئ تجريبي', en: 'Fake reciter' },
    getAudioUrl: (surah) => `stream:${getRemoteKey(surah)}`,
    getTimings: (surah) => ({
      starts: Array.from({ length: getSurah(surah).verseCount }, (_, index) =>
        getFakeVerseStart(index + 1),
      ),
      end: getFakeDuration(surah),
    }),
  };
}
