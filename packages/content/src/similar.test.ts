import { formatVerseId, parseVerseId } from '@mathani/quran';
import { SIMILARITY_SCOPES } from '@mathani/quran/similarity';
import fc from 'fast-check';
import { statSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import { getSimilarPairCount } from './pairTable';
import { getSharedPassages, getSimilarVerses } from './similar';
import { getVerseLocation, VERSE_COUNT } from './surahs';
import { getVerse } from './verses';

const locations = Array.from({ length: VERSE_COUNT }, (_, index) => getVerseLocation(index));
const pairedLocations = locations.filter((location) => getSimilarPairCount(location) > 0);

const sampleItems = (items, numRuns) => fc.sample(fc.constantFrom(...items), { seed: 1, numRuns });
const listVerseIds = (matches) => matches.map(({ location }) => formatVerseId(location));
const findMatch = (getMatches, sourceId, verseId) =>
  getMatches(parseVerseId(sourceId), 'wholeQuran').find(
    ({ location }) => formatVerseId(location) === verseId,
  );

function collectTerms(location) {
  const words = getVerse(location).textArNormalized.split(' ');
  const wordPairs = words.slice(1).map((word, index) => `${words[index]} ${word}`);
  return { words: new Set(words), wordPairs: new Set(wordPairs) };
}

function computeJaccard(a, b) {
  const sharedCount = [...a].filter((term) => b.has(term)).length;
  return sharedCount / (a.size + b.size - sharedCount);
}

function computePlainScore(a, b) {
  const wordScore = computeJaccard(a.words, b.words);
  if (a.wordPairs.size === 0 && b.wordPairs.size === 0) return wordScore;
  return 0.6 * wordScore + 0.4 * computeJaccard(a.wordPairs, b.wordPairs);
}

describe('getSimilarVerses', () => {
  it('holds 1,197 pairs over 764 verses', () => {
    const entryCount = locations.reduce((sum, location) => sum + getSimilarPairCount(location), 0);
    expect(entryCount / 2).toBe(1197);
    expect(pairedLocations).toHaveLength(764);
  });

  it.each([
    ['2:48', '2:123', 0.825],
    ['2:62', '5:69', 0.632],
    ['2:1', '3:1', 1],
    ['44:3', '97:1', 0.45],
  ])('scores %s and %s at %d in both directions', (first, second, expected) => {
    expect(findMatch(getSimilarVerses, first, second).score).toBeCloseTo(expected, 3);
    expect(findMatch(getSimilarVerses, second, first).score).toBeCloseTo(expected, 3);
  });

  it('agrees with the plain formula on a seeded sample', { timeout: 60_000 }, () => {
    const terms = new Map(locations.map((location) => [location, collectTerms(location)]));
    for (const source of [...sampleItems(locations, 40), ...sampleItems(pairedLocations, 40)]) {
      const expected = locations
        .map((location) => ({
          location,
          score: Number(computePlainScore(terms.get(source), terms.get(location)).toFixed(6)),
        }))
        .filter(({ location, score }) => location !== source && score >= 0.45)
        .sort((a, b) => b.score - a.score);
      expect(getSimilarVerses(source, 'wholeQuran')).toMatchObject(expected);
    }
  });

  it.each([
    ['55:13', 'thisSurah', 30],
    ['55:13', 'otherSurahs', 0],
    ['2:1', 'thisSurah', 0],
    ['2:1', 'otherSurahs', 5],
  ])('finds for %s in %s %d verses', (verseId, scope, expected) => {
    expect(getSimilarVerses(parseVerseId(verseId), scope)).toHaveLength(expected);
  });
});

describe('getSharedPassages', () => {
  const sources = sampleItems(locations, 200);

  it.each([
    ['2:58', '7:161'],
    ['6:151', '17:31'],
    ['28:20', '36:20'],
    ['2:255', '3:2'],
  ])('finds %s and %s as a strong match in both directions', (first, second) => {
    expect(findMatch(getSharedPassages, first, second).isWeak).toBe(false);
    expect(findMatch(getSharedPassages, second, first).isWeak).toBe(false);
  });

  it('marks the shared run and no later repeat of its words', () => {
    const { sharedTokenIndexes } = findMatch(getSharedPassages, '3:2', '2:255');
    expect(sharedTokenIndexes).toEqual([0, 1, 2, 3, 4, 5, 6]);
  });

  it('leaves the gap and the pause mark inside a run unmarked', () => {
    const { sharedTokenIndexes } = findMatch(getSharedPassages, '6:151', '17:31');
    expect(sharedTokenIndexes).toEqual([0, 1, 2, 4, 6, 7, 8]);
  });

  it('marks every word of a run in which one word has moved', () => {
    const { sharedTokenIndexes } = findMatch(getSharedPassages, '28:20', '36:20');
    expect(sharedTokenIndexes).toEqual([0, 1, 2, 3, 4, 5, 6]);
  });

  it('flags a match of only a common formula as weak', () => {
    // Five verses of this surah open with "O you who have believed".
    const passages = getSharedPassages({ surah: 49, verse: 11 }, 'thisSurah');
    expect(passages.find(({ location }) => location.verse === 1).isWeak).toBe(true);
  });

  it('does not flag a match that contains the whole of a short source as weak', () => {
    const wholeMatches = getSharedPassages({ surah: 37, verse: 110 }, 'wholeQuran').filter(
      ({ sharedTokenIndexes }) => sharedTokenIndexes.length === 3,
    );
    expect(new Set(wholeMatches.map(({ isWeak }) => isWeak))).toEqual(new Set([false]));
  });

  it.each(SIMILARITY_SCOPES)('gives %s its own ten passages', (scope) => {
    expect(getSharedPassages({ surah: 2, verse: 255 }, scope)).toHaveLength(10);
  });

  it('keeps each passage inside its scope', () => {
    const outOfScope = sources.flatMap((source) => [
      ...getSharedPassages(source, 'thisSurah').filter(
        ({ location }) => location.surah !== source.surah,
      ),
      ...getSharedPassages(source, 'otherSurahs').filter(
        ({ location }) => location.surah === source.surah,
      ),
    ]);
    expect(outOfScope).toEqual([]);
  });

  it('repeats neither the source, a stored pair nor another passage', () => {
    for (const source of pairedLocations) {
      const verseIds = [
        formatVerseId(source),
        ...listVerseIds(getSimilarVerses(source, 'wholeQuran')),
        ...listVerseIds(getSharedPassages(source, 'wholeQuran')),
      ];
      expect(verseIds).toEqual([...new Set(verseIds)]);
    }
  });

  it('is bundled in under 1 MB', () => {
    const { size } = statSync(new URL('../generated/similar-passages.json', import.meta.url));
    expect(size).toBeLessThan(1_000_000);
  });
});
