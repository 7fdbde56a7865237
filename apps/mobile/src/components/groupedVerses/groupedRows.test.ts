import { parseVerseId } from '@mathani/quran';
import { describe, expect, it } from 'vitest';
import { groupVerses, listGroupedRows } from './groupedRows';

describe('listGroupedRows', () => {
  it('puts a heading with its count before the verses of each surah', () => {
    const verses = groupVerses((['2:183', '2:184', '4:92'] as const).map(parseVerseId));
    expect(listGroupedRows(verses)).toEqual([
      { kind: 'heading', surah: 2, count: 2 },
      { kind: 'verse', location: { surah: 2, verse: 183 } },
      { kind: 'verse', location: { surah: 2, verse: 184 } },
      { kind: 'heading', surah: 4, count: 1 },
      { kind: 'verse', location: { surah: 4, verse: 92 } },
    ]);
  });

  it('shows the true count of a capped surah, and no heading past the cap', () => {
    const rows = listGroupedRows({
      locations: [{ surah: 2, verse: 183 }],
      total: 6,
      surahCounts: [
        { surah: 2, count: 5 },
        { surah: 4, count: 1 },
      ],
    });
    expect(rows.filter(({ kind }) => kind === 'heading')).toEqual([
      { kind: 'heading', surah: 2, count: 5 },
    ]);
  });
});
