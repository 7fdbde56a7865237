import type { VerseId } from '@mathani/quran';
import type { Bookmark, BookmarksByVerseId } from './records';

/** Each imported bookmark is counted exactly once. */
export interface MergeReport {
  addedBookmarkCount: number;
  /** Existing bookmarks that had no note and took the imported one. */
  addedNoteCount: number;
  /** Existing bookmarks that kept their own note, although the imported one differs. */
  keptNoteCount: number;
  unchangedCount: number;
}

export interface MergeResult {
  changedBookmarks: Bookmark[];
  report: MergeReport;
}

/** Never replaces a note. Returns only the bookmarks that must be written. */
export function mergeBookmarks(
  existingByVerseId: BookmarksByVerseId,
  importedBookmarks: readonly Bookmark[],
): MergeResult {
  const changedByVerseId = new Map<VerseId, Bookmark>();
  const report = { addedBookmarkCount: 0, addedNoteCount: 0, keptNoteCount: 0, unchangedCount: 0 };

  for (const imported of importedBookmarks) {
    const { verseId, note, updatedAt } = imported;
    const existing = changedByVerseId.get(verseId) ?? existingByVerseId[verseId];
    if (!existing) {
      changedByVerseId.set(verseId, imported);
      report.addedBookmarkCount += 1;
    } else if (note === '' || note === existing.note) {
      report.unchangedCount += 1;
    } else if (existing.note === '') {
      changedByVerseId.set(verseId, { ...existing, note, updatedAt });
      report.addedNoteCount += 1;
    } else {
      report.keptNoteCount += 1;
    }
  }
  return { changedBookmarks: [...changedByVerseId.values()], report };
}
