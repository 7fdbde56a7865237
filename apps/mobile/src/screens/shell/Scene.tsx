import { useIsFocused } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

/** In the browser, the navigators only cover an inactive screen, which leaves it focusable. */
function Scene({ children }: { children: ReactNode }): ReactNode {
  return <View className={useIsFocused() ? 'flex-1' : 'web:invisible flex-1'}>{children}</View>;
}

/** A navigator's `screenLayout`. */
export function renderScene({ children }: { children: ReactNode }): ReactElement {
  return <Scene>{children}</Scene>;
}
