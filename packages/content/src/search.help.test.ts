import { extractWords, foldWord } from '@mathani/quran/search';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { GLOSSARY } from '../../quran/src/search/glossary';
import { readSources } from '../scripts/sources';
import { createRequest, LONG_TEST, runQuery } from '../test/searchSupport';
import { getSearchHelp } from './search';
import { getVerseId } from './surahs';

const getHelp = (query, options) => getSearchHelp(createRequest(query, options));
const listSuggestions = (query, options) =>
  getHelp(query, options).suggestions.map((suggestion) => suggestion.query);

describe('suggestions', () => {
  it.each([
    ['musa', 'Moses'],
    ['Moosa', 'Moses'],
    ['ibrahim', 'Abraham'],
    ['zakat', 'zakah'],
    ['salah', 'prayer'],
    ['jannah', 'Paradise'],
    ['al-jannah', 'Paradise'],
    ['shaytan', 'Satan'],
    ['shaitaan', 'Satan'],
    ['musa firaun', 'Moses Pharaoh'],
    ['musa staff', 'Moses staff'],
    ['mercifull', 'merciful'],
    ['pharoah', 'pharaoh'],
    ['إبراهمي', 'إبراهيم'],
    ['الصراط المستفيم', 'الصراط المستقيم'],
  ])('offer for %s first %s', (query, expected) => {
    expect(listSuggestions(query)[0]).toBe(expected);
  });

  it('carry the number of verses', () => {
    expect(getHelp('ibrahim', { scope: 'ar' }).suggestions).toEqual([
      { query: 'إبراهيم', total: 63 },
    ]);
  });

  it('correct a word that exists but does not fit the phrase', () => {
    expect(listSuggestions('lord of the words', { mode: 'phrase' })).toContain(
      'lord of the worlds',
    );
  });

  it('number at most three', () => {
    expect(listSuggestions('xight')).toHaveLength(3);
  });

  it('are empty when no word is near', () => {
    expect(listSuggestions('xqzzyv')).toEqual([]);
  });

  it('come from a glossary whose every term occurs in the text', () => {
    const terms = Object.values(GLOSSARY).flatMap((text) => text.split(', '));
    expect(terms.filter((term) => runQuery(term, { mode: 'phrase' }).total === 0)).toEqual([]);
  });
});

describe('alternatives', () => {
  it.each([
    ['الزكاة', { scope: 'en' }, { scope: 'both', mode: 'words', wholeWords: false, total: 28 }],
    [
      'الصمد الله',
      { scope: 'ar', mode: 'phrase' },
      { scope: 'ar', mode: 'words', wholeWords: false, total: 1 },
    ],
    ['قبور', { wholeWords: true }, { scope: 'both', mode: 'words', wholeWords: false, total: 5 }],
    [
      'الصمد الله',
      { scope: 'en', mode: 'phrase' },
      { scope: 'both', mode: 'words', wholeWords: false, total: 1 },
    ],
  ])('widen %s from %j', (query, options, expected) => {
    expect(getHelp(query, options).alternatives).toEqual([expected]);
  });
});

describe('closest verses', () => {
  it('start with the half-remembered verse and highlight its matching words', () => {
    const [{ verseIndex, highlights }] = getHelp('إنا وهبناك الكوثر').closestVerses;
    expect([getVerseId(verseIndex), highlights.ar]).toEqual(['108:1', [0, 2]]);
  });

  it('number five', () => {
    expect(getHelp('indeed with hardship comes relaxation').closestVerses).toHaveLength(5);
  });

  it('need three words', () => {
    expect(getHelp('وهبناك الكوثر').closestVerses).toEqual([]);
  });
});

const { everydayTexts, englishTexts } = readSources();
const CASE_COUNT = 1000;

/** Uniform random integers, `size` to a case. */
const sampleIntegers = (size) =>
  fc.sample(fc.noBias(fc.array(fc.nat(), { minLength: size, maxLength: size })), {
    seed: 1,
    numRuns: 2 * CASE_COUNT,
  });
const pickItem = (items, integer) => items[integer % items.length];

/** The share of the first `CASE_COUNT` cases without results that `isHelped` accepts. */
function measureRate(cases, options, isHelped) {
  const emptyCases = cases
    .filter(({ query }) => runQuery(query, options).total === 0)
    .slice(0, CASE_COUNT);
  expect(emptyCases).toHaveLength(CASE_COUNT);
  return (
    emptyCases.filter((testCase) => isHelped(getHelp(testCase.query, options), testCase)).length /
    CASE_COUNT
  );
}

describe.each([
  ['ar', everydayTexts, 'ابتثجحخدذرزسشصضطظعغفقكلمنهوي'],
  ['en', englishTexts, 'abcdefghijklmnopqrstuvwxyz'],
])('on seeded random cases in %s', (scope, texts, alphabet) => {
  const verses = texts.map((text, verseIndex) => ({
    verseIndex,
    words: extractWords(text.replaceAll('\u0670', '')),
  }));
  const vocabulary = [...new Set(verses.flatMap(({ words }) => words))];

  it(
    'a word with one typing error is suggested at least 90% of the time',
    LONG_TEST,
    async ({ annotate }) => {
      const longWords = vocabulary.filter(({ length }) => length >= 5);
      const cases = sampleIntegers(4).map(([wordSeed, offsetSeed, letterSeed, errorSeed]) => {
        const word = pickItem(longWords, wordSeed);
        const offset = offsetSeed % word.length;
        const letter = pickItem(alphabet, letterSeed);
        const [current, next = '', ...rest] = word.slice(offset);
        const edits = [letter + next, next, letter + current + next, next + current];
        return { word, query: word.slice(0, offset) + pickItem(edits, errorSeed) + rest.join('') };
      });
      const rate = measureRate(cases, { scope }, ({ suggestions }, { word }) =>
        suggestions.some(({ query }) => foldWord(query.toLowerCase()) === foldWord(word)),
      );
      await annotate(`rate ${rate}`);
      expect(rate).toBeGreaterThanOrEqual(0.9);
    },
  );

  it.for(['words', 'phrase'])(
    'in %s mode a verse with one word of six replaced is among the closest 19 times in 20',
    LONG_TEST,
    async (mode, { annotate }) => {
      const longVerses = verses.filter(({ words }) => words.length >= 6);
      const cases = sampleIntegers(4).map(([verseSeed, startSeed, offsetSeed, wordSeed]) => {
        const { verseIndex, words } = pickItem(longVerses, verseSeed);
        const start = startSeed % (words.length - 5);
        return {
          verseIndex,
          query: words
            .slice(start, start + 6)
            .with(offsetSeed % 6, pickItem(vocabulary, wordSeed))
            .join(' '),
        };
      });
      const rate = measureRate(cases, { scope, mode }, ({ closestVerses }, expected) =>
        closestVerses.some(({ verseIndex }) => verseIndex === expected.verseIndex),
      );
      await annotate(`rate ${rate}`);
      expect(rate).toBeGreaterThanOrEqual(0.95);
    },
  );
});
