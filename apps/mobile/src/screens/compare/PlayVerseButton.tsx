import type { VerseLocation } from '@mathani/quran';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { useLocale } from '@/i18n/useLocale';
import { useAppStore, useStores } from '@/stores/useAppStore';
import { IconButton } from '@/ui/IconButton';

export function PlayVerseButton({ location }: { location: VerseLocation }): ReactNode {
  const { formatMessage, formatVerseTitle } = useLocale();
  const { playFrom, pause } = useStores().playback.getState();
  const isActive = useAppStore(
    'playback',
    ({ status, surah, verse }) =>
      (status === 'loading' || status === 'playing') &&
      surah === location.surah &&
      verse === location.verse,
  );
  const canPlay = useAppStore('playback', (state) => state.canPlayFrom(location));
  const title = formatVerseTitle(location);

  return (
    <IconButton
      icon={isActive ? Pause : Play}
      size={20}
      color="accent"
      label={formatMessage(isActive ? 'compare.pause' : 'compare.play', { title })}
      disabled={!canPlay}
      onPress={isActive ? pause : () => playFrom(location)}
    />
  );
}
