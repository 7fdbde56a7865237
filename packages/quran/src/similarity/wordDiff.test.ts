import { describe, expect, it } from 'vitest';
import { diffVerses } from './wordDiff';

function diffTexts(sourceText, otherText) {
  const { source, other } = diffVerses(sourceText, otherText);
  return [Object.fromEntries(source), Object.fromEntries(other)];
}

describe('diffVerses', () => {
  it('marks a word that only the other text has as added', () => {
    expect(diffTexts('ب د', 'ب ج د')).toEqual([{}, { 1: 'added' }]);
  });

  it('marks a word that only the source has as missing', () => {
    expect(diffTexts('ب ج د', 'ب د')).toEqual([{ 1: 'missing' }, {}]);
  });

  it('marks words that replace each other as changed', () => {
    expect(diffTexts('ب ج د', 'ب س ع د')).toEqual([
      { 1: 'changed' },
      { 1: 'changed', 2: 'changed' },
    ]);
  });

  it('marks a word at another position as moved in both texts', () => {
    expect(diffTexts('ب ج د س', 'ج د س ب')).toEqual([{ 0: 'moved' }, { 3: 'moved' }]);
  });

  it('marks a word that is both moved and inflected differently as changed', () => {
    expect(diffTexts('كَتَبَ ج د', 'ج د كُتِبَ')).toEqual([{ 0: 'changed' }, { 2: 'changed' }]);
  });

  it('separates a changed word from the missing word beside it', () => {
    expect(diffTexts('ب ج وَلَا د', 'ب فَلَا د')).toEqual([
      { 1: 'missing', 2: 'changed' },
      { 1: 'changed' },
    ]);
  });

  it.each([
    ['a case vowel', 'يَوْمَ', 'يَوْمُ'],
    ['an inner vowel', 'مِتُّمْ', 'مُتُّمْ'],
    ['a long vowel in small script', 'مَلِكِ', 'مَـٰلِكِ'],
    ['an inner shadda', 'أَلَا', 'أَلَّا'],
    ['a conjunction', 'إِنَّ', 'فَإِنَّ'],
  ])('marks words that differ only in %s as changed', (_, first, second) => {
    expect(diffTexts(first, second)).toEqual([{ 0: 'changed' }, { 0: 'changed' }]);
  });

  it.each([
    ['an assimilation shadda', 'ل\u0651\u064Eهُمْ', 'لَهُمْ'],
    ['a madda', 'وَلَا\u0653', 'وَلَا'],
    ['a sukun', 'عَلَيْهِمْ', 'عَلَيْهِم'],
    ['a small meem', 'مِنۢ', 'مِن'],
    ['a lengthened pronoun', 'بِهِۦٓ', 'بِهِ'],
  ])('ignores %s, which depends on the neighbouring word', (_, first, second) => {
    expect(diffTexts(first, second)).toEqual([{}, {}]);
  });

  it('counts pause marks in token indexes and does not compare them', () => {
    expect(diffTexts('ب ۚ ج د', 'ب ج')).toEqual([{ 3: 'missing' }, {}]);
  });
});
