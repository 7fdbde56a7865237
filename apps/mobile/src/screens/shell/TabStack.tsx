import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { CrashScreen } from './CrashScreen';
import { renderScene } from './Scene';

/** The first screen of each tab's stack, to which Back leads after a deep link. */
export const STACK_ANCHORS = {
  home: { anchor: 'index' },
  search: { anchor: 'search' },
  topics: { anchor: 'topics' },
  stats: { anchor: 'stats' },
  more: { anchor: 'more' },
};

export function TabStack(): ReactNode {
  const isMotionReduced = useReducedMotion();
  return (
    <Stack
      unstable_screenErrorBoundary={CrashScreen}
      screenLayout={renderScene}
      screenOptions={{
        headerShown: false,
        // In the browser, the screen under a `card` gets `display: none`. Its lists then measure
        // every row as 0 px high, and mount rows until React's update depth limit throws.
        presentation: Platform.OS === 'web' ? 'transparentModal' : 'card',
        animation: isMotionReduced ? 'fade' : 'default',
        // iOS 26 goes back on a swipe anywhere, which would take the screens' own swipes.
        fullScreenGestureEnabled: false,
      }}
    />
  );
}
