import type { ViewStyle } from 'react-native';
import type { CSSStyle } from 'react-native-reanimated';

const FADE_DURATION_MS = 180;

/** For a reanimated view, which then fades when `isVisible` changes, also under reduced motion. */
export function getFadeStyle(isVisible: boolean): CSSStyle<ViewStyle> {
  return {
    opacity: isVisible ? 1 : 0,
    transitionProperty: 'opacity',
    transitionDuration: FADE_DURATION_MS,
  };
}
