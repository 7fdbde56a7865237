import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Path } from 'react-native-svg';
import { useLocale } from '@/i18n/useLocale';
import { usePalette } from '@/theme/palette';
import { ChartCanvas } from './ChartCanvas';
import { ChartLabel } from './ChartLabel';
import { CATEGORY_GAP, getValueY, PLOT_BOTTOM, VALUE_AXIS_WIDTH } from './geometry';
import type { ValueAxis } from './ticks';

interface ChartFrameProps {
  axis: ValueAxis;
  /** Names the numbers along the horizontal axis. */
  categoryLabel: string;
  plotWidth: number;
  children: ReactNode;
}

const TICK_BOX_HEIGHT = 28;

/** The value axis, and its grid lines behind `children`. */
export function ChartFrame({
  axis,
  categoryLabel,
  plotWidth,
  children,
}: ChartFrameProps): ReactNode {
  const { language, formatNumber } = useLocale();
  const { rule } = usePalette();
  const gridPath = axis.ticks.map((tick) => `M0 ${getValueY(tick, axis.maximum)}h${plotWidth}`);

  // Arabic has no one-letter abbreviation for a thousand, and its zeros are narrow.
  const formatTick = (value: number): string =>
    value < 1000 || language === 'ar' ? formatNumber(value) : `${formatNumber(value / 1000)}k`;

  return (
    <View className="flex-row">
      <View aria-hidden style={{ width: VALUE_AXIS_WIDTH }}>
        {axis.ticks.map((tick) => (
          <View
            key={tick}
            testID="value-tick"
            className="absolute -start-3 end-1.5 justify-center"
            style={{
              top: getValueY(tick, axis.maximum) - TICK_BOX_HEIGHT / 2,
              minHeight: TICK_BOX_HEIGHT,
            }}
          >
            <ChartLabel align="end">{formatTick(tick)}</ChartLabel>
          </View>
        ))}
        <View className="absolute -start-3 end-1.5" style={{ top: PLOT_BOTTOM + CATEGORY_GAP }}>
          <ChartLabel align="end">{categoryLabel}</ChartLabel>
        </View>
      </View>
      <View style={{ width: plotWidth }}>
        <View className="absolute">
          <ChartCanvas width={plotWidth} height={PLOT_BOTTOM + 1}>
            <Path d={gridPath.join('')} stroke={rule} />
          </ChartCanvas>
        </View>
        {children}
      </View>
    </View>
  );
}
