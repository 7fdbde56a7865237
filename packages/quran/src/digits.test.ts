import { expect, it } from 'vitest';
import { parseInteger } from './digits';

it.each(['255', '٢٥٥', '۲۵۵', ' 255 ', '\u200f٢٥٥\u200e', '0255'])('parses %j as 255', (text) => {
  expect(parseInteger(text)).toBe(255);
});

it.each(['', '2.5', '-3', '1e2', '2 5', 'abc'])('rejects %j', (text) => {
  expect(parseInteger(text)).toBeNull();
});
