import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useLocale } from '@/i18n/useLocale';
import { useAppStore, useStores } from '@/stores/useAppStore';
import { Button } from '@/ui/Button';
import { Text } from '@/ui/Text';

export function QueueControls(): ReactNode {
  const { formatMessage } = useLocale();
  const { pauseQueue, resumeQueue, cancelQueue } = useStores().downloads.getState();
  const count = useAppStore('downloads', ({ queue }) => queue.length);
  const isPaused = useAppStore('downloads', (state) => state.isPaused);

  return (
    <>
      <Text variant="caption" color="secondary">
        {formatMessage(isPaused ? 'downloads.remainingPaused' : 'downloads.remaining', { count })}
      </Text>
      <View className="flex-row flex-wrap gap-2">
        <Button
          tone="neutral"
          label={formatMessage('downloads.cancelAll')}
          onPress={cancelQueue}
          className="grow"
        />
        <Button
          label={formatMessage(isPaused ? 'downloads.resume' : 'downloads.pause')}
          onPress={isPaused ? resumeQueue : pauseQueue}
          className="grow"
        />
      </View>
    </>
  );
}
