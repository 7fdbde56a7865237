import type { VerseLocation } from '@mathani/quran';
import type { SurahCount } from '@mathani/quran/search';

export interface GroupedVerses {
  /** The listed verses, in the Quran's order. */
  locations: readonly VerseLocation[];
  /** `total` and `surahCounts` also count the verses that a cap left out of `locations`. */
  total: number;
  surahCounts: readonly SurahCount[];
}

export type GroupedRow =
  ({ kind: 'heading' } & SurahCount) | { kind: 'verse'; location: VerseLocation };

export function groupVerses(locations: readonly VerseLocation[]): GroupedVerses {
  const counts = new Map<number, number>();
  for (const { surah } of locations) counts.set(surah, (counts.get(surah) ?? 0) + 1);
  const surahCounts = Array.from(counts, ([surah, count]) => ({ surah, count }));
  return { locations, total: locations.length, surahCounts };
}

/** The verses, with a heading before the first of each surah. */
export function listGroupedRows({ locations, surahCounts }: GroupedVerses): GroupedRow[] {
  const counts = new Map(surahCounts.map(({ surah, count }) => [surah, count]));
  const rows: GroupedRow[] = [];
  locations.forEach((location, index) => {
    const { surah } = location;
    if (surah !== locations[index - 1]?.surah) {
      rows.push({ kind: 'heading', surah, count: counts.get(surah) ?? 0 });
    }
    rows.push({ kind: 'verse', location });
  });
  return rows;
}
