import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import sample from '../../../test/savedData/bookmarks-v1.json';
import { buildBookmark } from '../../../test/savedData/loadStores';
import { parseBookmarkFile, serializeBookmarkFile } from './bookmarkFile';

const sampleText = serializeBookmarkFile(sample.bookmarks);
const parseText = (text: string) => parseBookmarkFile(Buffer.from(text));
const parseSampleWith = (overrides: object) =>
  parseText(JSON.stringify({ ...sample, ...overrides }));

it('writes the format of the committed version 1 sample', () => {
  expect(JSON.parse(sampleText)).toEqual(sample);
});

it('reads back any note unchanged', () => {
  const property = fc.property(fc.string({ unit: 'binary', maxLength: 500 }), (note) => {
    const bookmarks = [buildBookmark('1:1', note)];
    expect(parseText(serializeBookmarkFile(bookmarks))).toEqual({ bookmarks });
  });
  fc.assert(property, { seed: 7, examples: [['\uFFFD'], ['\\\uFFFD'], ['\uD83D'], ['a\r\nb']] });
});

describe('a file saved again by an editor', () => {
  const windowsText = `\uFEFF${sampleText.replaceAll('\n', '\r\n')}`;

  it.each([
    ['UTF-8 with a BOM and CRLF', Buffer.from(windowsText)],
    ['UTF-16 LE', Buffer.from(windowsText, 'utf16le')],
    ['UTF-16 BE', Buffer.from(windowsText, 'utf16le').swap16()],
    ['tab indentation', Buffer.from(JSON.stringify(sample, null, '\t'))],
  ])('imports the same as %s', (_name, bytes) => {
    expect(parseBookmarkFile(bytes)).toEqual({ bookmarks: sample.bookmarks });
  });

  it('is refused in a legacy code page, which would corrupt its notes', () => {
    const bytes = Buffer.from(serializeBookmarkFile([buildBookmark('1:1', 'café')]), 'latin1');
    expect(parseBookmarkFile(bytes)).toEqual({ error: { cause: 'encoding' } });
  });
});

describe('a refused file', () => {
  it.each(['', 'null', '[]', '{"bookmarks":[]}', 'verse,note\n2:255,a'])(
    'is foreign when it holds %j',
    (text) => {
      expect(parseText(text)).toEqual({ error: { cause: 'foreign' } });
    },
  );

  it('is damaged when it is truncated', () => {
    expect(parseText(sampleText.slice(0, 200))).toEqual({ error: { cause: 'damaged' } });
  });

  it.each([{ bookmarks: null }, { version: 0 }, { version: '1' }])(
    'is damaged when it has %j',
    (overrides) => {
      expect(parseSampleWith(overrides)).toEqual({ error: { cause: 'damaged' } });
    },
  );

  it('is from a later version whatever its other fields are', () => {
    expect(parseSampleWith({ version: 2, bookmarks: {} })).toEqual({
      error: { cause: 'laterVersion' },
    });
  });

  it.each([buildBookmark('2:287'), buildBookmark('1:1', 'a'.repeat(501)), 'text'])(
    'names its first invalid bookmark (%#)',
    (record) => {
      expect(parseSampleWith({ bookmarks: [buildBookmark('1:2'), record] })).toEqual({
        error: { cause: 'invalidBookmark', bookmarkNumber: 2 },
      });
    },
  );
});
