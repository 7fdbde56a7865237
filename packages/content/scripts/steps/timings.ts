import { existsSync } from 'node:fs';
import { writeGeneratedJson } from '../output';
import type { Sources } from '../sources';
import { readTimingTable, TABLE_PATH } from '../timings/table';

export function writeTimings({ surahs }: Sources): void {
  writeGeneratedJson('timings', existsSync(TABLE_PATH) ? readTimingTable(TABLE_PATH, surahs) : {});
}
