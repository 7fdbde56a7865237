import { describe, expect, it } from 'vitest';
import {
  createRequest,
  findVerseIds,
  listHighlightedTokens,
  runQuery,
} from '../test/searchSupport';
import { analyzeWordForms } from './search';

const analyzeQuery = (query, options) => analyzeWordForms(createRequest(query, options));
const findForm = (text, query, options) =>
  analyzeQuery(query, options).forms.find((form) => form.text === text);
const listCounts = (query, options) =>
  analyzeQuery(query, options).forms.map(({ text, occurrenceCount }) => [text, occurrenceCount]);

describe('analyzeWordForms', () => {
  it('counts occurrences, of which a verse may have several', () => {
    expect(analyzeQuery('إبراهيم').occurrenceCount).toBe(69);
  });

  it('lists a word once although the mushaf spells it in two ways', () => {
    expect(listCounts('إبراهيم').map(([text]) => text)).toEqual([
      'إبراهيم',
      'وإبراهيم',
      'لإبراهيم',
      'بإبراهيم',
    ]);
  });

  it('lists inner forms after matched forms', () => {
    const flags = analyzeQuery('علم').forms.map(({ isInner }) => isInner);
    expect(flags.lastIndexOf(false) + 1).toBe(flags.indexOf(true));
  });

  it.each([
    ['يعلمون', 'علم'],
    ['للصلاة', 'الصلاة'],
    ['disbelievers', 'believers'],
  ])('lists %s switched off for %s', (text, query) => {
    expect(findForm(text, query)).toMatchObject({ isInner: true, isEnabled: false });
  });

  it('counts a form only in verses that hold the other words', () => {
    expect(listCounts('الله الصمد')).toEqual([
      ['الصمد', 1],
      ['الله', 1],
    ]);
  });

  it('lists a phrase as one form', () => {
    expect(listCounts('مع العسر', { mode: 'phrase' })).toEqual([['مع العسر', 2]]);
  });

  it('follows the surah filter', () => {
    expect(analyzeQuery('الناس', { filters: { surah: 114 } }).occurrenceCount).toBe(5);
  });

  it('keeps the count of an excluded form out of the total', () => {
    const options = { filters: { surah: 114, excludedForms: ['الناس'] } };
    expect(findForm('الناس', 'الناس', options)).toMatchObject({
      occurrenceCount: 4,
      isEnabled: false,
    });
    expect(analyzeQuery('الناس', options).occurrenceCount).toBe(1);
  });

  it('counts a hyphenated word once', () => {
    expect(analyzeQuery('Ever-Living', { filters: { surah: 3 } }).occurrenceCount).toBe(1);
  });
});

describe('form filters', () => {
  it('leave out the verses of an excluded form', () => {
    expect(findVerseIds('الناس', { filters: { surah: 114, excludedForms: ['الناس'] } })).toEqual([
      '114:6',
    ]);
  });

  it('bring in and highlight an included form', () => {
    const matches = runQuery('believers', { filters: { includedForms: ['disbelievers'] } });
    expect(listHighlightedTokens(matches, '109:1', 'en')).toEqual(['disbelievers,']);
  });
});
