import { createTitleKeys } from '@mathani/quran/search';
import { listTopicHeadings } from '../../src/topics';
import type { HeadingKeys } from '../../src/topicSearch';
import { writeGeneratedJson } from '../output';
import type { Sources } from '../sources';
import { runStep as runTopicsStep } from './topics';

export function runStep(sources: Sources): void {
  // Steps run in no defined order, and this one reads the generated topics.
  runTopicsStep(sources);
  const headingKeys = listTopicHeadings().map((heading): HeadingKeys => ({
    heading: createTitleKeys([heading.titleAr, heading.titleEn]),
    topics: heading.topics.map(({ titleAr, titleEn }) => createTitleKeys([titleAr, titleEn])),
  }));
  writeGeneratedJson('topic-keys', headingKeys);
}
