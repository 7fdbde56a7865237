import type { DisplayMode, VerseLocation } from '@mathani/quran';
import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useRef } from 'react';
import { AppState } from 'react-native';
import { useStores } from '@/stores/useAppStore';

/**
 * Saves the reading position when the centred verse changes. Mounting saves nothing, so looking up
 * a verse leaves the position alone.
 */
export function useSavedPosition({ surah, verse }: VerseLocation, displayMode: DisplayMode): void {
  const store = useStores().position;
  const previous = useRef({ surah, verse, displayMode });

  useEffect(() => {
    const { position, savePosition } = store.getState();
    const hasMoved = surah !== previous.current.surah || verse !== previous.current.verse;
    const isAtSavedVerse = surah === position?.surah && verse === position.verse;
    const hasModeChanged = displayMode !== previous.current.displayMode;
    previous.current = { surah, verse, displayMode };
    if (hasMoved || (hasModeChanged && isAtSavedVerse)) savePosition(previous.current);
  }, [store, surah, verse, displayMode]);

  useFocusEffect(
    useCallback(() => {
      const { flushPosition } = store.getState();
      const subscription = AppState.addEventListener('change', flushPosition);
      return () => {
        subscription.remove();
        flushPosition();
      };
    }, [store]),
  );
}
