import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

interface EdgeRowProps {
  className?: string;
  children: ReactNode;
}

/** The least height that the top bar, the play bar and the tab bar take from the window. */
const MIN_BARS_HEIGHT_PX = 160;
const MIN_CARD_HEIGHT_PX = 80;

/** The list's first or last row. It leaves room for the verse beside it to reach the centre. */
export function EdgeRow({ className = '', children }: EdgeRowProps): ReactNode {
  const { height } = useWindowDimensions();
  const minHeight = (height - MIN_BARS_HEIGHT_PX - MIN_CARD_HEIGHT_PX) / 2;
  return (
    <View className={className} style={{ minHeight }}>
      {children}
    </View>
  );
}
