import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { CrashScreen } from './CrashScreen';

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
      screenOptions={{
        headerShown: false,
        animation: isMotionReduced ? 'fade' : 'default',
        // iOS 26 goes back on a swipe anywhere, which would take the screens' own swipes.
        fullScreenGestureEnabled: false,
      }}
    />
  );
}
