import type { ReactNode } from 'react';
import { View } from 'react-native';
import { usePalette, type ColorRole } from '@/theme/palette';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  color?: ColorRole;
}

/** Decorative: the caller shows the same value as text. */
export function ProgressBar({ fraction, color = 'accent' }: ProgressBarProps): ReactNode {
  const backgroundColor = usePalette()[color];
  return (
    <View aria-hidden className="h-1 flex-row overflow-hidden rounded-full">
      <View className="absolute inset-0 opacity-25" style={{ backgroundColor }} />
      <View className="rounded-full" style={{ backgroundColor, width: `${fraction * 100}%` }} />
    </View>
  );
}
