// Prints a seeded random sample of topic-verse links, for a reader to judge.
// Usage: npx tsx packages/content/scripts/topics/sample.ts <seed>
import { parseVerseId } from '@mathani/quran';
import { hash } from 'node:crypto';
import { listTopics } from '../../src/topics';
import { getVerse } from '../../src/verses';

const SAMPLE_SIZE = 200;

const seed = process.argv[2];
if (seed === undefined) throw new Error('missing argument: seed');

const sampledLinks = listTopics()
  .flatMap(({ id, titleEn, verseIds }) =>
    verseIds.map((verseId) => ({
      titleEn,
      verseId,
      sortKey: hash('sha256', `${seed} ${id} ${verseId}`),
    })),
  )
  .sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1))
  .slice(0, SAMPLE_SIZE);

for (const { titleEn, verseId } of sampledLinks) {
  console.log([titleEn, verseId, getVerse(parseVerseId(verseId)).textEn].join('\t'));
}
