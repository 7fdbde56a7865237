import { describe, expect, it } from 'vitest';
import {
  findVerseAt,
  getSeekPosition,
  getVerseEnd,
  getVerseProgress,
  matchesDuration,
} from './timings';

const timings = { starts: [5_000, 10_000, 20_000], end: 30_000 };

describe('findVerseAt', () => {
  it('counts the opening as verse 1', () => {
    expect(findVerseAt(timings, 0)).toBe(1);
  });

  it('changes verse exactly at its start', () => {
    expect(findVerseAt(timings, 9_999)).toBe(1);
    expect(findVerseAt(timings, 10_000)).toBe(2);
  });

  it('counts the silence after the end as the last verse', () => {
    expect(findVerseAt(timings, 35_000)).toBe(3);
  });
});

describe('getSeekPosition', () => {
  it('starts verse 1 with the opening', () => {
    expect(getSeekPosition(timings, 1)).toBe(0);
  });

  it('starts any other verse at its own start', () => {
    expect(getSeekPosition(timings, 3)).toBe(20_000);
  });
});

describe('getVerseEnd', () => {
  it.each([
    [1, 10_000],
    [3, 30_000],
  ])('ends verse %i at %i ms', (verse, expectedMs) => {
    expect(getVerseEnd(timings, verse)).toBe(expectedMs);
  });
});

describe('getVerseProgress', () => {
  it.each([
    [1, 2_000, 0],
    [2, 12_500, 0.25],
    [3, 35_000, 1],
  ])('gives verse %i at %i ms a progress of %d', (verse, positionMs, expected) => {
    expect(getVerseProgress(timings, verse, positionMs)).toBe(expected);
  });
});

describe('matchesDuration', () => {
  it.each([
    [27_999, false],
    [28_000, true],
    [40_000, true],
    [40_001, false],
  ])('for a file of %i ms is %s', (durationMs, expected) => {
    expect(matchesDuration(timings, durationMs)).toBe(expected);
  });
});
