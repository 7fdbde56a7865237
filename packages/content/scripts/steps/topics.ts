import { createTitleKeys } from '@mathani/quran/search';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import type { HeadingKeys } from '../../src/topicSearch';
import { writeGeneratedJson } from '../output';
import type { Sources } from '../sources';
import { buildTopicHeadings } from '../topics/headings';

const TOPICS_DIRECTORY = path.resolve(__dirname, '../../topics');

export function writeTopics({ surahs }: Sources): void {
  const files = readdirSync(TOPICS_DIRECTORY)
    // File managers and editors leave hidden files, such as .DS_Store, in the directory.
    .filter((name) => !name.startsWith('.'))
    .sort()
    .map((name) => ({ name, bytes: readFileSync(path.join(TOPICS_DIRECTORY, name)) }));
  const headings = buildTopicHeadings(files, surahs);
  const headingKeys = headings.map((heading): HeadingKeys => ({
    heading: createTitleKeys([heading.titleAr, heading.titleEn]),
    topics: heading.topics.map(({ titleAr, titleEn }) => createTitleKeys([titleAr, titleEn])),
  }));
  writeGeneratedJson('topics', headings);
  writeGeneratedJson('topic-keys', headingKeys);
}
