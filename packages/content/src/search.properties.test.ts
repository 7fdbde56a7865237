import { normalizeArabicText } from '@mathani/quran';
import { foldWord, SpellingTier } from '@mathani/quran/search';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { tokenizeSources } from '../scripts/search/tokens';
import { readSources } from '../scripts/sources';
import { createRequest, LONG_TEST, runQuery } from '../test/searchSupport';
import { analyzeWordForms, getSearchHelp, searchQuran } from './search';

const sources = readSources();
const tokenizedTexts = tokenizeSources(sources);

/** Every form of a verse with the word offsets and the token that it covers. */
function listOccurrences(tokens) {
  let offset = 0;
  return tokens.flatMap(({ words, joinedForms }, tokenIndex) => [
    ...joinedForms.map((form) => {
      const start = offset + form.wordIndex;
      return { form, tokenIndex, start, end: start + form.wordCount };
    }),
    ...words.map((form) => ({ form, tokenIndex, start: offset, end: ++offset })),
  ]);
}

function createFormPredicate(word, allowsParticles, allowsSuffix) {
  const typedKey = foldWord(word);
  const isPrefix = allowsSuffix && !word.endsWith('ة');
  return ({ form }) =>
    form.keys.some(
      ({ key, tier, isStem, minPrefixLength }) =>
        tier === SpellingTier.everyday &&
        (allowsParticles || !isStem) &&
        typedKey.length >= minPrefixLength &&
        (isPrefix ? key.startsWith(typedKey) : key === typedKey),
    );
}

function scanWords(occurrences, predicates) {
  const matches = predicates.map((predicate) => occurrences.filter(predicate));
  return matches.every(({ length }) => length > 0) ? matches.flat() : [];
}

function scanPhrase(occurrences, [firstPredicate, ...predicates]) {
  return predicates
    .reduce(
      (runs, predicate) =>
        runs.flatMap((run) =>
          occurrences
            .filter((next) => next.start === run.at(-1).end && predicate(next))
            .map((next) => [...run, next]),
        ),
      occurrences.filter(firstPredicate).map((occurrence) => [occurrence]),
    )
    .flat();
}

/** `[verseIndex, tokenIndexes]` of each matching verse, without the index. */
function scanVerses(verses, words, { mode, wholeWords }) {
  const isPhrase = mode === 'phrase';
  const predicates = words.map((word, index) =>
    createFormPredicate(
      word,
      !wholeWords && (!isPhrase || index === 0),
      !wholeWords && (!isPhrase || index === words.length - 1),
    ),
  );
  return verses.flatMap((occurrences, verseIndex) => {
    const matches = (isPhrase ? scanPhrase : scanWords)(occurrences, predicates);
    const tokenIndexes = [...new Set(matches.map(({ tokenIndex }) => tokenIndex))].sort(
      (a, b) => a - b,
    );
    return matches.length > 0 ? [[verseIndex, tokenIndexes]] : [];
  });
}

describe.each(['ar', 'en'])('the %s index', (language) => {
  const verses = tokenizedTexts[language].map(listOccurrences);
  const verseWords = tokenizedTexts[language].map((tokens) =>
    tokens.flatMap(({ words }) => words.map(({ text }) => text)),
  );
  const queryArbitrary = fc
    .record({
      verseIndex: fc.noBias(fc.nat(verses.length - 1)),
      offset: fc.nat(),
      wordCount: fc.integer({ min: 1, max: 4 }),
      lastWordLength: fc.integer({ min: 2, max: 9 }),
      wholeWords: fc.boolean(),
    })
    .map(({ verseIndex, offset, wordCount, lastWordLength, wholeWords }) => {
      const start = offset % verseWords[verseIndex].length;
      const words = verseWords[verseIndex].slice(start, start + wordCount);
      return {
        wholeWords,
        words: wholeWords ? words : words.with(-1, words.at(-1).slice(0, lastWordLength)),
      };
    })
    // The scan knows neither the minimum length nor the second reading of a final ئ.
    .filter(({ words }) => words.join('').length > 1 && !words.some((word) => word.endsWith('ئ')));

  it.each(['words', 'phrase'])('agrees with a plain scan in %s mode', LONG_TEST, (mode) => {
    fc.assert(
      fc.property(queryArbitrary, ({ words, wholeWords }) => {
        const expected = scanVerses(verses, words, { mode, wholeWords });
        const { total, verseIndexes, getHighlights } = runQuery(words.join(' '), {
          mode,
          wholeWords,
        });
        expect(total).toBe(expected.length);
        expect(verseIndexes.map((index) => [index, getHighlights(index)[language]])).toEqual(
          expected.slice(0, 2000),
        );
      }),
      { seed: 1, numRuns: 100 },
    );
  });
});

describe.each(['words', 'phrase'])('in %s mode every verse finds itself', (mode) => {
  it.each([
    ['in everyday spelling', sources.everydayTexts.map((text) => text.replace(/[^ء-ي ]/g, ''))],
    ['as pasted from the mushaf', sources.mushafTexts],
    ['in normalized mushaf spelling', sources.mushafTexts.map(normalizeArabicText)],
    ['in English', sources.englishTexts],
  ])('%s', LONG_TEST, (_, texts) => {
    expect(
      texts.filter(
        (text, verseIndex) => !runQuery(text, { mode }).verseIndexes.includes(verseIndex),
      ),
    ).toEqual([]);
  });
});

it('no string makes a search throw', LONG_TEST, () => {
  const fragment = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 6 }),
    fc.string({
      unit: fc.integer({ min: 0x600, max: 0x6ff }).map((code) => String.fromCharCode(code)),
    }),
    fc.constantFrom(
      ' ',
      '\n',
      '\ud800',
      '\u0670',
      'و',
      'يا',
      'الله',
      'the',
      '-',
      '(2:255)',
      '۝',
      '__proto__',
      '﷽',
    ),
  );
  const options = fc.record({
    scope: fc.constantFrom('ar', 'en', 'both'),
    mode: fc.constantFrom('words', 'phrase', 'ref'),
    wholeWords: fc.boolean(),
  });
  fc.assert(
    fc.property(fc.array(fragment), options, (fragments, requestOptions) => {
      const request = createRequest(fragments.join(''), requestOptions);
      for (const call of [searchQuran, analyzeWordForms, getSearchHelp]) {
        expect(() => call(request)).not.toThrow();
      }
    }),
    { seed: 1, numRuns: 1000 },
  );
});
