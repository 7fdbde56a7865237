import type { Surah } from '@mathani/quran';
import type { SurahTimings, TimingTable } from '@mathani/quran/timing';
import pRetry from 'p-retry';
import * as v from 'valibot';
import { MillisecondsSchema, validateSurahTimings } from './table';

/** The publisher's id for al-Minshawi's murattal recording. */
const READ_ID = 112;
const RETRY_COUNT = 3;

const RowsSchema = v.array(
  v.object({ start_time: MillisecondsSchema, end_time: MillisecondsSchema }),
);

export interface ImportOptions {
  /** The part of the address before `/ayat_timing`. */
  apiUrl: string;
  timeoutMs: number;
  /** The delay before the first retry. It doubles for each later one. */
  retryDelayMs: number;
  onProgress: (surah: Surah) => void;
}

async function fetchRows(url: URL, timeoutMs: number): Promise<v.InferOutput<typeof RowsSchema>> {
  try {
    const response = await fetch(url, { signal: AbortSignal.timeout(timeoutMs) });
    if (!response.ok) throw new Error(`HTTP ${response.status}`);
    return v.parse(RowsSchema, await response.json());
  } catch (cause) {
    throw new Error(`GET ${url} failed`, { cause });
  }
}

async function fetchSurahTimings(surah: Surah, options: ImportOptions): Promise<SurahTimings> {
  const baseUrl = options.apiUrl.trim().replace(/\/+$/, '');
  const url = new URL(`${baseUrl}/ayat_timing?surah=${surah.number}&read=${READ_ID}`);
  const rows = await pRetry(() => fetchRows(url, options.timeoutMs), {
    retries: RETRY_COUNT,
    minTimeout: options.retryDelayMs,
  });
  // A first row at 0 ms is the opening, except in surah 9, which this recording starts without one.
  // Taking the last `verseCount` rows alone would shift the verses of a response that lacks a row.
  const hasOpening =
    rows.length > surah.verseCount || (surah.number !== 9 && rows[0]?.start_time === 0);
  const timings = {
    starts: rows.slice(hasOpening ? 1 : 0).map((row) => row.start_time),
    end: rows.at(-1)?.end_time ?? 0,
  };
  validateSurahTimings(surah, timings);
  return timings;
}

/** Fetches and validates the timings of each of `surahs`, and throws at the first failure. */
export async function fetchTimingTable(
  surahs: readonly Surah[],
  options: ImportOptions,
): Promise<TimingTable> {
  const table: TimingTable = {};
  for (const surah of surahs) {
    table[surah.number] = await fetchSurahTimings(surah, options);
    options.onProgress(surah);
  }
  return table;
}
