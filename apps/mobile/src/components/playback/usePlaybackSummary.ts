import { useShallow } from 'zustand/react/shallow';
import type { PlaybackState } from '@/audio/playbackState';
import { useLocale } from '@/i18n/useLocale';
import { useAppStore } from '@/stores/useAppStore';

interface PlaybackSummary extends Omit<PlaybackState, 'verseProgress'> {
  /** True when an error came after the recitation had started, and false when it never did. */
  isInterrupted: boolean;
  /** Applies only while `status` is 'error'. */
  errorMessage: string;
}

/** The playback state without `verseProgress`, which would render the caller on every status. */
export function usePlaybackSummary(): PlaybackSummary {
  const { formatMessage } = useLocale();
  const summary = useAppStore(
    'playback',
    useShallow(({ verseProgress, ...state }: PlaybackState) => ({
      ...state,
      isInterrupted: state.status === 'error' && verseProgress > 0,
    })),
  );
  const errorKey = summary.isLocal ? 'playback.fileFailed' : 'playback.streamFailed';
  return { ...summary, errorMessage: formatMessage(errorKey) };
}
