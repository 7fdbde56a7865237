import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createValueAxis, listVerseTicks } from './ticks';

describe('createValueAxis', () => {
  it.each([
    [
      [0, 0],
      [0, 1],
    ],
    [
      [3, 3, 4],
      [0, 1, 2, 3, 4],
    ],
    [
      [4, 9],
      [0, 5, 10],
    ],
    [[128], [0, 50, 100, 150]],
    [[4000], [0, 1000, 2000, 3000, 4000]],
    [
      [139, 25841],
      [0, 10000, 20000, 30000],
    ],
  ])('gives %j the ticks %j', (values, expected) => {
    expect(createValueAxis(values).ticks).toEqual(expected);
  });

  it('puts any largest value in the upper half of the axis', () => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 400_000 }), (value) => {
        const { maximum } = createValueAxis([value]);
        expect(value).toBeLessThanOrEqual(maximum);
        expect(value).toBeGreaterThan(maximum / 2);
      }),
    );
  });
});

describe('listVerseTicks', () => {
  it.each([
    [3, [1, 2, 3]],
    [11, [2, 4, 6, 8, 10]],
    [110, [1, 20, 40, 60, 80, 100]],
    [286, [1, 50, 100, 150, 200, 250]],
  ])('labels %i verses with %j', (verseCount, expected) => {
    expect(listVerseTicks(verseCount, 6)).toEqual(expected);
  });
});
