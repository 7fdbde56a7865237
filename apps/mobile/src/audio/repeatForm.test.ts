import { expect, it } from 'vitest';
import { parseRepeatForm, updateRepeatForm } from './repeatForm';

const values = { firstVerse: '2', lastVerse: '5', count: '3' };

it('accepts Arabic and Persian digits, and surrounding spaces', () => {
  const range = parseRepeatForm({ firstVerse: '٢', lastVerse: ' ۵ ', count: '03' }, 7);
  expect(range).toEqual({ firstVerse: 2, lastVerse: 5, count: 3 });
});

it.each([
  { firstVerse: '0' },
  { firstVerse: '6' },
  { lastVerse: '8' },
  { lastVerse: '' },
  { count: '0' },
  { count: '100' },
  { count: '2.5' },
])('rejects %j', (change) => {
  expect(parseRepeatForm({ ...values, ...change }, 7)).toBeNull();
});

it('moves both ends of a one-verse range', () => {
  expect(updateRepeatForm({ ...values, lastVerse: '2' }, 'firstVerse', '4').lastVerse).toBe('4');
});

it('keeps the end of a longer range', () => {
  expect(updateRepeatForm(values, 'firstVerse', '4').lastVerse).toBe('5');
});
