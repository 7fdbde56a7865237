import { getSurah } from '@mathani/content';
import type { VerseLocation } from '@mathani/quran';
import SkipBack from 'lucide-react-native/icons/skip-back';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useLocale } from '@/i18n/useLocale';
import { useStores } from '@/stores/useAppStore';
import { IconButton } from '@/ui/IconButton';
import { Text } from '@/ui/Text';
import { PlaybackCaption } from './PlaybackCaption';
import { PlaybackNotice } from './PlaybackNotice';
import { PlayBarOptions } from './PlayBarOptions';
import { PlayPauseButton } from './PlayPauseButton';
import { usePlaybackSummary } from './usePlaybackSummary';

interface PlayBarProps {
  /** The Reader's current verse. */
  location: VerseLocation;
  /** Called by the previous and next buttons when there is no recitation for the Reader to follow. */
  onSelectVerse: (verse: number) => void;
}

/** In a lower window, as on a phone in landscape, the options sit beside the controls. */
const TWO_ROW_MIN_HEIGHT = 500;

export function PlayBar({ location, onSelectVerse }: PlayBarProps): ReactNode {
  const { surah } = location;
  const { verseCount } = getSurah(surah);
  const { formatMessage, getSurahName, isRtl } = useLocale();
  const { playFrom, resume, seekToVerse } = useStores().playback.getState();
  const playback = usePlaybackSummary();
  const { width, height } = useWindowDimensions();
  const isSingleRow = height < TWO_ROW_MIN_HEIGHT && width > height;

  const status = playback.surah === surah ? playback.status : 'idle';
  const isActive = status !== 'idle' && status !== 'error';
  const verse =
    isActive || (status === 'error' && playback.isInterrupted) ? playback.verse : location.verse;
  const isVerseKnown = !isActive || playback.hasTimings;
  const repeat = status === 'idle' ? null : playback.repeat;

  const startPlayback = (): void => {
    if (status !== 'idle' && verse === playback.verse) resume();
    else playFrom({ surah, verse });
  };

  const selectVerse = (targetVerse: number): void => {
    if (status !== 'idle') seekToVerse(targetVerse);
    if (!isActive) onSelectVerse(targetVerse);
  };

  return (
    <View testID="play-bar" className="border-t border-rule bg-card">
      <View className="w-full max-w-column self-center">
        {status !== 'idle' && <PlaybackNotice />}
        <View className={isSingleRow ? 'flex-row py-1' : 'pt-2'}>
          <View className="grow flex-row items-center pe-2 ps-gutter">
            <View className="flex-1">
              <Text variant="label">
                {isVerseKnown
                  ? formatMessage('verse.position', { verse, verseCount })
                  : getSurahName(surah)}
              </Text>
              <PlaybackCaption status={status} repeat={repeat} />
            </View>
            {/* Media controls keep their left-to-right order in an RTL layout. */}
            <View className={isRtl ? 'flex-row-reverse' : 'flex-row'}>
              <IconButton
                icon={SkipBack}
                label={formatMessage('playback.previous')}
                disabled={!isVerseKnown || verse === 1}
                onPress={() => selectVerse(verse - 1)}
              />
              <PlayPauseButton status={status} tone="solid" onPlay={startPlayback} />
              <IconButton
                icon={SkipForward}
                label={formatMessage('playback.next')}
                disabled={!isVerseKnown || verse === verseCount}
                onPress={() => selectVerse(verse + 1)}
              />
            </View>
          </View>
          <PlayBarOptions location={{ surah, verse }} repeat={repeat} />
        </View>
      </View>
    </View>
  );
}
