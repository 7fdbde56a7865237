import { countText } from '@mathani/quran';
import type { CountColumns } from '../../src/counts';
import { writeGeneratedJson } from '../output';
import type { Sources } from '../sources';

export function writeCounts({ mushafTexts }: Sources): void {
  const counts = mushafTexts.map(countText);
  writeGeneratedJson('counts', {
    wordCount: counts.map(({ wordCount }) => wordCount),
    letterCount: counts.map(({ letterCount }) => letterCount),
    dotCount: counts.map(({ dotCount }) => dotCount),
  } satisfies CountColumns);
}
