import { describe, expect, it } from 'vitest';
import { getBaseForm, getStem } from './stems';

describe('getBaseForm', () => {
  it.each([
    ['وَقَالَ', 'قال'],
    ['فَقَالَ', 'قال'],
    ['فَلْيَكْتُبْ', 'ليكتب'],
  ])('removes the conjunction of %s', (word, expected) => {
    expect(getBaseForm(word)).toBe(expected);
  });

  it.each([
    ['فَضْلُ', 'فضل'],
    ['فَض\u0651\u064Eلَ', 'فضل'],
    ['وَعْدُ', 'وعد'],
    ['فِى', 'في'],
  ])('keeps the root letter that begins %s', (word, expected) => {
    expect(getBaseForm(word)).toBe(expected);
  });
});

describe('getStem', () => {
  it.each([
    ['ينفعكم', 'نفعا'],
    ['بامولكم', 'امولهم'],
    ['العذاب', 'عذابا'],
    ['بالله', 'لله'],
  ])('is equal for %s and %s', (first, second) => {
    expect(getStem(first)).toBe(getStem(second));
  });

  it.each([
    ['الله', 'اليل'],
    ['ءامنوا', 'من'],
    ['الناس', 'النساء'],
  ])('differs for %s and %s', (first, second) => {
    expect(getStem(first)).not.toBe(getStem(second));
  });
});
