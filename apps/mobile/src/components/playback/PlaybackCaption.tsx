import type { ReactNode } from 'react';
import type { PlaybackStatus, Repeat } from '@/audio/playbackState';
import { useLocale } from '@/i18n/useLocale';
import { useAppStore } from '@/stores/useAppStore';
import { Text } from '@/ui/Text';

interface PlaybackCaptionProps {
  status: PlaybackStatus;
  repeat: Repeat | null;
}

/** One line, so that a change of status does not change the height of the bar. */
export function PlaybackCaption({ status, repeat }: PlaybackCaptionProps): ReactNode {
  const { formatMessage, language } = useLocale();
  const reciterName = useAppStore('playback', (state) => state.reciterName[language]);

  function getCaption(): string {
    if (status === 'loading') return formatMessage('playback.loading');
    return repeat ? formatMessage('repeat.progress', { ...repeat }) : reciterName;
  }

  return (
    <Text variant="caption" color="secondary" numberOfLines={1}>
      {getCaption()}
    </Text>
  );
}
