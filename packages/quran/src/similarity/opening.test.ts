import { expect, it } from 'vitest';
import { countOpeningTokens } from './opening';

const TEXT = 'ب ت ث ج ح خ د ذ ر';

it('takes five words when the openings differ', () => {
  expect(countOpeningTokens(TEXT, 'س ش')).toBe(5);
});

it('goes two words past a shared opening', () => {
  expect(countOpeningTokens(TEXT, 'ب ت ث ج ح س')).toBe(7);
});

it('takes the whole text when all of it is shared', () => {
  expect(countOpeningTokens(TEXT, TEXT)).toBe(9);
});

it('includes pause marks without counting them as words', () => {
  expect(countOpeningTokens('ب ت ۚ ث ج ح خ', '')).toBe(6);
});
