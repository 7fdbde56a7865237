import { useState } from 'react';
import { useLocale } from '@/i18n/useLocale';
import type { ImportResult } from '@/stores/savedData/bookmarksStore';
import { useStores } from '@/stores/useAppStore';

export interface BookmarkTransfer {
  /** True while a system dialog is open. Android rejects a second one. */
  isBusy: boolean;
  importResult: ImportResult | null;
  dismissImportResult: () => void;
  startImport: () => Promise<void>;
  startExport: () => Promise<void>;
}

export function useBookmarkTransfer(): BookmarkTransfer {
  const { formatMessage } = useLocale();
  const { bookmarks, toast } = useStores();
  const [isBusy, setIsBusy] = useState(false);
  const [importResult, setImportResult] = useState<ImportResult | null>(null);

  const startImport = async (): Promise<void> => {
    setIsBusy(true);
    setImportResult(await bookmarks.getState().importBookmarks());
    setIsBusy(false);
  };

  const startExport = async (): Promise<void> => {
    setIsBusy(true);
    try {
      await bookmarks.getState().exportBookmarks();
    } catch {
      toast.getState().showToast(formatMessage('export.failed'));
    }
    setIsBusy(false);
  };

  return {
    isBusy,
    importResult,
    dismissImportResult: () => setImportResult(null),
    startImport,
    startExport,
  };
}
