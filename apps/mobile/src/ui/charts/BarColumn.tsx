import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Rect } from 'react-native-svg';
import { useLocale } from '@/i18n/useLocale';
import { usePalette } from '@/theme/palette';
import { Touchable } from '../Touchable';
import { getBarHeight, type Bar } from './barGeometry';
import { ChartCanvas } from './ChartCanvas';
import { ChartLabel } from './ChartLabel';
import { CATEGORY_GAP, PLOT_BOTTOM } from './geometry';

interface BarColumnProps extends Bar {
  /** `value` with its unit. */
  valueText: string;
  axisMaximum: number;
  width: number;
  isHighlighted: boolean;
  isVisible: boolean;
  onSelectSurah: (surah: number) => void;
}

const BAR_WIDTH = 30;
const BAR_RADIUS = 4;

/** Each bar has its own Svg: Android draws an Svg into one bitmap, which 114 columns would overflow. */
export const BarColumn = memo(function BarColumn({
  surah,
  value,
  valueText,
  axisMaximum,
  width,
  isHighlighted,
  isVisible,
  onSelectSurah,
}: BarColumnProps): ReactNode {
  const { formatMessage, formatNumber, getSurahName } = useLocale();
  const { accent } = usePalette();
  const barHeight = getBarHeight(value, axisMaximum);

  return (
    <Touchable
      aria-label={formatMessage('chart.bar', { surah, name: getSurahName(surah), valueText })}
      tabIndex={isVisible ? 0 : -1}
      onPress={() => onSelectSurah(surah)}
      className="web:-outline-offset-2 items-center rounded-lg"
      style={{ width }}
    >
      <View className="items-center justify-end" style={{ minHeight: PLOT_BOTTOM }}>
        <ChartLabel color="primary" className="bg-card">
          {formatNumber(value)}
        </ChartLabel>
        <ChartCanvas width={BAR_WIDTH} height={barHeight}>
          {/* The canvas clips the lower corners, so only the top is rounded. */}
          <Rect width={BAR_WIDTH} height={barHeight + BAR_RADIUS} rx={BAR_RADIUS} fill={accent} />
        </ChartCanvas>
      </View>
      <View
        className={`rounded-full ${isHighlighted ? 'bg-accent' : 'bg-card'}`}
        style={{ minWidth: BAR_WIDTH, marginTop: CATEGORY_GAP }}
      >
        <ChartLabel color={isHighlighted ? 'inverse' : 'secondary'}>
          {formatNumber(surah)}
        </ChartLabel>
      </View>
    </Touchable>
  );
});
