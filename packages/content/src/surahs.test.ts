import { expect, it } from 'vitest';
import { getVerseId, getVerseIndex, getVerseLocation, isValidVerseId } from './surahs';

it.each([
  [0, '1:1'],
  [7, '2:1'],
  [261, '2:255'],
  [6235, '114:6'],
])('maps verse index %i to %s', (verseIndex, verseId) => {
  expect(getVerseId(verseIndex)).toBe(verseId);
});

it('converts every verse index to a location and back', () => {
  const verseIndexes = Array.from({ length: 6236 }, (_, index) => index);
  expect(verseIndexes.map(getVerseLocation).map(getVerseIndex)).toEqual(verseIndexes);
});

it.each([-1, 6236])('throws for verse index %i', (verseIndex) => {
  expect(() => getVerseLocation(verseIndex)).toThrow(RangeError);
});

it.each(['0:1', '115:1', '2:287', '2:0', '2', '2:1.5', '02:1', '2:1:1', ''])(
  'rejects the verse id %j',
  (text) => {
    expect(isValidVerseId(text)).toBe(false);
  },
);
