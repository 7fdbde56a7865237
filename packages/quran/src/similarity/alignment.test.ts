import { describe, expect, it } from 'vitest';
import { createAligner } from './alignment';

/** One term a character. An uppercase letter is another inflection of the lowercase one. */
function createTerms(characters, continuationRarity = 4) {
  return [...characters].map((character, wordIndex) => ({
    wordIndex,
    formId: character.charCodeAt(0),
    stemId: character.toLowerCase().charCodeAt(0),
    formRarity: 4,
    stemRarity: 3,
    continuationRarity,
  }));
}

function alignCharacters(a, b) {
  const { score, wordIndexesB } = createAligner(createTerms(b))(createTerms(a));
  return { score, wordIndexes: wordIndexesB.toSorted((first, second) => first - second) };
}

describe('createAligner', () => {
  it('sums the rarities of a shared run', () => {
    expect(alignCharacters('---abc', '....abc.')).toEqual({ score: 12, wordIndexes: [4, 5, 6] });
  });

  it('adds a bonus for a shared opening', () => {
    expect(alignCharacters('abc-', 'abc.').score).toBe(16);
  });

  it('continues across a small gap, with a penalty', () => {
    expect(alignCharacters('---abc', '...a.bc')).toEqual({ score: 10.5, wordIndexes: [3, 5, 6] });
  });

  it('ends before a gap that costs more than the words after it', () => {
    expect(alignCharacters('abc', 'ab....c').wordIndexes).toEqual([0, 1]);
  });

  it('follows words in a different order', () => {
    expect(alignCharacters('---abc', '...cba')).toEqual({ score: 12, wordIndexes: [3, 4, 5] });
  });

  it('matches each word at most once', () => {
    expect(alignCharacters('abab', 'ab').wordIndexes).toEqual([0, 1]);
  });

  it('scores another inflection by the rarity of its stem', () => {
    expect(alignCharacters('---abc', '...aBc').score).toBe(11);
  });

  it('discounts the words that a set phrase makes predictable', () => {
    expect(createAligner(createTerms('...abc', 0))(createTerms('---abc', 0)).score).toBe(8);
  });

  it('is empty when no stem is shared', () => {
    expect(alignCharacters('abc', 'xyz')).toEqual({ score: 0, wordIndexes: [] });
  });
});
