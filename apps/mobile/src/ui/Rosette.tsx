import { clampNumber } from '@mathani/quran';
import { memo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useLocale } from '@/i18n/useLocale';
import { usePalette } from '@/theme/palette';
import { Text } from './Text';

const POINT_COUNT = 8;
const TIP_RADIUS = 19;
const CONTROL_RADIUS = 13.2;
const BASE_SIZE = 40;
const MAX_FONT_SCALE = 1.5;

function formatPoint(pointIndex: number, radius: number): string {
  const angle = (2 * Math.PI * pointIndex) / POINT_COUNT;
  return `${(radius * Math.cos(angle)).toFixed(2)} ${(radius * Math.sin(angle)).toFixed(2)}`;
}

const CURVES = Array.from(
  { length: POINT_COUNT },
  (_, index) =>
    `Q${formatPoint(index + 0.5, CONTROL_RADIUS)} ${formatPoint(index + 1, TIP_RADIUS)}`,
);
const ROSETTE_PATH = `M${formatPoint(0, TIP_RADIUS)}${CURVES.join('')}Z`;

export function RosetteFrame({ size, children }: { size: number; children: ReactNode }): ReactNode {
  const { ornament } = usePalette();
  return (
    <View className="items-center justify-center" style={{ width: size, height: size }}>
      <Svg
        aria-hidden
        width={size}
        height={size}
        viewBox="-20 -20 40 40"
        style={StyleSheet.absoluteFill}
      >
        <Path
          d={ROSETTE_PATH}
          fill="none"
          stroke={ornament}
          strokeWidth={(1.2 * BASE_SIZE) / size}
          strokeLinejoin="round"
        />
      </Svg>
      {children}
    </View>
  );
}

/** A number in the eight-point ornament, which grows with the system font size. */
export const Rosette = memo(function Rosette({ number }: { number: number }): ReactNode {
  const { formatNumber } = useLocale();
  const fontScale = clampNumber(useWindowDimensions().fontScale, 1, MAX_FONT_SCALE);
  return (
    <RosetteFrame size={BASE_SIZE * fontScale}>
      <Text variant="small" weight="semibold" align="center" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {formatNumber(number)}
      </Text>
    </RosetteFrame>
  );
});
