import { formatVerseId, type VerseLocation } from '@mathani/quran';
import { useCallback, useState } from 'react';
import type { Bookmark } from '@/stores/savedData/records';
import { useStores } from '@/stores/useAppStore';
import { useSheet, type SheetControl } from '@/ui/useSheet';

export interface BookmarkSheetControl {
  /** The bookmark as it was when a sheet last opened. It outlives the sheet's exit animation. */
  bookmark: Bookmark | null;
  noteSheet: SheetControl;
  deletionSheet: SheetControl;
  /** Opens the verse's bookmark, adding it first if there is none. Stable across renders. */
  openBookmark: (location: VerseLocation) => void;
  /** Stable across renders. */
  confirmDeletion: (bookmark: Bookmark) => void;
}

export function useBookmarkSheet(): BookmarkSheetControl {
  const { bookmarks } = useStores();
  const [bookmark, selectBookmark] = useState<Bookmark | null>(null);
  const noteSheet = useSheet();
  const deletionSheet = useSheet();
  const { open: openNoteSheet } = noteSheet;
  const { open: openDeletionSheet } = deletionSheet;

  const openBookmark = useCallback(
    (location: VerseLocation) => {
      selectBookmark(bookmarks.getState().addBookmark(formatVerseId(location)));
      openNoteSheet();
    },
    [bookmarks, openNoteSheet],
  );

  const confirmDeletion = useCallback(
    (selectedBookmark: Bookmark) => {
      selectBookmark(selectedBookmark);
      openDeletionSheet();
    },
    [openDeletionSheet],
  );

  return { bookmark, noteSheet, deletionSheet, openBookmark, confirmDeletion };
}
