import { getElement, SURAH_COUNT } from '@mathani/quran';
import { useDeferredValue, useEffectEvent, useLayoutEffect, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useLocale } from '@/i18n/useLocale';
import { Text } from '../Text';
import { BarColumn } from './BarColumn';
import {
  findNearestBarIndex,
  getCenteringStartIndex,
  getColumnLayout,
  listBars,
} from './barGeometry';
import { BarOverview } from './BarOverview';
import { ChartFrame } from './ChartFrame';
import { ChartSlider } from './ChartSlider';
import { ChartStepper } from './ChartStepper';
import { VALUE_AXIS_WIDTH } from './geometry';
import { createValueAxis } from './ticks';
import { useColumnScroll } from './useColumnScroll';

interface SurahBarChartProps {
  /** 114 values, starting with surah 1. A surah whose value is 0 has no column. */
  values: readonly number[];
  /** From `MeasuredView`. */
  width: number;
  /** Adds the unit to a value for screen readers, as in `29 words`. */
  formatValue: (value: number) => string;
  onSelectSurah: (surah: number) => void;
  /** The chart scrolls to this surah on mount, and when it or `highlightedSurah` changes. */
  focusedSurah?: number;
  highlightedSurah?: number | undefined;
}

/** Columns that are mounted beyond each side of the viewport. */
const OVERSCAN_COUNT = 8;

/**
 * Scrolling bars above an overview of all surahs, for a card or a sheet. The value axis fits the
 * bars in view, since the shortest surah is a 600th of the longest.
 */
export function SurahBarChart(props: SurahBarChartProps): ReactNode {
  return props.values.some((value) => value > 0) && <NonEmptyBarChart {...props} />;
}

function NonEmptyBarChart({
  values,
  width,
  formatValue,
  onSelectSurah,
  focusedSurah = 1,
  highlightedSurah,
}: SurahBarChartProps): ReactNode {
  const { language, formatMessage, getSurahName } = useLocale();
  const bars = listBars(values);
  const plotWidth = width - VALUE_AXIS_WIDTH;
  const layout = getColumnLayout(bars.length, plotWidth);
  const { columnWidth, pageSize, maxStartIndex } = layout;

  const getStartIndexAround = (surah: number): number =>
    getCenteringStartIndex(findNearestBarIndex(bars, surah), layout);
  const { startIndex, endIndex, scrollToIndex, scrollViewProps } = useColumnScroll(
    layout,
    getStartIndexAround(focusedSurah),
  );
  const scrollByPages = (pageCount: number): void =>
    scrollToIndex(startIndex + pageCount * pageSize);

  const showFocusedSurah = useEffectEvent(() => scrollToIndex(getStartIndexAround(focusedSurah)));
  useLayoutEffect(() => showFocusedSurah(), [focusedSurah, highlightedSurah]);

  // The first paint of new values needs only the visible columns.
  const overscanCount = useDeferredValue(values, []) === values ? OVERSCAN_COUNT : 0;
  const firstMountedIndex = Math.max(0, startIndex - overscanCount);
  const visibleBars = bars.slice(startIndex, endIndex);
  const axis = createValueAxis(visibleBars.map(({ value }) => value));
  const firstSurah = getElement(visibleBars, 0).surah;
  const lastSurah = getElement(visibleBars, visibleBars.length - 1).surah;
  const rangeText =
    firstSurah === lastSurah
      ? getSurahName(firstSurah)
      : formatMessage('chart.surahRange', {
          first: getSurahName(firstSurah),
          last: getSurahName(lastSurah),
        });

  return (
    <View testID="surah-bar-chart">
      <ChartFrame
        axis={axis}
        categoryLabel={formatMessage('chart.surahAxis')}
        plotWidth={plotWidth}
      >
        {/* A change of direction invalidates the scroll offset, which a remount restores. */}
        <ScrollView
          key={language}
          testID="bar-columns"
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={{ width: bars.length * columnWidth }}
          {...scrollViewProps}
        >
          <View style={{ width: firstMountedIndex * columnWidth }} />
          {bars.slice(firstMountedIndex, endIndex + overscanCount).map((bar) => (
            <BarColumn
              key={bar.surah}
              {...bar}
              valueText={formatValue(bar.value)}
              axisMaximum={axis.maximum}
              width={columnWidth}
              isHighlighted={bar.surah === highlightedSurah}
              isVisible={visibleBars.includes(bar)}
              onSelectSurah={onSelectSurah}
            />
          ))}
        </ScrollView>
        <View className="mt-2">
          <ChartSlider
            label={formatMessage('chart.overview')}
            value={firstSurah}
            maximum={SURAH_COUNT}
            valueText={rangeText}
            width={plotWidth}
            onTouch={(x) => scrollToIndex(getStartIndexAround((x / plotWidth) * SURAH_COUNT + 0.5))}
            onStep={scrollByPages}
          >
            <BarOverview
              bars={bars}
              width={plotWidth}
              firstVisibleSurah={firstSurah}
              lastVisibleSurah={lastSurah}
            />
          </ChartSlider>
        </View>
      </ChartFrame>
      <ChartStepper
        previousLabel={formatMessage('chart.previousSurahs')}
        nextLabel={formatMessage('chart.nextSurahs')}
        hasPrevious={startIndex > 0}
        hasNext={startIndex < maxStartIndex}
        onStep={scrollByPages}
      >
        <Text variant="caption" color="secondary" align="center">
          {rangeText}
        </Text>
      </ChartStepper>
    </View>
  );
}
