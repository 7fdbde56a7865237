import type { ViewStyle } from 'react-native';
import { useAnimatedStyle, withTiming, type AnimatedStyle } from 'react-native-reanimated';
import { FADE_TIMING } from './timing';

/** An opacity style that animates when `isVisible` changes, and not on mount. */
export function useFadeStyle(isVisible: boolean): AnimatedStyle<ViewStyle> {
  return useAnimatedStyle(() => ({ opacity: withTiming(isVisible ? 1 : 0, FADE_TIMING) }));
}
