import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

/** In the browser, the navigator only covers an inactive tab, which leaves its controls focusable. */
export function TabScene({ children }: { children: ReactNode }): ReactNode {
  return <View className={useIsFocused() ? 'flex-1' : 'web:invisible flex-1'}>{children}</View>;
}
