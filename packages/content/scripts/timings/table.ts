import { getElement, type Surah } from '@mathani/quran';
import type { SurahTimings, TimingTable } from '@mathani/quran/timing';
import { mkdirSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import * as v from 'valibot';

export const TABLE_PATH = path.resolve(__dirname, '../../timings/minshawi.json');

export const MillisecondsSchema = v.pipe(v.number(), v.integer(), v.minValue(0));

const TableSchema = v.record(
  v.string(),
  v.object({ starts: v.array(MillisecondsSchema), end: MillisecondsSchema }),
);

/** Throws unless `timings` has one start for each verse of `surah`, in increasing order. */
export function validateSurahTimings(surah: Surah, { starts, end }: SurahTimings): void {
  if (starts.length !== surah.verseCount) {
    throw new Error(
      `surah ${surah.number} has ${starts.length} verse timings, expected ${surah.verseCount}`,
    );
  }
  const boundaries = [...starts, end];
  starts.forEach((start, index) => {
    const verseEnd = getElement(boundaries, index + 1);
    if (verseEnd <= start) {
      throw new Error(
        `times do not increase: verse ${surah.number}:${index + 1} starts at ${start} ms and ends at ${verseEnd} ms`,
      );
    }
  });
}

/** Throws unless `filePath` holds valid timings for each of `surahs`. */
export function readTimingTable(filePath: string, surahs: readonly Surah[]): TimingTable {
  try {
    const table = v.parse(TableSchema, JSON.parse(readFileSync(filePath, 'utf8')));
    for (const surah of surahs) {
      validateSurahTimings(surah, table[surah.number] ?? { starts: [], end: 0 });
    }
    return table;
  } catch (cause) {
    throw new Error(`${filePath} is not a valid timing table`, { cause });
  }
}

/** Writes through a temporary file, so that `filePath` never holds part of a table. */
export function writeTimingTable(filePath: string, table: TimingTable): void {
  const temporaryPath = `${filePath}.tmp`;
  mkdirSync(path.dirname(filePath), { recursive: true });
  try {
    writeFileSync(temporaryPath, `${JSON.stringify(table)}\n`);
    renameSync(temporaryPath, filePath);
  } finally {
    rmSync(temporaryPath, { force: true });
  }
}
