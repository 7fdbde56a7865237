import { buildIndex } from '@mathani/quran/search';
import { writeGeneratedJson } from '../output';
import { tokenizeSources } from '../search/tokens';
import type { Sources } from '../sources';

export function writeSearchIndexes(sources: Sources): void {
  const { ar, en } = tokenizeSources(sources);
  writeGeneratedJson('search-ar', buildIndex('ar', ar));
  writeGeneratedJson('search-en', buildIndex('en', en));
}
