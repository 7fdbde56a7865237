import { getElement } from '@mathani/quran';
import { createNameScorer, createTitleMatcher, type TitleKeys } from '@mathani/quran/search';
import { listTopicHeadings, listTopics, type Topic, type TopicHeading } from './topics';

/** Parallel to a `TopicHeading` and its topics. */
export interface HeadingKeys {
  heading: TitleKeys;
  topics: TitleKeys[];
}

const MAX_NAMED_TOPICS = 2;

/** Drops a title that only lists the name when another title is about it. */
const MIN_SHARE_OF_BEST_SCORE = 0.5;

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
  const scores = loadHeadingKeys().flatMap(({ topics }) => topics.map(getScore));
  const minScore = Math.max(...scores) * MIN_SHARE_OF_BEST_SCORE;
  return listTopics()
    .map((topic, topicIndex) => ({ topic, score: getElement(scores, topicIndex) }))
    .filter(({ score }) => score > minScore)
    .sort((first, second) => second.score - first.score)
    .slice(0, MAX_NAMED_TOPICS)
    .map(({ topic }) => topic);
}
