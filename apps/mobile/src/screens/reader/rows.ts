import { getSurah } from '@mathani/content';
import { listNumbersUpTo } from '@mathani/quran';

/** A verse's row is its number, which is also the row's index. */
export type Row = 'heading' | number | 'nextSurah';

// With the heading as ListHeaderComponent, LegendList can wait 8 frames before it shows any row.
export function listRows(surah: number): Row[] {
  return ['heading', ...listNumbersUpTo(getSurah(surah).verseCount), 'nextSurah'];
}

export function getRowKind(row: Row): string {
  return typeof row === 'number' ? 'verse' : row;
}
