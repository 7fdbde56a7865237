import { describe, expect, it } from 'vitest';
import { detectLanguage } from './detectLanguage';
import { createLocale } from './locale';
import { MESSAGES } from './messages';

const arabic = createLocale('ar');
const english = createLocale('en');

it.each([
  [1, 'آية واحدة'],
  [2, 'آيتان'],
  [7, '٧ آيات'],
  [11, '١١ آية'],
  [109, '١٠٩ آيات'],
  [200, '٢٠٠ آية'],
  [6236, '٦٬٢٣٦ آية'],
])('selects the Arabic plural form for %i', (count, expected) => {
  expect(arabic.formatMessage('count.verses', { count })).toBe(expected);
});

it.each([
  [1, '1 verse'],
  [6236, '6,236 verses'],
])('selects the English plural form for %i', (count, expected) => {
  expect(english.formatMessage('count.verses', { count })).toBe(expected);
});

it('inserts a parameter literally, even when it looks like a pattern', () => {
  expect(english.formatMessage('verse.open', { title: '$& {title}' })).toBe('Open $& {title}');
});

it('formats a verse title in Arabic', () => {
  expect(arabic.formatVerseTitle({ surah: 2, verse: 255 })).toBe('البقرة ٢:٢٥٥');
});

it.each([
  ['(٢) رحمة mercy', 'ar'],
  ['2: mercy رحمة', 'en'],
  ['2:255', undefined],
])('detects the language of %j from its first letter', (text, expected) => {
  expect(detectLanguage(text)).toBe(expected);
});

describe('the message catalog', () => {
  const listTemplates = (forms) => (typeof forms === 'string' ? [forms] : Object.values(forms));
  const listPlaceholders = (forms) =>
    [
      ...new Set(
        listTemplates(forms)
          .join()
          .match(/\{\w+\}/g),
      ),
    ]
      .sort()
      .join();
  const findKeys = (predicate) => Object.keys(MESSAGES).filter((key) => predicate(MESSAGES[key]));

  it('uses the same placeholders in both languages', () => {
    expect(findKeys(({ ar, en }) => listPlaceholders(ar) !== listPlaceholders(en))).toEqual([]);
  });

  it('has the dual and the few form wherever English has a plural', () => {
    expect(
      findKeys(
        ({ ar, en }) => typeof en !== 'string' && typeof ar !== 'string' && !(ar.two && ar.few),
      ),
    ).toEqual([]);
  });
});
