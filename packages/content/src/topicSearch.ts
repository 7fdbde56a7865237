import { getElement } from '@mathani/quran';
import { createNameScorer, createTitleMatcher, type TitleKeys } from '@mathani/quran/search';
import { listTopicHeadings, listTopics, type Topic, type TopicHeading } from './topics';

/** Parallel to a `TopicHeading` and its topics. */
export interface HeadingKeys {
  heading: TitleKeys;
  topics: TitleKeys[];
}

const MAX_NAMED_TOPICS = 2;

function loadHeadingKeys(): readonly HeadingKeys[] {
  return require('../generated/topic-keys.json') as HeadingKeys[];
}

/** Keeps the matching topics, and every topic of a matching heading. A blank query keeps all. */
export function filterTopicHeadings(query: string): readonly TopicHeading[] {
  if (query.trim() === '') return listTopicHeadings();
  const matchesTitle = createTitleMatcher(query);
  return listTopicHeadings().flatMap((heading, headingIndex) => {
    const keys = getElement(loadHeadingKeys(), headingIndex);
    if (matchesTitle(keys.heading)) return heading;
    const topics = heading.topics.filter((_, index) =>
      matchesTitle(getElement(keys.topics, index)),
    );
    return topics.length > 0 ? { ...heading, topics } : [];
  });
}

/** The topics that the whole query names, best first. */
export function findNamedTopics(query: string): Topic[] {
  const getScore = createNameScorer(query);
  return loadHeadingKeys()
    .flatMap(({ topics }) => topics)
    .map((keys, topicIndex) => ({ topicIndex, score: getScore(keys) }))
    .filter(({ score }) => score > 0)
    .sort((first, second) => second.score - first.score || first.topicIndex - second.topicIndex)
    .slice(0, MAX_NAMED_TOPICS)
    .map(({ topicIndex }) => getElement(listTopics(), topicIndex));
}
