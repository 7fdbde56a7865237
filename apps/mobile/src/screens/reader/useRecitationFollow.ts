import type { VerseLocation } from '@mathani/quran';
import { useNavigation } from 'expo-router';
import { useEffect, useState } from 'react';
import { useAppStore, useStores } from '@/stores/useAppStore';
import {
  createFollowController,
  getPlaybackVerse,
  getRecitedVerse,
  type FollowController,
} from './followController';
import type { VerseScroller } from './verseScroller';

interface RecitationFollow {
  recitedVerse: number | null;
  /** True while this surah plays without timings, when any highlight would look like a guess. */
  isVerseUnknown: boolean;
  isSuspended: boolean;
  controller: FollowController;
}

/** Connects a follow controller to the playback store. `initialLocation` is read on mount. */
export function useRecitationFollow(
  initialLocation: VerseLocation,
  scroller: VerseScroller,
): RecitationFollow {
  const { surah, verse } = initialLocation;
  const { playback } = useStores();
  const navigation = useNavigation();
  const recitedVerse = useAppStore('playback', (state) => getRecitedVerse(state, surah));
  const isVerseUnknown = useAppStore(
    'playback',
    (state) => state.status === 'playing' && state.surah === surah && !state.hasTimings,
  );
  // A list that opens at another verse stays there until the user scrolls or asks to follow.
  const [isSuspended, setIsSuspended] = useState(
    getPlaybackVerse(playback.getState(), surah) !== verse,
  );
  const [controller] = useState(() =>
    createFollowController({
      surah,
      isInitiallySuspended: isSuspended,
      getPlaybackState: playback.getState,
      animateToVerse: scroller.animateToVerse,
      onSuspensionChange: setIsSuspended,
    }),
  );

  useEffect(() => playback.subscribe(controller.handlePlaybackChange), [playback, controller]);
  useEffect(() => controller.dispose, [controller]);
  useEffect(() => {
    controller.syncList();
    return navigation.addListener('focus', controller.syncList);
  }, [controller, navigation]);

  return { recitedVerse, isVerseUnknown, isSuspended, controller };
}
