import type { VerseLocation } from '@mathani/quran';
import { useCallback, useState } from 'react';
import { useSheet, type SheetControl } from '@/ui/useSheet';

export interface VerseActions {
  /** The verse that a sheet was last opened for. It outlives the sheet's exit animation. */
  location: VerseLocation | null;
  actionsSheet: SheetControl;
  openActions: (location: VerseLocation) => void;
}

export function useVerseActions(): VerseActions {
  const [location, setLocation] = useState<VerseLocation | null>(null);
  const actionsSheet = useSheet();
  const { open: openActionsSheet } = actionsSheet;

  const openActions = useCallback(
    (selectedLocation: VerseLocation) => {
      setLocation(selectedLocation);
      openActionsSheet();
    },
    [openActionsSheet],
  );

  return { location, actionsSheet, openActions };
}
