import { expect, it } from 'vitest';
import { normalizeArabicText } from './normalization';

it.each([
  ['diacritics and tatweel', 'ٱلرَّحْمَـٰنِ', 'الرحمن'],
  ['alef forms', 'أ إ آ ٱ', 'ا ا ا ا'],
  ['alef maqsura', 'هُدًى', 'هدي'],
  ['ta marbuta', 'رَحْمَةً', 'رحمه'],
  ['pause marks', '۞ لَا رَيْبَ ۛ فِيهِ ۛ', 'لا ريب فيه'],
])('normalizes %s', (_, text, expected) => {
  expect(normalizeArabicText(text)).toBe(expected);
});
