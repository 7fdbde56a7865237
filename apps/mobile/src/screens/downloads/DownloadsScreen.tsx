import { LegendList } from '@legendapp/list/react-native';
import { SURAHS } from '@mathani/content';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useState, type ReactNode } from 'react';
import { countDownloadedFiles } from '@/audio/downloadState';
import { NUMBERED_ROW_MIN_HEIGHT } from '@/components/NumberedRow';
import { TopBar } from '@/components/TopBar';
import { useLocale } from '@/i18n/useLocale';
import { useAppStore, useStores } from '@/stores/useAppStore';
import { ConfirmationSheet } from '@/ui/ConfirmationSheet';
import { IconButton } from '@/ui/IconButton';
import { Screen } from '@/ui/Screen';
import { useSheet } from '@/ui/useSheet';
import { DeleteDownloadSheet, type DeleteTarget } from './DeleteDownloadSheet';
import { DownloadRow } from './DownloadRow';
import { DownloadSummary } from './DownloadSummary';

export function DownloadsScreen(): ReactNode {
  const { formatMessage } = useLocale();
  const { loadFiles, downloadAll } = useStores().downloads.getState();
  const isLoaded = useAppStore('downloads', (state) => state.isLoaded);
  const hasDownloads = useAppStore('downloads', (state) => countDownloadedFiles(state) > 0);
  const [deleteTarget, setDeleteTarget] = useState<DeleteTarget>('all');
  const deleteSheet = useSheet();
  const downloadAllSheet = useSheet();

  useEffect(() => void loadFiles(), [loadFiles]);

  const confirmDeletion = (target: DeleteTarget): void => {
    setDeleteTarget(target);
    deleteSheet.open();
  };

  return (
    <Screen>
      <TopBar title={formatMessage('downloads.title')}>
        {hasDownloads && (
          <IconButton
            icon={Trash}
            color="secondary"
            label={formatMessage('downloads.deleteAll')}
            onPress={() => confirmDeletion('all')}
          />
        )}
      </TopBar>
      {isLoaded && (
        <LegendList
          data={SURAHS}
          keyExtractor={({ number }) => String(number)}
          renderItem={({ item: { number } }) => (
            <DownloadRow surah={number} onDelete={() => confirmDeletion(number)} />
          )}
          estimatedItemSize={NUMBERED_ROW_MIN_HEIGHT}
          recycleItems
          ListHeaderComponent={<DownloadSummary onDownloadAll={downloadAllSheet.open} />}
        />
      )}
      <ConfirmationSheet
        control={downloadAllSheet}
        tone="solid"
        title={formatMessage('downloads.allTitle')}
        message={formatMessage('downloads.allWarning')}
        confirmLabel={formatMessage('downloads.confirm')}
        onConfirm={() => void downloadAll()}
      />
      <DeleteDownloadSheet control={deleteSheet} target={deleteTarget} />
    </Screen>
  );
}
