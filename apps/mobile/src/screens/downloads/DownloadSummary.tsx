import { SURAH_COUNT } from '@mathani/quran';
import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { countDownloadedFiles, sumUsedBytes } from '@/audio/downloadState';
import { useLocale } from '@/i18n/useLocale';
import { useAppStore } from '@/stores/useAppStore';
import { Button } from '@/ui/Button';
import { ProgressBar } from '@/ui/ProgressBar';
import { Text } from '@/ui/Text';
import { formatFileSize } from './formatFileSize';
import { QueueControls } from './QueueControls';

export function DownloadSummary({ onDownloadAll }: { onDownloadAll: () => void }): ReactNode {
  const locale = useLocale();
  const { formatMessage, language } = locale;
  const reciterName = useAppStore('playback', (state) => state.reciterName[language]);
  const count = useAppStore('downloads', countDownloadedFiles);
  const usedBytes = useAppStore('downloads', sumUsedBytes);
  const hasQueue = useAppStore('downloads', ({ queue }) => queue.length > 0);
  const details = [reciterName];
  if (usedBytes > 0)
    details.push(formatMessage('downloads.spaceUsed', { size: formatFileSize(usedBytes, locale) }));

  return (
    <View className="px-gutter pb-2 pt-1">
      <View className="gap-3 rounded-card border border-rule bg-card p-4">
        <View>
          <Text variant="rowTitle">
            {formatMessage(count > 0 ? 'downloads.count' : 'downloads.none', { count })}
          </Text>
          <Text variant="caption" color="secondary">
            {details.join(formatMessage('common.separator'))}
          </Text>
        </View>
        <ProgressBar fraction={count / SURAH_COUNT} />
        {hasQueue && <QueueControls />}
        {!hasQueue && count < SURAH_COUNT && (
          <>
            <Text variant="caption" color="secondary">
              {formatMessage('downloads.hint')}
            </Text>
            <Button
              icon={Download}
              label={formatMessage('downloads.all')}
              onPress={onDownloadAll}
            />
          </>
        )}
      </View>
    </View>
  );
}
