import { readdirSync } from 'node:fs';
import path from 'node:path';

const CONTENT_DIRECTORY = path.resolve(__dirname, '../../../packages/content/generated');

/** The generated files that any test in the current file has loaded, since they share one cache. */
export function listLoadedContent() {
  return readdirSync(CONTENT_DIRECTORY, { recursive: true }).filter(
    (relativePath) => require.cache[path.join(CONTENT_DIRECTORY, relativePath)],
  );
}
