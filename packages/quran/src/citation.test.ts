import { expect, it } from 'vitest';
import { formatCitation } from './citation';

const verse = { id: '112:2', textAr: 'ٱللَّهُ ٱلصَّمَدُ', textEn: 'Allah, the Eternal Refuge.' };

it.each([
  ['ar', `${verse.textAr} (Al-Ikhlas 112:2)`],
  ['en', 'Allah, the Eternal Refuge. (Al-Ikhlas 112:2)'],
  ['both', `${verse.textAr}\nAllah, the Eternal Refuge. (Al-Ikhlas 112:2)`],
])('formats a citation in %s mode', (displayMode, expected) => {
  expect(formatCitation(verse, 'Al-Ikhlas', displayMode)).toBe(expected);
});
