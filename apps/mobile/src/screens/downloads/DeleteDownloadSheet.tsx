import type { ReactNode } from 'react';
import { useLocale } from '@/i18n/useLocale';
import { useStores } from '@/stores/useAppStore';
import { ConfirmationSheet } from '@/ui/ConfirmationSheet';
import type { SheetControl } from '@/ui/useSheet';

/** A surah number, or every downloaded surah. */
export type DeleteTarget = number | 'all';

interface DeleteDownloadSheetProps {
  control: SheetControl;
  target: DeleteTarget;
}

export function DeleteDownloadSheet({ control, target }: DeleteDownloadSheetProps): ReactNode {
  const { formatMessage, getSurahName } = useLocale();
  const { downloads, toast } = useStores();
  const title =
    target === 'all'
      ? formatMessage('downloads.deleteAllTitle')
      : formatMessage('downloads.deleteTitle', { name: getSurahName(target) });

  const deleteTarget = (): void => {
    const { deleteAllDownloads, deleteDownload } = downloads.getState();
    const deletion = target === 'all' ? deleteAllDownloads() : deleteDownload(target);
    deletion.catch(() => toast.getState().showToast(formatMessage('downloads.deleteFailed')));
  };

  return (
    <ConfirmationSheet
      control={control}
      title={title}
      message={formatMessage('downloads.deleteHint')}
      confirmLabel={formatMessage('common.delete')}
      onConfirm={deleteTarget}
    />
  );
}
