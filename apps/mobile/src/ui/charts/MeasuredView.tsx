import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

interface MeasuredViewProps {
  className?: string;
  children: (width: number) => ReactNode;
}

/** Renders `children` once its own width is known. */
export function MeasuredView({ className = '', children }: MeasuredViewProps): ReactNode {
  const [width, setWidth] = useState(0);

  return (
    <View className={className} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      {width > 0 && children(width)}
    </View>
  );
}
