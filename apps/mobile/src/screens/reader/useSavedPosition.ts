import type { DisplayMode, VerseLocation } from '@mathani/quran';
import { useNavigation } from 'expo-router';
import { useEffect, useRef } from 'react';
import { AppState } from 'react-native';
import { useStores } from '@/stores/useAppStore';

/**
 * Saves the reading position when the centred verse changes. Mounting saves nothing, so looking up
 * a verse leaves the position alone.
 */
export function useSavedPosition({ surah, verse }: VerseLocation, displayMode: DisplayMode): void {
  const store = useStores().position;
  const navigation = useNavigation();
  const previous = useRef({ surah, verse, displayMode });

  useEffect(() => {
    const { position, savePosition } = store.getState();
    const hasMoved = surah !== previous.current.surah || verse !== previous.current.verse;
    const isAtSavedVerse = surah === position?.surah && verse === position.verse;
    const hasModeChanged = displayMode !== previous.current.displayMode;
    previous.current = { surah, verse, displayMode };
    if (hasMoved || (hasModeChanged && isAtSavedVerse)) savePosition(previous.current);
  }, [store, surah, verse, displayMode]);

  // `useFocusEffect` sets state on mount, which would render the whole Reader a second time.
  useEffect(() => {
    const { flushPosition } = store.getState();
    const appStateSubscription = AppState.addEventListener('change', flushPosition);
    const removeBlurListener = navigation.addListener('blur', flushPosition);
    return () => {
      appStateSubscription.remove();
      removeBlurListener();
      flushPosition();
    };
  }, [store, navigation]);
}
