import { useState, type ReactNode } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';

interface MeasuredViewProps {
  className?: string;
  children: (width: number) => ReactNode;
}

/** Renders `children` once its own width is known. */
export function MeasuredView({ className = '', children }: MeasuredViewProps): ReactNode {
  const [width, setWidth] = useState(0);

  // In the browser a covered screen reports a width of 0, which would unmount `children`.
  const handleLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent): void => {
    if (layout.width > 0) setWidth(layout.width);
  };

  return (
    <View className={className} onLayout={handleLayout}>
      {width > 0 && children(width)}
    </View>
  );
}
