import { clampNumber, getElement } from '@mathani/quran';
import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useLocale } from '@/i18n/useLocale';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { ChartFrame } from './ChartFrame';
import { ChartLabel } from './ChartLabel';
import { ChartSlider } from './ChartSlider';
import { ChartStepper } from './ChartStepper';
import { VALUE_AXIS_WIDTH } from './geometry';
import { findNearestVerse, getVerseSpacing, getVerseX, listLinePoints } from './lineGeometry';
import { LinePlot } from './LinePlot';
import { createValueAxis, listVerseTicks } from './ticks';

interface VerseLineChartProps {
  /** A value for each verse of one surah, starting with verse 1. */
  values: readonly number[];
  /** From `MeasuredView`. */
  width: number;
  /** Adds the unit to a value, as in `50 words`. */
  formatValue: (value: number) => string;
  selectedVerse: number;
  onSelectVerse: (verse: number) => void;
  onOpenSelectedVerse: () => void;
}

const TICK_BOX_WIDTH = 36;

export function VerseLineChart({
  values,
  width,
  formatValue,
  selectedVerse,
  onSelectVerse,
  onOpenSelectedVerse,
}: VerseLineChartProps): ReactNode {
  const { formatMessage, formatNumber } = useLocale();
  const verseCount = values.length;
  const plotWidth = width - VALUE_AXIS_WIDTH;
  const spacing = getVerseSpacing(verseCount, plotWidth);
  const axis = createValueAxis(values);
  const points = listLinePoints(values, spacing, axis.maximum);
  const verseText = formatMessage('verse.number', { verse: selectedVerse });
  const valueText = formatValue(getElement(values, selectedVerse - 1));
  const selectionText = verseText + formatMessage('common.separator') + valueText;

  const moveSelection = (stepCount: number): void =>
    onSelectVerse(clampNumber(selectedVerse + stepCount, 1, verseCount));

  return (
    <View testID="verse-line-chart" className="pb-2">
      <ChartFrame
        axis={axis}
        categoryLabel={formatMessage('chart.verseAxis')}
        plotWidth={plotWidth}
      >
        <ChartSlider
          label={formatMessage('chart.selectedVerse')}
          value={selectedVerse}
          maximum={verseCount}
          valueText={selectionText}
          width={plotWidth}
          onTouch={(x) => onSelectVerse(findNearestVerse(x, spacing, verseCount))}
          onStep={moveSelection}
        >
          <LinePlot
            points={points}
            selectedPoint={getElement(points, selectedVerse - 1)}
            width={plotWidth}
          />
          <View aria-hidden className="min-h-7">
            {listVerseTicks(verseCount, plotWidth / TICK_BOX_WIDTH).map((verse) => (
              <View
                key={verse}
                testID="verse-tick"
                className="absolute"
                style={{
                  width: TICK_BOX_WIDTH,
                  insetInlineStart: getVerseX(verse, spacing) - TICK_BOX_WIDTH / 2,
                }}
              >
                <ChartLabel>{formatNumber(verse)}</ChartLabel>
              </View>
            ))}
          </View>
        </ChartSlider>
      </ChartFrame>
      <ChartStepper
        previousLabel={formatMessage('chart.previousVerse')}
        nextLabel={formatMessage('chart.nextVerse')}
        hasPrevious={selectedVerse > 1}
        hasNext={selectedVerse < verseCount}
        onStep={moveSelection}
      >
        <Touchable
          aria-label={formatMessage('chart.openVerse', { selectionText })}
          onPress={onOpenSelectedVerse}
          className="min-h-touch w-full max-w-48 flex-row items-center gap-2 rounded-card bg-tint px-3"
        >
          <View className="flex-1">
            <Text variant="label" color="accent">
              {verseText}
            </Text>
            <Text variant="caption">{valueText}</Text>
          </View>
          <Icon icon={BookOpen} size={20} color="accent" />
        </Touchable>
      </ChartStepper>
    </View>
  );
}
