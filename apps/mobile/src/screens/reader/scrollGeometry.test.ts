import { expect, it } from 'vitest';
import { findRowAtOffset, getCenteringOffset } from './scrollGeometry';

it('centres a row that fits the viewport', () => {
  expect(getCenteringOffset({ top: 1000, height: 200 }, 600)).toBe(800);
});

it.each([
  [0, 1000],
  [300, 1000],
  [900, 1600],
  [2000, 2400],
])('keeps a tall row filling the viewport with the focus at %i', (focusOffset, expected) => {
  expect(getCenteringOffset({ top: 1000, height: 2000 }, 600, focusOffset)).toBe(expected);
});

it.each([
  [-50, 0],
  [99, 0],
  [100, 1],
  [5000, 2],
])('finds the row at offset %i', (offset, expected) => {
  expect(findRowAtOffset(offset, 3, (index) => index * 100)).toBe(expected);
});
