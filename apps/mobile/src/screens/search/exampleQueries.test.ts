import { searchQuran } from '@mathani/content/search';
import { describe, expect, it } from 'vitest';
import { listExampleQueries } from './exampleQueries';

describe.each(['words', 'phrase', 'ref'] as const)('example queries in %s mode', (mode) => {
  it.each(['ar', 'en', 'both'] as const)('find verses in scope %s', (scope) => {
    const failingQueries = listExampleQueries(mode, scope).filter((query) => {
      const outcome = searchQuran({ query, scope, mode, wholeWords: true });
      return 'error' in outcome || outcome.total === 0;
    });
    expect(failingQueries).toEqual([]);
  });
});
