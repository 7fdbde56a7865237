import type { Surah } from '@mathani/quran';
import * as v from 'valibot';
import type { Topic, TopicHeading } from '../../src/topics';
import { findDuplicate } from './findDuplicate';
import { HEADING_SCHEMA, TOPIC_ID_SCHEMA, TOPIC_SCHEMA } from './schema';
import { parseHeadingId, parseSourceFile, type SourceFile } from './sourceFile';
import { parseVerseList } from './verseList';

interface LocatedEntry {
  /** The file, and the topic if there is one, as an error message names them. */
  location: string;
  entry: Topic | TopicHeading;
}

const UNIQUE_FIELDS = ['id', 'titleEn', 'titleAr'] as const;

function formatTopicLocation(file: SourceFile, topicId: string): string {
  return `${file.name}, topic "${topicId}"`;
}

/** Runs `action`, and prefixes `location` to the message of any error that it throws. */
function prefixErrors<Result>(location: string, action: () => Result): Result {
  try {
    return action();
  } catch (error) {
    throw new Error(`${location}: ${(error as Error).message}`);
  }
}

function buildTopic(topicId: string, source: unknown, surahs: readonly Surah[]): Topic {
  const { english, arabic, verses } = v.parse(TOPIC_SCHEMA, source);
  return {
    id: v.parse(TOPIC_ID_SCHEMA, topicId),
    titleAr: arabic,
    titleEn: english,
    verseIds: parseVerseList(verses, surahs),
  };
}

function buildHeading(file: SourceFile, surahs: readonly Surah[]): TopicHeading {
  const { id, english, arabic, topics } = prefixErrors(file.name, () => ({
    id: parseHeadingId(file),
    ...v.parse(HEADING_SCHEMA, parseSourceFile(file)),
  }));
  return {
    id,
    titleAr: arabic,
    titleEn: english,
    topics: Object.entries(topics).map(([topicId, source]) =>
      prefixErrors(formatTopicLocation(file, topicId), () => buildTopic(topicId, source, surahs)),
    ),
  };
}

function assertUnique(entries: readonly LocatedEntry[]): void {
  for (const field of UNIQUE_FIELDS) {
    const duplicate = findDuplicate(entries, ({ entry }) => entry[field]);
    if (duplicate)
      throw new Error(`${duplicate.location}: "${duplicate.entry[field]}" is repeated`);
  }
}

/** Builds one heading a file. Throws at the first fault, naming the file and the topic. */
export function buildTopicHeadings(
  files: readonly SourceFile[],
  surahs: readonly Surah[],
): TopicHeading[] {
  const results = files.map((file) => ({ file, heading: buildHeading(file, surahs) }));
  assertUnique(results.map(({ file, heading }) => ({ location: file.name, entry: heading })));
  assertUnique(
    results.flatMap(({ file, heading }) =>
      heading.topics.map((entry) => ({ location: formatTopicLocation(file, entry.id), entry })),
    ),
  );
  return results.map(({ heading }) => heading);
}
