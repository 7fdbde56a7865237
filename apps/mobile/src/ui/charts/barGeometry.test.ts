import { describe, expect, it } from 'vitest';
import {
  buildOverviewPath,
  findNearestBarIndex,
  getBarHeight,
  getCenteringStartIndex,
  getColumnLayout,
  getVisibleRange,
  listBars,
} from './barGeometry';

const LAYOUT = { columnWidth: 50, pageSize: 6, maxStartIndex: 108 };

it('lists no bar for a surah whose value is 0', () => {
  expect(listBars([0, 9, 0, 1])).toEqual([
    { surah: 2, value: 9 },
    { surah: 4, value: 1 },
  ]);
});

it('finds the nearest bar to a surah that has none', () => {
  expect(findNearestBarIndex([{ surah: 2 }, { surah: 40 }, { surah: 98 }], 60)).toBe(1);
});

it('draws the overview at the position of each surah, scaled to the largest value', () => {
  expect(buildOverviewPath(listBars([0, 8, 0, 2]), 10, 40)).toBe('M15 40v-40M35 40v-10');
});

describe('getBarHeight', () => {
  it('is proportional to the value', () => {
    expect([2000, 4000, 8000].map((value) => getBarHeight(value, 8000))).toEqual([28, 56, 112]);
  });

  it('keeps a very small value visible', () => {
    expect(getBarHeight(10, 8000)).toBe(2);
  });

  it('limits a bar outside the viewport to the height of the plot', () => {
    expect(getBarHeight(6117, 30)).toBe(112);
  });
});

describe('getColumnLayout', () => {
  it('fills the viewport with whole columns of at least 48 px', () => {
    expect(getColumnLayout(114, 218)).toEqual({
      columnWidth: 54.5,
      pageSize: 4,
      maxStartIndex: 110,
    });
  });

  it('spreads a few bars over the viewport', () => {
    expect(getColumnLayout(2, 300)).toEqual({ columnWidth: 150, pageSize: 2, maxStartIndex: 0 });
  });
});

it.each([
  [1, 0],
  [50, 47],
  [113, 108],
])('centres column %i by starting at column %i', (index, expected) => {
  expect(getCenteringStartIndex(index, LAYOUT)).toBe(expected);
});

it.each([
  ['at rest', 100, 2, 8],
  ['between columns', 125, 2, 9],
  ['after rounding to a device pixel', 99.7, 2, 8],
  ['in overscroll at the start', -80, 0, 6],
  ['in overscroll at the end', 5500, 108, 114],
])('finds the visible columns %s', (_, scrollDistance, startIndex, endIndex) => {
  expect(getVisibleRange(scrollDistance, LAYOUT)).toEqual({ startIndex, endIndex });
});
