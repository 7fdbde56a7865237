import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../generated');

/** Writes `generated/<relativePath>`. */
export function writeGeneratedFile(relativePath: string, contents: string): void {
  const filePath = path.join(OUTPUT_DIRECTORY, relativePath);
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(filePath, contents);
}

/** Writes `generated/<name>.json`. */
export function writeGeneratedJson(name: string, value: unknown): void {
  writeGeneratedFile(`${name}.json`, JSON.stringify(value));
}
