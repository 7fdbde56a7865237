import { writeGeneratedJson } from '../output';
import type { Sources } from '../sources';

export function writeTexts({ surahs, mushafTexts, englishTexts }: Sources): void {
  writeGeneratedJson('surahs', surahs);
  writeGeneratedJson('text-ar', mushafTexts);
  writeGeneratedJson('text-en', englishTexts);
}
