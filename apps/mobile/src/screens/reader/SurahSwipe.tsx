import { SURAH_COUNT } from '@mathani/quran';
import type { ReactNode } from 'react';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useLocale } from '@/i18n/useLocale';
import { MOVE_TIMING } from '@/motion/timing';

interface SurahSwipeProps {
  surah: number;
  onOpenSurah: (surah: number) => void;
  children: ReactNode;
}

// A pan is a swipe only if it travels ACTIVATION_PX sideways before VERTICAL_SLOP_PX up or down.
const ACTIVATION_PX = 24;
const VERTICAL_SLOP_PX = 14;
const COMMIT_DISTANCE_PX = 96;
const FLING_DISTANCE_PX = 48;
const FLING_VELOCITY_PX_PER_S = 800;
const DRAG_RATIO = 0.3;

/** Opens the next or previous surah on a firm horizontal swipe. */
export function SurahSwipe({ surah, onOpenSurah, children }: SurahSwipeProps): ReactNode {
  const { isRtl } = useLocale();
  const dragRatio = useReducedMotion() ? 0 : DRAG_RATIO;
  const dragOffset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({
    flex: 1,
    transform: [{ translateX: dragOffset.get() }],
  }));

  const swipeGesture = Gesture.Pan()
    .withTestId('surah-swipe')
    .activeOffsetX([-ACTIVATION_PX, ACTIVATION_PX])
    .failOffsetY([-VERTICAL_SLOP_PX, VERTICAL_SLOP_PX])
    .onUpdate(({ translationX }) => dragOffset.set(translationX * dragRatio))
    .onEnd(({ translationX, velocityX }, isSuccessful) => {
      dragOffset.set(withTiming(0, MOVE_TIMING));
      const isFling = velocityX * Math.sign(translationX) >= FLING_VELOCITY_PX_PER_S;
      const isFirm = Math.abs(translationX) >= (isFling ? FLING_DISTANCE_PX : COMMIT_DISTANCE_PX);
      const isForward = isRtl ? translationX > 0 : translationX < 0;
      const targetSurah = isForward ? surah + 1 : surah - 1;
      if (isSuccessful && isFirm && targetSurah >= 1 && targetSurah <= SURAH_COUNT) {
        scheduleOnRN(onOpenSurah, targetSurah);
      }
    });

  return (
    <GestureDetector gesture={swipeGesture} touchAction="pan-y">
      <Animated.View style={dragStyle}>{children}</Animated.View>
    </GestureDetector>
  );
}
