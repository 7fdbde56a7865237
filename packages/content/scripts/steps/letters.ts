import { tallyLetters } from '@mathani/quran/stats';
import { writeGeneratedJson } from '../output';
import type { Sources } from '../sources';

/** Writes one letter tally for each surah. */
export function writeLetterCounts({ surahs, mushafTexts }: Sources): void {
  const remainingTexts = [...mushafTexts];
  writeGeneratedJson(
    'letters',
    surahs.map(({ verseCount }) => tallyLetters(remainingTexts.splice(0, verseCount).join(' '))),
  );
}
