import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { writeGeneratedJson } from '../output';
import type { Sources } from '../sources';
import { buildTopicHeadings } from '../topics/headings';

const TOPICS_DIRECTORY = path.resolve(__dirname, '../../topics');

export function runStep({ surahs }: Sources): void {
  const files = readdirSync(TOPICS_DIRECTORY)
    // File managers and editors leave hidden files, such as .DS_Store, in the directory.
    .filter((name) => !name.startsWith('.'))
    .sort()
    .map((name) => ({ name, bytes: readFileSync(path.join(TOPICS_DIRECTORY, name)) }));
  writeGeneratedJson('topics', buildTopicHeadings(files, surahs));
}
