import { Easing, ReduceMotion, type WithTimingConfig } from 'react-native-reanimated';

export const SHEET_ENTER_MS = 220;
export const SHEET_EXIT_MS = 180;

/** For movement, which completes at once when the system asks for reduced motion. */
export const MOVE_TIMING: WithTimingConfig = {
  duration: 320,
  easing: Easing.out(Easing.cubic),
  reduceMotion: ReduceMotion.System,
};
