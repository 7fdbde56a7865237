import { expect, it } from 'vitest';
import { findExtremes } from './extremes';

it('returns the first index of each extreme, and counts its ties', () => {
  expect(findExtremes([5, 2, 9, 2, 2])).toEqual({
    maximum: { index: 2, tieCount: 0 },
    minimum: { index: 1, tieCount: 2 },
  });
});
