import { describe, expect, it } from 'vitest';
import { hex as getContrastRatio } from 'wcag-contrast';
import palette from './palette.json';

const textPairs = ['primary', 'secondary', 'accent', 'error'].flatMap((foreground) =>
  ['page', 'card', 'well', 'tint'].map((background) => [foreground, background]),
);

describe.each(['light', 'dark'])('%s palette', (scheme) => {
  const colors = palette[scheme];

  it.each([...textPairs, ['inverse', 'accent'], ['inverse', 'error']])(
    'gives %s text on %s a contrast ratio of at least 4.5',
    (foreground, background) => {
      expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5);
    },
  );
});
