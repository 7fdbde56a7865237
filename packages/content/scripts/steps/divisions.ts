import type { Divisions } from '../../src/divisions';
import { writeGeneratedJson } from '../output';

export async function writeDivisions(): Promise<void> {
  // quran-meta is published as an ES module only.
  const { getAyahMeta, meta } = await import('quran-meta/hafs');
  const verseIndexes = Array.from({ length: meta.numAyahs }, (_, verseIndex) => verseIndex);
  const listVersesWith = (flag: 'isStartOfJuz' | 'isStartOfPage' | 'isSajdahAyah'): number[] =>
    verseIndexes.filter((verseIndex) => getAyahMeta(verseIndex + 1)[flag]);
  writeGeneratedJson('divisions', {
    juzStarts: listVersesWith('isStartOfJuz'),
    pageStarts: listVersesWith('isStartOfPage'),
    sajdas: listVersesWith('isSajdahAyah'),
  } satisfies Divisions);
}
