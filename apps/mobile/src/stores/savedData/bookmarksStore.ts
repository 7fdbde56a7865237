import { SURAHS } from '@mathani/content';
import { getElement, parseVerseId, type VerseId } from '@mathani/quran';
import * as v from 'valibot';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Collection } from './collection';
import { bookmarkSchema, type Bookmark } from './records';
import type { Repository } from './repository';
import { getBookmarksKey } from './storageKeys';

export type BookmarksByVerseId = Readonly<Record<VerseId, Bookmark>>;

export interface BookmarksState {
  bookmarksByVerseId: BookmarksByVerseId;
  /** Does nothing when `verseId` already has a bookmark. */
  addBookmark(verseId: VerseId): void;
  /** Throws when `note` is longer than `MAX_NOTE_LENGTH`. */
  updateNote(verseId: VerseId, note: string): void;
  removeBookmark(verseId: VerseId): void;
}

/**
 * A verse has two records only if it was bookmarked again while its key was unreadable. Both stay
 * in storage, and the later one with a note is shown.
 */
function indexByVerseId(bookmarks: readonly Bookmark[]): BookmarksByVerseId {
  const index: Record<VerseId, Bookmark> = {};
  for (const bookmark of bookmarks) {
    if (bookmark.note !== '' || !index[bookmark.verseId]) index[bookmark.verseId] = bookmark;
  }
  return index;
}

function omitBookmark(bookmarks: readonly Bookmark[], { id, verseId }: Bookmark): Bookmark[] {
  return bookmarks.filter((other) => other.id !== id || other.verseId !== verseId);
}

export function createBookmarksStore(
  repository: Repository,
  generateId: () => string,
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
    for (const bookmark of bookmarks) {
      getCollection(bookmark.verseId).updateRecords((records) => [
        ...omitBookmark(records, bookmark),
        bookmark,
      ]);
    }
    publishBookmarks();
  }

  const store = createStore<BookmarksState>((_set, get) => ({
    bookmarksByVerseId: {},
    addBookmark(verseId) {
      if (get().bookmarksByVerseId[verseId]) return;
      const createdAt = new Date().toISOString();
      const bookmark = { id: generateId(), verseId, note: '', createdAt, updatedAt: createdAt };
      upsertBookmarks([v.parse(bookmarkSchema, bookmark)]);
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
      getCollection(verseId).updateRecords((records) => omitBookmark(records, bookmark));
      publishBookmarks();
    },
  }));
  repository.addReadListener(publishBookmarks);
  return store;
}
