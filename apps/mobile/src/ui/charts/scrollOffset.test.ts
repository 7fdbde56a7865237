import { expect, it } from 'vitest';
import { convertScrollOffset } from './scrollOffset';

it.each([
  [{ isRtl: false, isWeb: false }, 200],
  [{ isRtl: false, isWeb: true }, 200],
  [{ isRtl: true, isWeb: false }, 4800],
  [{ isRtl: true, isWeb: true }, -200],
])('with %o, 200 px from the start is x = %i', (platform, x) => {
  const context = { ...platform, maxOffset: 5000 };
  expect(convertScrollOffset(200, context)).toBe(x);
  expect(convertScrollOffset(x, context)).toBe(200);
});
