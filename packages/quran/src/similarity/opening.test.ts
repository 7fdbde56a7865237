import { expect, it } from 'vitest';
import { getOpening } from './opening';

const TEXT = 'ب ت ث ج ح خ د ذ ر';

it('takes five words when the openings differ', () => {
  expect(getOpening(TEXT, 'س ش')).toEqual({ text: 'ب ت ث ج ح', isTruncated: true });
});

it('goes two words past a shared opening', () => {
  expect(getOpening(TEXT, 'ب ت ث ج ح س').text).toBe('ب ت ث ج ح خ د');
});

it('takes the whole text when all of it is shared', () => {
  expect(getOpening(TEXT, TEXT)).toEqual({ text: TEXT, isTruncated: false });
});

it('keeps pause marks without counting them as words', () => {
  expect(getOpening('ب ت ۚ ث ج ح', '')).toEqual({ text: 'ب ت ۚ ث ج ح', isTruncated: false });
});
