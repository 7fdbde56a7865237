import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import * as v from 'valibot';
import { tryParseJson } from './parseJson';
import { bookmarkSchema, type Bookmark } from './records';

const FILE_FORMAT = 'mathani-bookmarks';
const FILE_VERSION = 1;
const REPLACEMENT_CHARACTER = '\uFFFD';

export const MAX_FILE_MEGABYTES = 16;
export const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024;

export type BookmarkFileError =
  | { cause: 'unreadable' | 'tooLarge' | 'foreign' | 'laterVersion' | 'damaged' | 'encoding' }
  | { cause: 'invalidBookmark'; bookmarkNumber: number };

export type ParsedBookmarkFile = { bookmarks: Bookmark[] } | { error: BookmarkFileError };

const headerSchema = v.object({ format: v.literal(FILE_FORMAT), version: v.number() });
const bodySchema = v.object({ version: v.literal(FILE_VERSION), bookmarks: v.array(v.unknown()) });

export function getBookmarkFileName(date: Date): string {
  return `${FILE_FORMAT}-${date.toISOString().slice(0, 10)}.json`;
}

export function serializeBookmarkFile(bookmarks: readonly Bookmark[]): string {
  const json = JSON.stringify({ format: FILE_FORMAT, version: FILE_VERSION, bookmarks }, null, 2);
  // Escaped, so that a literal U+FFFD in decoded text always means that bytes were undecodable.
  return `${json.replaceAll(REPLACEMENT_CHARACTER, '\\ufffd')}\n`;
}

/** Accepts the file whole or not at all. */
export function parseBookmarkFile(bytes: Uint8Array): ParsedBookmarkFile {
  const text = legacyHookDecode(bytes);
  const json = tryParseJson(text);
  if (!v.is(headerSchema, json)) {
    return { error: { cause: text.includes(FILE_FORMAT) ? 'damaged' : 'foreign' } };
  }
  if (json.version > FILE_VERSION) return { error: { cause: 'laterVersion' } };
  if (text.includes(REPLACEMENT_CHARACTER)) return { error: { cause: 'encoding' } };
  if (!v.is(bodySchema, json)) return { error: { cause: 'damaged' } };

  const bookmarks: Bookmark[] = [];
  for (const record of json.bookmarks) {
    const result = v.safeParse(bookmarkSchema, record);
    if (!result.success) {
      return { error: { cause: 'invalidBookmark', bookmarkNumber: bookmarks.length + 1 } };
    }
    bookmarks.push(result.output);
  }
  return { bookmarks };
}
