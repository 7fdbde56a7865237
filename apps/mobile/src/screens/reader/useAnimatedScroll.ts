import { useMemo } from 'react';
import { Platform, type ScrollView } from 'react-native';
import {
  cancelAnimation,
  scrollTo,
  useAnimatedReaction,
  useAnimatedRef,
  useSharedValue,
  withTiming,
  type AnimatedRef,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { MOVE_TIMING } from '@/motion/timing';

export interface AnimatedScroll {
  scrollViewRef: AnimatedRef<ScrollView>;
  /** Resolves when the animation ends or is cancelled. */
  animateScroll: (fromOffset: number, toOffset: number) => Promise<void>;
  cancelScroll: () => void;
}

const IS_WEB = Platform.OS === 'web';

/** Animates a scroll view's offset on the UI thread. */
export function useAnimatedScroll(): AnimatedScroll {
  const scrollViewRef = useAnimatedRef<ScrollView>();
  const offset = useSharedValue<number | null>(null);

  useAnimatedReaction(
    () => offset.get(),
    (y) => {
      if (y === null) return;
      // In the browser the list is a plain DOM element, which reanimated's scrollTo cannot move.
      if (IS_WEB) scrollViewRef.current?.scrollTo({ y, animated: false });
      else scrollTo(scrollViewRef, 0, y, false);
    },
  );

  return useMemo(
    () => ({
      scrollViewRef,
      animateScroll: (fromOffset, toOffset) =>
        new Promise((resolve) => {
          const finishScroll = (): void => resolve();
          offset.set(fromOffset);
          offset.set(withTiming(toOffset, MOVE_TIMING, () => scheduleOnRN(finishScroll)));
        }),
      cancelScroll: () => cancelAnimation(offset),
    }),
    [offset, scrollViewRef],
  );
}
