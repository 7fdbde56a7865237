import { getElement } from '@mathani/quran';
import Download from 'lucide-react-native/icons/download';
import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { AudioFile } from '@/audio/downloadState';
import { NUMBERED_ROW_MIN_HEIGHT } from '@/components/NumberedRow';
import type { Locale } from '@/i18n/locale';
import { useLocale } from '@/i18n/useLocale';
import { useAppStore, useStores } from '@/stores/useAppStore';
import type { ColorRole } from '@/theme/palette';
import { Chip } from '@/ui/Chip';
import { IconButton } from '@/ui/IconButton';
import { ProgressBar } from '@/ui/ProgressBar';
import { Rosette } from '@/ui/Rosette';
import { Text } from '@/ui/Text';
import { formatFileSize } from './formatFileSize';

type RowState = AudioFile['state'] | 'waiting' | 'paused';

interface DownloadRowProps {
  surah: number;
  onDelete: () => void;
}

const STATE_COLORS: Partial<Record<RowState, ColorRole>> = {
  downloaded: 'accent',
  failed: 'error',
};

function formatDetail(rowState: RowState, file: AudioFile, locale: Locale): string {
  const { formatMessage } = locale;
  if (rowState === 'failed') return formatMessage(`downloads.failure.${file.failure ?? 'network'}`);
  const parts = [formatMessage(`downloads.${rowState}`)];
  if (file.state === 'downloading' && file.progress > 0) {
    parts.push(formatMessage('downloads.percent', { percent: Math.floor(file.progress * 100) }));
  }
  if (file.bytes > 0) parts.push(formatFileSize(file.bytes, locale));
  return parts.join(formatMessage('common.separator'));
}

export function DownloadRow({ surah, onDelete }: DownloadRowProps): ReactNode {
  const locale = useLocale();
  const file = useAppStore('downloads', ({ files }) => getElement(files, surah - 1));
  const rowState = useAppStore('downloads', ({ queue, isPaused }): RowState => {
    if (file.state === 'downloading') return isPaused ? 'paused' : 'downloading';
    return queue.includes(surah) ? 'waiting' : file.state;
  });

  return (
    <View testID={`download-${surah}`} className="px-gutter">
      <View
        className="flex-row items-center gap-3.5 border-b border-rule py-2"
        style={{ minHeight: NUMBERED_ROW_MIN_HEIGHT }}
      >
        <Rosette number={surah} />
        <View className="flex-1">
          <Text variant="rowTitle">{locale.getSurahName(surah)}</Text>
          <Text variant="caption" color={STATE_COLORS[rowState] ?? 'secondary'}>
            {formatDetail(rowState, file, locale)}
          </Text>
          {file.state === 'downloading' && (
            <View className="pt-1">
              <ProgressBar fraction={file.progress} />
            </View>
          )}
        </View>
        <DownloadRowAction surah={surah} rowState={rowState} onDelete={onDelete} />
      </View>
    </View>
  );
}

function DownloadRowAction({
  surah,
  rowState,
  onDelete,
}: DownloadRowProps & { rowState: RowState }): ReactNode {
  const { formatMessage, getSurahName } = useLocale();
  const { downloadSurah, cancelDownload } = useStores().downloads.getState();
  const name = getSurahName(surah);
  const startDownload = (): void => void downloadSurah(surah);

  switch (rowState) {
    case 'failed':
      return (
        <Chip
          label={formatMessage('downloads.retryShort')}
          aria-label={formatMessage('downloads.retry', { name })}
          onPress={startDownload}
        />
      );
    case 'notDownloaded':
      return (
        <IconButton
          icon={Download}
          color="accent"
          label={formatMessage('downloads.download', { name })}
          onPress={startDownload}
          className="-me-3"
        />
      );
    case 'downloaded':
      return (
        <IconButton
          icon={Trash}
          color="secondary"
          label={formatMessage('downloads.delete', { name })}
          onPress={onDelete}
          className="-me-3"
        />
      );
    default:
      return (
        <IconButton
          icon={X}
          color="secondary"
          label={formatMessage('downloads.cancel', { name })}
          onPress={() => cancelDownload(surah)}
          className="-me-3"
        />
      );
  }
}
