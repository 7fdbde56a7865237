import { loadSurahTimings } from '@mathani/content/timings';
import { getRemoteKey, type AudioSource } from '@/services/audio';

const BASE_URL = 'https://cdn.mp3quran.net/audio/muhammad-minshawi/r1';

/** Muhammad Siddiq al-Minshawi's murattal recording, from MP3Quran's static files. */
export const minshawiSource: AudioSource = {
  recordingId: 'minshawi-r1',
  reciterName: { ar: 'المنشاوي', en: 'Al-Minshawi' },
  getAudioUrl: (surah) => `${BASE_URL}/${getRemoteKey(surah)}`,
  getTimings: loadSurahTimings,
};
