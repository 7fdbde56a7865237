import type { VerseId } from '@mathani/quran';

export interface Topic {
  id: string;
  titleAr: string;
  titleEn: string;
  /** Distinct, in the Quran's order. */
  verseIds: readonly VerseId[];
}

export interface TopicHeading {
  id: string;
  titleAr: string;
  titleEn: string;
  topics: readonly Topic[];
}

/** Headings and their topics, in the order of the source files. */
export function listTopicHeadings(): readonly TopicHeading[] {
  return require('../generated/topics.json') as TopicHeading[];
}

export function listTopics(): Topic[] {
  return listTopicHeadings().flatMap(({ topics }) => topics);
}

export function findTopic(topicId: string): Topic | undefined {
  return listTopics().find(({ id }) => id === topicId);
}

/** The topics that contain `verseId`, with the narrowest first because it says the most. */
export function listVerseTopics(verseId: VerseId): Topic[] {
  return listTopics()
    .filter(({ verseIds }) => verseIds.includes(verseId))
    .sort((first, second) => first.verseIds.length - second.verseIds.length);
}
