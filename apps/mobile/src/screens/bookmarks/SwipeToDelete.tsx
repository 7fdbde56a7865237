import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useRef, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useLocale } from '@/i18n/useLocale';
import { MOVE_TIMING } from '@/motion/timing';
import { Icon } from '@/ui/Icon';

interface SwipeToDeleteProps {
  /** Called on release. The row then slides back, since deletion still needs a confirmation. */
  onSwipe: () => void;
  children: ReactNode;
}

const ACTIVATION_PX = 16;
const VERTICAL_SLOP_PX = 12;
const COMMIT_DISTANCE_PX = 80;

/** Handles a swipe towards the start of the row. The other direction is the system's Back. */
export function SwipeToDelete({ onSwipe, children }: SwipeToDeleteProps): ReactNode {
  const directionSign = useLocale().isRtl ? 1 : -1;
  const containerRef = useRef<View & HTMLElement>(null);
  const hasDragged = useSharedValue(false);
  const distance = useSharedValue(0);
  const rowStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: distance.get() * directionSign }],
  }));
  const backgroundStyle = useAnimatedStyle(() => ({
    opacity: Math.min(1, distance.get() / COMMIT_DISTANCE_PX),
  }));

  const swipeGesture = Gesture.Pan()
    .withTestId('bookmark-swipe')
    .activeOffsetX(ACTIVATION_PX * directionSign)
    .failOffsetY([-VERTICAL_SLOP_PX, VERTICAL_SLOP_PX])
    .onBegin(() => hasDragged.set(false))
    .onStart(() => hasDragged.set(true))
    .onUpdate(({ translationX }) => distance.set(Math.max(0, translationX * directionSign)))
    .onEnd(({ translationX }, isSuccessful) => {
      distance.set(withTiming(0, MOVE_TIMING));
      if (isSuccessful && translationX * directionSign >= COMMIT_DISTANCE_PX) scheduleOnRN(onSwipe);
    });

  // A browser fires a click at the end of a mouse drag, which would also press the row.
  useEffect(() => {
    if (Platform.OS !== 'web') return undefined;
    const container = containerRef.current;
    const stopDragClick = (event: MouseEvent): void => {
      const isPointerClick = event.detail > 0;
      if (isPointerClick && hasDragged.get()) event.stopPropagation();
    };
    container?.addEventListener('click', stopDragClick, { capture: true });
    return () => container?.removeEventListener('click', stopDragClick, { capture: true });
  }, [hasDragged]);

  return (
    <View ref={containerRef}>
      <Animated.View style={[StyleSheet.absoluteFill, backgroundStyle]}>
        <View className="flex-1 items-end justify-center rounded-card bg-error px-7">
          <Icon icon={Trash} color="inverse" />
        </View>
      </Animated.View>
      <GestureDetector gesture={swipeGesture} touchAction="pan-y">
        <Animated.View style={rowStyle}>
          {/* An opaque backing, since a pressed row is translucent. */}
          <View className="rounded-card bg-page">{children}</View>
        </Animated.View>
      </GestureDetector>
    </View>
  );
}
