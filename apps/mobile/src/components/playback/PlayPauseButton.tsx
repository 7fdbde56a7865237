import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import type { PlaybackStatus } from '@/audio/playbackState';
import { useLocale } from '@/i18n/useLocale';
import { useAppStore } from '@/stores/useAppStore';
import { usePalette } from '@/theme/palette';
import { Icon } from '@/ui/Icon';
import { TONES } from '@/ui/tones';
import { Touchable } from '@/ui/Touchable';

interface PlayPauseButtonProps {
  status: PlaybackStatus;
  tone: 'solid' | 'tinted';
  onPlay: () => void;
}

/** Shows a spinner while loading, during which a press pauses. */
export function PlayPauseButton({ status, tone, onPlay }: PlayPauseButtonProps): ReactNode {
  const { formatMessage } = useLocale();
  const palette = usePalette();
  const pause = useAppStore('playback', (state) => state.pause);
  const { background, color } = TONES[tone];
  const isLoading = status === 'loading';
  const canPause = isLoading || status === 'playing';

  return (
    <Touchable
      aria-label={formatMessage(canPause ? 'playback.pause' : 'playback.play')}
      aria-busy={isLoading}
      onPress={canPause ? pause : onPlay}
      className={`h-touch w-touch items-center justify-center rounded-full ${background}`}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden testID="playback-spinner" color={palette[color]} />
      ) : (
        <Icon icon={canPause ? Pause : Play} color={color} />
      )}
    </Touchable>
  );
}
