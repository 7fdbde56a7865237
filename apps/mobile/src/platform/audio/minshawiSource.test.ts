import { expect, it } from 'vitest';
import { minshawiSource } from './minshawiSource';

it.each([
  [1, 'https://cdn.mp3quran.net/audio/muhammad-minshawi/r1/001.mp3'],
  [114, 'https://cdn.mp3quran.net/audio/muhammad-minshawi/r1/114.mp3'],
])('builds the URL of surah %i', (surah, expectedUrl) => {
  expect(minshawiSource.getAudioUrl(surah)).toBe(expectedUrl);
});
