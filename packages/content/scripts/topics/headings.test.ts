import { expect, it } from 'vitest';
import { SURAHS } from '../../src/surahs';
import { buildTopicHeadings } from './headings';

const SOURCE = `english: Worship
arabic: العبادات
topics:
  fasting:
    english: Fasting
    arabic: الصيام
    verses: |
      2:183-184,
      4:92
`;

const EXPECTED_HEADING = {
  id: 'worship',
  titleAr: 'العبادات',
  titleEn: 'Worship',
  topics: [
    { id: 'fasting', titleAr: 'الصيام', titleEn: 'Fasting', verseIds: ['2:183', '2:184', '4:92'] },
  ],
};

const createFile = (content, name = '01-worship.yaml') => ({ name, bytes: Buffer.from(content) });
const buildFiles = (...files) => buildTopicHeadings(files, SURAHS);

it.each([
  ['UTF-8', SOURCE],
  ['UTF-8 with a byte-order mark and CRLF', `\uFEFF${SOURCE.replaceAll('\n', '\r\n')}`],
  ['UTF-16', Buffer.from(`\uFEFF${SOURCE}`, 'utf16le')],
  ['a title with direction marks', SOURCE.replace('الصيام', '\u200Fالصيام\u200E\u00A0')],
])('builds a heading from %s', (_description, content) => {
  expect(buildFiles(createFile(content))).toEqual([EXPECTED_HEADING]);
});

it.each([
  ['a bad reference', '4:92', '4:177', 'bad reference "4:177": verse must be 1–176'],
  ['a repeated verse', '4:92', '2:184', 'verse 2:184 is repeated'],
  ['an empty topic', /\|[^]*/, '', '"verses" is empty'],
  ['a missing title', '    arabic: الصيام\n', '', '"arabic" is missing'],
  ['a blank title', 'Fasting', '', '"english" must be a title in that language'],
  ['Arabic saved as question marks', 'الصيام', '??????', '"arabic" must be a title'],
  ['an unknown key', '    verses', '    verse: 2:1\n    verses', 'unknown key "verse"'],
])('names the file and the topic of %s', (_description, pattern, replacement, expectedMessage) => {
  expect(() => buildFiles(createFile(SOURCE.replace(pattern, replacement)))).toThrow(
    `01-worship.yaml, topic "fasting": ${expectedMessage}`,
  );
});

it.each([
  ['a heading with no title', SOURCE.replace('english: Worship\n', ''), '"english" is missing'],
  ['a heading with no topic', SOURCE.replace(/ {2}fasting[^]*/, ''), '"topics" must list'],
  ['an empty file', '', 'expected lines of the form "key: value"'],
  [
    'a topic id repeated in one file',
    `${SOURCE}  fasting:\n`,
    'Map keys must be unique at line 10',
  ],
  ['Windows-1256 text', Uint8Array.of(0xc7, 0xe1, 0xd5), 'unknown text encoding'],
])('names the file of %s', (_description, content, expectedMessage) => {
  expect(() => buildFiles(createFile(content))).toThrow(`01-worship.yaml: ${expectedMessage}`);
});

it('rejects a file that an editor saved with a second extension', () => {
  expect(() => buildFiles(createFile(SOURCE, '01-worship.yaml.txt'))).toThrow(
    '01-worship.yaml.txt: file name must have the form',
  );
});

it('rejects a topic id that is unsafe in a route', () => {
  expect(() => buildFiles(createFile(SOURCE.replace('fasting', 'fast/ing')))).toThrow(
    'topic "fast/ing": id must be lowercase English words joined by hyphens',
  );
});

const SECOND_SOURCE = SOURCE.replace('Worship', 'Law').replace('العبادات', 'الأحكام');

it('rejects a topic id that another file uses', () => {
  expect(() => buildFiles(createFile(SOURCE), createFile(SECOND_SOURCE, '02-law.yaml'))).toThrow(
    '02-law.yaml, topic "fasting": "fasting" is repeated',
  );
});

it('rejects a topic title that another topic uses', () => {
  const secondFile = createFile(SECOND_SOURCE.replace('fasting', 'sawm'), '02-law.yaml');
  expect(() => buildFiles(createFile(SOURCE), secondFile)).toThrow(
    '02-law.yaml, topic "sawm": "Fasting" is repeated',
  );
});

it('rejects a copy of a heading', () => {
  expect(() => buildFiles(createFile(SOURCE), createFile(SOURCE, '02-copy.yaml'))).toThrow(
    '02-copy.yaml: "Worship" is repeated',
  );
});
