import type { SurahTexts } from '../../src/verses';
import { writeGeneratedFile, writeGeneratedJson } from '../output';
import type { Sources } from '../sources';

export function writeTexts({ surahs, mushafTexts, englishTexts }: Sources): void {
  writeGeneratedJson('surahs', surahs);

  let startIndex = 0;
  for (const { number, verseCount } of surahs) {
    const endIndex = startIndex + verseCount;
    const texts: SurahTexts = {
      ar: mushafTexts.slice(startIndex, endIndex),
      en: englishTexts.slice(startIndex, endIndex),
    };
    writeGeneratedJson(`texts/${number}`, texts);
    startIndex = endIndex;
  }

  // Metro bundles a `require` only when its path is a literal.
  const loaders = surahs.map(({ number }) => `  () => require('./${number}.json'),\n`);
  writeGeneratedFile('texts/index.js', `module.exports = [\n${loaders.join('')}];\n`);
}
