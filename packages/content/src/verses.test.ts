import { createHash } from 'node:crypto';
import { expect, it } from 'vitest';
import { listVerseTexts } from '../test/verseTexts';
import { getVerse } from './verses';

const computeChecksum = (texts) => createHash('sha256').update(texts.join('\n')).digest('hex');

it('bundles Tanzil Uthmani 1.1 unaltered', () => {
  expect(computeChecksum(listVerseTexts('ar'))).toBe(
    '3a802babd61fd0835121feea6c054e16df4809417968e1f7b58aa18cdbae6e66',
  );
});

it('bundles the Saheeh International translation unaltered', () => {
  expect(computeChecksum(listVerseTexts('en'))).toBe(
    '36f7882553c029d4528488e844113bbf23954567127e5a734f014ab56306e01f',
  );
});

it('returns the complete Verse record', () => {
  expect(getVerse({ surah: 112, verse: 2 })).toEqual({
    id: '112:2',
    surah: 112,
    number: 2,
    textAr: listVerseTexts('ar')[6222],
    textArNormalized: 'الله الصمد',
    textEn: 'Allah, the Eternal Refuge.',
    wordCount: 2,
    letterCount: 9,
    dotCount: 0,
  });
});

it('throws for a verse that does not exist', () => {
  expect(() => getVerse({ surah: 1, verse: 8 })).toThrow('verse 1:8 does not exist');
});
