import { expect, it } from 'vitest';
import { countText, getDotCount } from './counts';

it('does not count pause marks or section signs as words', () => {
  expect(countText('۞ لَا رَيْبَ ۛ فِيهِ ۩').wordCount).toBe(3);
});

it('does not count diacritics, tatweel or the dagger alef as letters', () => {
  expect(countText('ٱلرَّحْمَـٰنِ').letterCount).toBe(6);
});

it.each([
  [0, 'اأإآٱءؤئىحدرسصطعكلمهو'],
  [1, 'بجخذزضظغفن'],
  [2, 'تقية'],
  [3, 'ثش'],
])('counts %i dots for each of %s', (dotCount, letters) => {
  expect(new Set([...letters].map(getDotCount))).toEqual(new Set([dotCount]));
});
