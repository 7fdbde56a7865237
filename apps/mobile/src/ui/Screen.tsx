import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

interface ScreenProps {
  children: ReactNode;
  /** Rendered under the column, at the full width of the window. */
  footer?: ReactNode;
}

/** The page background, the safe area and the centred column. The tab bar pads the bottom. */
export function Screen({ children, footer }: ScreenProps): ReactNode {
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View
      className="flex-1 bg-page"
      style={{ paddingTop: top, paddingHorizontal: Math.max(left, right) }}
    >
      <View className="w-full max-w-column flex-1 self-center">{children}</View>
      {footer}
    </View>
  );
}
