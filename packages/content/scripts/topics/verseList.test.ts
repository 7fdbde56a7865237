import { expect, it } from 'vitest';
import { SURAHS } from '../../src/surahs';
import { parseVerseList } from './verseList';

it.each([
  ['clean input', '2:183-185, 4:92'],
  ['references out of order', '4:92, 2:185, 2:183-184'],
  ['one reference a line', '2:183-185\r\n4:92\r\n'],
  ['semicolons and a trailing comma', '2:183-185; 4:92,'],
  ['spaces inside a reference', '2 : 183 - 185 ,\u00A04: 92'],
  ['an en dash', '2:183–185, 4:92'],
  ['the surah at both ends of a range', '2:183-2:185, 4:92'],
  ['Arabic digits and an Arabic comma', '٢:١٨٣-١٨٥، ٤:٩٢'],
  ['Persian digits and an Arabic semicolon', '۲:۱۸۳-۱۸۵؛ ۴:۹۲'],
  ['a tatweel as the dash', '٢:١٨٣ـ١٨٥، ٤:٩٢'],
  ['direction marks', '\u200F2:183\u200E-185\u061C, 4:92'],
])('parses %s', (_description, text) => {
  expect(parseVerseList(text, SURAHS)).toEqual(['2:183', '2:184', '2:185', '4:92']);
});

it.each([
  ['115:1', 'bad reference "115:1": surah must be 1–114'],
  ['0:1', 'bad reference "0:1": surah must be 1–114'],
  ['2:0', 'bad reference "2:0": verse must be 1–286'],
  ['2:280-287', 'bad reference "2:280-287": verse must be 1–286'],
  ['2:183-87', 'bad reference "2:183-87": the range ends before it starts'],
  ['2:183, 12', 'bad reference "12": expected the form 2:255 or 2:183-187'],
  ['2:1-3:5', 'bad reference "2:1-3:5": expected the form 2:255 or 2:183-187'],
  ['2:183-187, 2:185', 'verse 2:185 is repeated'],
  [' ,\n', '"verses" is empty'],
])('rejects %j', (text, expectedMessage) => {
  expect(() => parseVerseList(text, SURAHS)).toThrow(expectedMessage);
});
