import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../generated');

/** Writes `generated/<name>.json`. */
export function writeGeneratedJson(name: string, value: unknown): void {
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  writeFileSync(path.join(OUTPUT_DIRECTORY, `${name}.json`), JSON.stringify(value));
}
