import { getSurah } from '@mathani/content';
import { useEffect, useEffectEvent } from 'react';
import { useStores } from '@/stores/useAppStore';

/** Calls `onContinue` when the recitation goes on from the end of `surah` into the next one. */
export function useSurahContinuation(surah: number, onContinue: (nextSurah: number) => void): void {
  const { playback } = useStores();
  const notifyContinue = useEffectEvent(onContinue);

  useEffect(
    () =>
      playback.subscribe((state, previous) => {
        if (previous.surah !== surah || state.surah !== surah + 1 || state.verse !== 1) return;
        const wasAtEnd = !previous.hasTimings || previous.verse === getSurah(surah).verseCount;
        if (wasAtEnd && previous.status !== 'idle') notifyContinue(state.surah);
      }),
    [playback, surah],
  );
}
