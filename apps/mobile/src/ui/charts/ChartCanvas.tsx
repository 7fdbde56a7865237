import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';
import { useLocale } from '@/i18n/useLocale';

interface ChartCanvasProps {
  width: number;
  height: number;
  children: ReactNode;
}

/** A decorative Svg whose x runs from the start edge. It is mirrored in RTL, so it holds no text. */
export function ChartCanvas({ width, height, children }: ChartCanvasProps): ReactNode {
  const { isRtl } = useLocale();
  return (
    <View
      aria-hidden
      style={{ width, height, pointerEvents: 'none', transform: [{ scaleX: isRtl ? -1 : 1 }] }}
    >
      <Svg width={width} height={height}>
        {children}
      </Svg>
    </View>
  );
}
