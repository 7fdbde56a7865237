import { getVerseId, VERSE_COUNT } from '@mathani/content';
import { describe, expect, it } from 'vitest';
import { buildBookmark, loadStores } from '../../../test/savedData/loadStores';
import { serializeBookmarkFile } from './bookmarkFile';

const MEGABYTE = 1024 * 1024;

const getIndex = (stores) => stores.bookmarks.getState().bookmarksByVerseId;

async function loadWithBookmark(note = 'first note') {
  const stores = await loadStores();
  stores.bookmarks.getState().addBookmark('2:255');
  stores.bookmarks.getState().updateNote('2:255', note);
  await stores.flushWrites();
  return stores;
}

async function importText(stores, text: string) {
  stores.services.fileTransfer.bytesToPick = Buffer.from(text);
  const result = await stores.bookmarks.getState().importBookmarks();
  await stores.flushWrites();
  return result;
}

it('keeps the existing bookmark when its verse is added again', async () => {
  const stores = await loadWithBookmark();
  const existing = getIndex(stores)['2:255'];
  stores.bookmarks.getState().addBookmark('2:255');
  expect(Object.values(getIndex(stores))).toEqual([existing]);
});

it.each([
  ['line breaks', 'a\nb\r\n\u2028c'],
  ['markup and quotes', '<b>"a"</b> \\n {count}'],
  ['500 emoji', '🌙'.repeat(500)],
])('keeps a note with %s across a restart', async (_name, note) => {
  const { services } = await loadWithBookmark(note);
  expect(getIndex(await loadStores(services))['2:255'].note).toBe(note);
});

it('rejects a note of 501 characters', async () => {
  const stores = await loadWithBookmark();
  expect(() => stores.bookmarks.getState().updateNote('2:255', 'a'.repeat(501))).toThrow();
  expect(getIndex(stores)['2:255'].note).toBe('first note');
});

it('rejects a verse that does not exist', async () => {
  const { bookmarks } = await loadStores();
  expect(() => bookmarks.getState().addBookmark('2:287')).toThrow();
});

it('leaves nothing in storage after the last bookmark is removed', async () => {
  const stores = await loadWithBookmark();
  stores.bookmarks.getState().removeBookmark('2:255');
  await stores.flushWrites();
  expect([...stores.services.storage.entries]).toEqual([]);
});

describe('import', () => {
  it('restores an export on another device', async () => {
    const source = await loadWithBookmark();
    await source.bookmarks.getState().exportBookmarks();
    const target = await loadStores();
    const result = await importText(target, source.services.fileTransfer.exportedFiles[0].text);
    expect(result.report.addedBookmarkCount).toBe(1);
    expect(getIndex(await loadStores(target.services))).toEqual(getIndex(source));
  });

  it('resolves to null when the picker is cancelled', async () => {
    const { bookmarks } = await loadStores();
    expect(await bookmarks.getState().importBookmarks()).toBeNull();
  });

  it('reports a file that cannot be opened', async () => {
    const { bookmarks, services } = await loadStores();
    services.fileTransfer.pickFile = () => Promise.reject(new Error('provider is offline'));
    expect(await bookmarks.getState().importBookmarks()).toEqual({
      error: { cause: 'unreadable' },
    });
  });

  it('changes nothing when one bookmark in the file is invalid', async () => {
    const stores = await loadStores();
    await importText(stores, serializeBookmarkFile([buildBookmark('1:1'), buildBookmark('1:8')]));
    expect(getIndex(stores)).toEqual({});
    expect(stores.services.storage.writtenKeys).toEqual([]);
  });

  it.each([
    [16 * MEGABYTE, { report: { addedBookmarkCount: 1 } }],
    [16 * MEGABYTE + 1, { error: { cause: 'tooLarge' } }],
  ])('of %d bytes gives %j', async (byteCount, expected) => {
    const text = serializeBookmarkFile([buildBookmark('1:1')]).padEnd(byteCount);
    expect(await importText(await loadStores(), text)).toMatchObject(expected);
  });
});

describe('a note of 500 four-byte characters on every verse', async () => {
  const bookmarks = Array.from({ length: VERSE_COUNT }, (_, verseIndex) =>
    buildBookmark(getVerseId(verseIndex), '🌙'.repeat(500)),
  );
  const stores = await loadStores();
  await importText(stores, serializeBookmarkFile(bookmarks));

  it('passes through a file and a restart', async () => {
    expect(Object.keys(getIndex(await loadStores(stores.services)))).toHaveLength(6236);
  });

  it("keeps each value under half of Android's 2 MB limit", () => {
    const values = [...stores.services.storage.entries.values()];
    expect(values).toHaveLength(114);
    expect(Math.max(...values.map((value) => Buffer.byteLength(value)))).toBeLessThan(MEGABYTE);
  });
});
