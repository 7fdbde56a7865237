import { SURAHS } from '@mathani/content';
import { getElement, parseVerseId, type VerseId } from '@mathani/quran';
import * as v from 'valibot';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { SavedDataServices } from '@/services/savedData';
import {
  getBookmarkFileName,
  MAX_FILE_BYTES,
  parseBookmarkFile,
  serializeBookmarkFile,
  type BookmarkFileError,
} from './bookmarkFile';
import { mergeBookmarks, type MergeReport } from './bookmarkMerge';
import type { Collection } from './collection';
import { bookmarkSchema, type Bookmark, type BookmarksByVerseId } from './records';
import type { Repository } from './repository';
import { getBookmarksKey } from './storageKeys';

export type ImportResult = { report: MergeReport } | { error: BookmarkFileError };

export interface BookmarksState {
  bookmarksByVerseId: BookmarksByVerseId;
  /** Returns the existing bookmark when `verseId` already has one. */
  addBookmark(verseId: VerseId): Bookmark;
  /** Throws when `note` is longer than `MAX_NOTE_LENGTH`. */
  updateNote(verseId: VerseId, note: string): void;
  removeBookmark(verseId: VerseId): void;
  exportBookmarks(): Promise<void>;
  /** Resolves to `null` when the picker is cancelled. Never rejects. */
  importBookmarks(): Promise<ImportResult | null>;
}

/**
 * A verse has two records only if it was bookmarked again while its key was unreadable, or in
 * another browser tab. Both stay in storage, and the later one with a note is shown.
 */
function indexByVerseId(bookmarks: readonly Bookmark[]): BookmarksByVerseId {
  const index: Record<VerseId, Bookmark> = {};
  for (const bookmark of bookmarks) {
    if (bookmark.note !== '' || !index[bookmark.verseId]) index[bookmark.verseId] = bookmark;
  }
  return index;
}

function omitBookmarks(records: readonly Bookmark[], omitted: readonly Bookmark[]): Bookmark[] {
  const omittedByVerseId = indexByVerseId(omitted);
  return records.filter(({ id, verseId }) => omittedByVerseId[verseId]?.id !== id);
}

export function createBookmarksStore(
  repository: Repository,
  { generateId, fileTransfer }: SavedDataServices,
): StoreApi<BookmarksState> {
  const collections = SURAHS.map(({ number }) =>
    repository.openCollection(getBookmarksKey(number), bookmarkSchema),
  );

  function getCollection(verseId: VerseId): Collection<Bookmark> {
    return getElement(collections, parseVerseId(verseId).surah - 1);
  }

  function publishBookmarks(): void {
    const bookmarks = collections.flatMap(({ records }) => records);
    store.setState({ bookmarksByVerseId: indexByVerseId(bookmarks) });
  }

  function upsertBookmarks(bookmarks: readonly Bookmark[]): void {
    const batches = new Map<Collection<Bookmark>, Bookmark[]>();
    for (const bookmark of bookmarks) {
      const collection = getCollection(bookmark.verseId);
      const batch = batches.get(collection) ?? [];
      batch.push(bookmark);
      batches.set(collection, batch);
    }
    for (const [collection, batch] of batches) {
      collection.updateRecords((records) => [...omitBookmarks(records, batch), ...batch]);
    }
    publishBookmarks();
  }

  const store = createStore<BookmarksState>((_set, get) => ({
    bookmarksByVerseId: {},
    addBookmark(verseId) {
      const existing = get().bookmarksByVerseId[verseId];
      if (existing) return existing;
      const createdAt = new Date().toISOString();
      const bookmark = { id: generateId(), verseId, note: '', createdAt, updatedAt: createdAt };
      upsertBookmarks([v.parse(bookmarkSchema, bookmark)]);
      return bookmark;
    },
    updateNote(verseId, note) {
      const bookmark = get().bookmarksByVerseId[verseId];
      if (!bookmark || bookmark.note === note) return;
      const updatedAt = new Date().toISOString();
      upsertBookmarks([v.parse(bookmarkSchema, { ...bookmark, note, updatedAt })]);
    },
    removeBookmark(verseId) {
      const bookmark = get().bookmarksByVerseId[verseId];
      if (!bookmark) return;
      getCollection(verseId).updateRecords((records) => omitBookmarks(records, [bookmark]));
      publishBookmarks();
    },
    exportBookmarks() {
      const text = serializeBookmarkFile(Object.values(get().bookmarksByVerseId));
      return fileTransfer.exportJsonFile(getBookmarkFileName(new Date()), text);
    },
    async importBookmarks() {
      const pickResult = await fileTransfer.pickFile(MAX_FILE_BYTES).catch(() => null);
      if (!pickResult) return { error: { cause: 'unreadable' } };
      if (pickResult.status === 'cancelled') return null;
      if (pickResult.status === 'tooLarge') return { error: { cause: 'tooLarge' } };
      const file = parseBookmarkFile(pickResult.bytes);
      if ('error' in file) return file;
      const { changedBookmarks, report } = mergeBookmarks(get().bookmarksByVerseId, file.bookmarks);
      upsertBookmarks(changedBookmarks);
      return { report };
    },
  }));
  repository.addReadListener(publishBookmarks);
  return store;
}
