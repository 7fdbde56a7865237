import type { SurahTimings, TimingTable } from '@mathani/quran/timing';

/** Returns null when the content was built without the table that `npm run timings` imports. */
export function loadSurahTimings(surahNumber: number): SurahTimings | null {
  const table = require('../generated/timings.json') as TimingTable;
  return table[surahNumber] ?? null;
}
