import { getElement } from '@mathani/quran';
import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useLocale } from '@/i18n/useLocale';
import { Chip } from '../Chip';
import { ChartFrame } from './ChartFrame';
import { ChartLabel } from './ChartLabel';
import { ChartSlider } from './ChartSlider';
import { ChartStepper } from './ChartStepper';
import { clampNumber, VALUE_AXIS_WIDTH } from './geometry';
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
  const selectionText = [
    formatMessage('verse.number', { verse: selectedVerse }),
    formatValue(getElement(values, selectedVerse - 1)),
  ].join(formatMessage('common.separator'));

  const moveSelection = (stepCount: number): void =>
    onSelectVerse(clampNumber(selectedVerse + stepCount, 1, verseCount));

  return (
    <View testID="verse-line-chart">
      <ChartFrame axis={axis} plotWidth={plotWidth}>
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
          <View aria-hidden testID="verse-axis" className="min-h-5">
            {listVerseTicks(verseCount, plotWidth / TICK_BOX_WIDTH).map((verse) => (
              <View
                key={verse}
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
        <Chip
          label={selectionText}
          aria-label={formatMessage('chart.openVerse', { selectionText })}
          trailingIcon={BookOpen}
          onPress={onOpenSelectedVerse}
        />
      </ChartStepper>
    </View>
  );
}
