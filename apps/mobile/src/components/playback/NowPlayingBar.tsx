import { usePathname } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useLocale } from '@/i18n/useLocale';
import { useStores } from '@/stores/useAppStore';
import { IconButton } from '@/ui/IconButton';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';
import { openReader } from '../navigation';
import { PlaybackCaption } from './PlaybackCaption';
import { PlayPauseButton } from './PlayPauseButton';
import { usePlaybackSummary } from './usePlaybackSummary';

/** Leads back to the recitation from every screen but the Reader of its surah. */
export function NowPlayingBar(): ReactNode {
  const { formatMessage, formatVerseTitle, getSurahName } = useLocale();
  const { resume, stop } = useStores().playback.getState();
  const { status, surah, verse, hasTimings, repeat, errorMessage } = usePlaybackSummary();
  const pathname = usePathname();
  if (status === 'idle' || pathname === `/surah/${surah}`) return null;
  const title = hasTimings ? formatVerseTitle({ surah, verse }) : getSurahName(surah);

  return (
    <View testID="now-playing-bar" className="border-t border-rule bg-tint">
      <View className="w-full max-w-column flex-row items-center self-center pe-2">
        <Touchable
          aria-label={formatMessage('playback.return', { title })}
          onPress={() => openReader({ surah, verse })}
          className="min-h-touch flex-1 justify-center py-1.5 ps-gutter"
        >
          <Text variant="label">{title}</Text>
          {status === 'error' ? (
            <Text aria-live="polite" variant="caption" color="error">
              {errorMessage}
            </Text>
          ) : (
            <PlaybackCaption status={status} repeat={repeat} />
          )}
        </Touchable>
        <PlayPauseButton status={status} tone="tinted" onPlay={resume} />
        <IconButton
          icon={X}
          color="secondary"
          label={formatMessage('playback.stop')}
          onPress={stop}
        />
      </View>
    </View>
  );
}
