import { expect, it } from 'vitest';
import {
  buildLinePaths,
  findNearestVerse,
  getVerseSpacing,
  getVerseX,
  listLinePoints,
} from './lineGeometry';

it.each([3, 286])('spreads %i verses over the width of the plot', (verseCount) => {
  const spacing = getVerseSpacing(verseCount, 216);
  expect(getVerseX(1, spacing)).toBe(8);
  expect(getVerseX(verseCount, spacing)).toBeCloseTo(208);
});

it('raises each point above the baseline in proportion to its value', () => {
  expect(listLinePoints([0, 2, 4], 100, 4)).toEqual([
    { x: 8, y: 134 },
    { x: 108, y: 78 },
    { x: 208, y: 22 },
  ]);
});

it('closes the area along the baseline', () => {
  expect(
    buildLinePaths([
      { x: 8, y: 78 },
      { x: 208, y: 22 },
    ]),
  ).toEqual({
    line: 'M8.0 78.0L208.0 22.0',
    area: 'M8.0 78.0L208.0 22.0V134H8Z',
  });
});

it.each([
  [-90, 1],
  [57, 1],
  [59, 2],
  [208, 3],
  [400, 3],
])('maps a touch at x = %i to verse %i of 3', (x, expected) => {
  expect(findNearestVerse(x, 100, 3)).toBe(expected);
});
