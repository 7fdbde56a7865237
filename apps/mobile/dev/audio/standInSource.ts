import { getSurah, getVerseIndex, loadCountColumns } from '@mathani/content';
import type { SurahTimings } from '@mathani/quran/timing';
import { Asset } from 'expo-asset';
import type { AudioSource } from '@/services/audio';
import ticks180s from './clips/ticks-180s.mp3';
import ticks18s from './clips/ticks-18s.mp3';
import ticks45s from './clips/ticks-45s.mp3';
import ticks720s from './clips/ticks-720s.mp3';

interface Clip {
  assetId: number;
  durationMs: number;
}

// Each file repeats one 1.8 s clip of a quiet tick. A single length cannot suit both 3 verses
// and 286, because the app follows only timings that span the whole file.
const LONGEST_CLIP: Clip = { assetId: ticks720s, durationMs: 720_000 };
const SHORTER_CLIPS: Clip[] = [
  { assetId: ticks18s, durationMs: 18_000 },
  { assetId: ticks45s, durationMs: 45_000 },
  { assetId: ticks180s, durationMs: 180_000 },
];

const MIN_MEAN_VERSE_MS = 2_500;
const MIN_VERSE_MS = 1_000;

function selectClip(surah: number): Clip {
  const requiredMs = getSurah(surah).verseCount * MIN_MEAN_VERSE_MS;
  return SHORTER_CLIPS.find(({ durationMs }) => durationMs >= requiredMs) ?? LONGEST_CLIP;
}

/** Gives each verse `MIN_VERSE_MS`, and a share of the remaining time by its letter count. */
function createTimings(surah: number): SurahTimings {
  const { verseCount } = getSurah(surah);
  const { durationMs } = selectClip(surah);
  const firstIndex = getVerseIndex({ surah, verse: 1 });
  const verseLetterCounts = loadCountColumns().letterCount.slice(
    firstIndex,
    firstIndex + verseCount,
  );
  const totalLetterCount = verseLetterCounts.reduce((total, count) => total + count);
  const letterMs = (durationMs - verseCount * MIN_VERSE_MS) / totalLetterCount;

  const starts: number[] = [];
  let positionMs = 0;
  for (const letterCount of verseLetterCounts) {
    starts.push(Math.round(positionMs));
    positionMs += MIN_VERSE_MS + letterCount * letterMs;
  }
  return { starts, end: durationMs };
}

export const standInSource: AudioSource = {
  recordingId: 'stand-in',
  reciterName: { ar: 'صوت تجريبي', en: 'Stand-in audio' },
  getAudioUrl: (surah) => Asset.fromModule(selectClip(surah).assetId).uri,
  getTimings: createTimings,
};
