import type { VerseLocation } from '@mathani/quran';
import { useCallback, useState } from 'react';
import { useSheet, type SheetControl } from '@/ui/useSheet';
import { useBookmarkSheet, type BookmarkSheetControl } from '../bookmarks/useBookmarkSheet';

export interface VerseActions {
  /** The verse that `actionsSheet` was last opened for. It outlives the exit animation. */
  location: VerseLocation | null;
  actionsSheet: SheetControl;
  bookmarkSheet: BookmarkSheetControl;
  openActions: (location: VerseLocation) => void;
}

export function useVerseActions(): VerseActions {
  const [location, setLocation] = useState<VerseLocation | null>(null);
  const actionsSheet = useSheet();
  const bookmarkSheet = useBookmarkSheet();
  const { open: openActionsSheet } = actionsSheet;

  const openActions = useCallback(
    (selectedLocation: VerseLocation) => {
      setLocation(selectedLocation);
      openActionsSheet();
    },
    [openActionsSheet],
  );

  return { location, actionsSheet, bookmarkSheet, openActions };
}
