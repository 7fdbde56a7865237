import { getVerseIndex } from '@mathani/content';
import { filterSurahs, resolveReference } from '@mathani/content/references';
import { searchQuran } from '@mathani/content/search';
import { convertToAsciiDigits, parseVerseId, type VerseLocation } from '@mathani/quran';
import { extractWords, foldWord, type SearchRequest } from '@mathani/quran/search';
import type { Bookmark, BookmarksByVerseId } from '@/stores/savedData/records';

export interface BookmarkListItem {
  bookmark: Bookmark;
  location: VerseLocation;
  verseIndex: number;
}

// Notes can total 3 million characters, so each note and each distinct token is folded only once.
const foldedTokens = new Map<string, string>();
const foldedNotes = new WeakMap<Bookmark, string>();

/** In the Quran's order. */
export function listBookmarkItems(bookmarksByVerseId: BookmarksByVerseId): BookmarkListItem[] {
  return Object.values(bookmarksByVerseId)
    .map((bookmark) => {
      const location = parseVerseId(bookmark.verseId);
      return { bookmark, location, verseIndex: getVerseIndex(location) };
    })
    .sort((first, second) => first.verseIndex - second.verseIndex);
}

/** The words of `text` as search folds them, followed by its numbers. */
function extractTerms(text: string): string[] {
  return [
    ...extractWords(text).map(foldWord),
    ...(convertToAsciiDigits(text).match(/\d+(:\d+)?/g) ?? []),
  ];
}

function foldToken(token: string): string {
  let foldedToken = foldedTokens.get(token);
  if (foldedToken === undefined) {
    foldedToken = extractTerms(token).join(' ');
    foldedTokens.set(token, foldedToken);
  }
  return foldedToken;
}

function getFoldedNote(bookmark: Bookmark): string {
  const foldedNote = foldedNotes.get(bookmark) ?? bookmark.note.split(' ').map(foldToken).join(' ');
  foldedNotes.set(bookmark, foldedNote);
  return foldedNote;
}

function createNoteMatcher(query: string): (item: BookmarkListItem) => boolean {
  const terms = extractTerms(query);
  // A query of symbols or emoji has no terms.
  if (terms.length === 0) return ({ bookmark }) => bookmark.note.includes(query);
  return ({ bookmark }) => terms.every((term) => getFoldedNote(bookmark).includes(term));
}

function createLocationMatcher(query: string): (item: BookmarkListItem) => boolean {
  const outcome = resolveReference(query);
  if ('reference' in outcome) {
    const startIndex = getVerseIndex(outcome.reference.start);
    const endIndex = getVerseIndex(outcome.reference.end);
    return ({ verseIndex }) => verseIndex >= startIndex && verseIndex <= endIndex;
  }
  if (outcome.error.code === 'verseOutOfRange' || extractWords(query).length === 0)
    return () => false;
  const surahNumbers = new Set(filterSurahs(query).map(({ number }) => number));
  return ({ location }) => surahNumbers.has(location.surah);
}

/** A capped search is repeated for each surah, which is always under the cap. */
function findAllVerseIndexes(request: SearchRequest): readonly number[] {
  const outcome = searchQuran(request);
  if ('error' in outcome) return [];
  if (!outcome.isCapped) return outcome.verseIndexes;
  return outcome.surahCounts.flatMap(({ surah }) =>
    findAllVerseIndexes({ ...request, filters: { surah } }),
  );
}

/** Keeps the items whose verse text, reference, surah name or note matches `query`. */
export function filterBookmarkItems(items: BookmarkListItem[], query: string): BookmarkListItem[] {
  if (query.trim() === '') return items;
  const textMatches = new Set(findAllVerseIndexes({ query, scope: 'both', mode: 'words' }));
  const matchesLocation = createLocationMatcher(query);
  const matchesNote = createNoteMatcher(query.trim());
  return items.filter(
    (item) => textMatches.has(item.verseIndex) || matchesLocation(item) || matchesNote(item),
  );
}
