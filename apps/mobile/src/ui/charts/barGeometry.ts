import { clampNumber } from '@mathani/quran';
import { getValueY, PLOT_BOTTOM } from './geometry';

export interface Bar {
  surah: number;
  value: number;
}

export interface ColumnLayout {
  columnWidth: number;
  /** The number of columns that fill the viewport. */
  pageSize: number;
  /** The index of the first visible column when the chart is scrolled to its end. */
  maxStartIndex: number;
}

/** Column indexes. `endIndex` is exclusive. */
export interface ColumnRange {
  startIndex: number;
  endIndex: number;
}

/** A whole column is the touch target of its bar. */
const MIN_COLUMN_WIDTH = 48;
const MIN_BAR_HEIGHT = 2;
/** The fraction of a column, at either side, that its bar never reaches. */
const COLUMN_MARGIN = 0.15;

/** A bar for each surah whose value is not 0. `values[0]` belongs to surah 1. */
export function listBars(values: readonly number[]): Bar[] {
  return values
    .map((value, index) => ({ surah: index + 1, value }))
    .filter(({ value }) => value > 0);
}

export function findNearestBarIndex(bars: readonly Bar[], surah: number): number {
  const distances = bars.map((bar) => Math.abs(bar.surah - surah));
  return distances.indexOf(Math.min(...distances));
}

export function getBarHeight(value: number, axisMaximum: number): number {
  return Math.max(MIN_BAR_HEIGHT, PLOT_BOTTOM - getValueY(value, axisMaximum));
}

export function getColumnLayout(barCount: number, viewportWidth: number): ColumnLayout {
  const pageSize = clampNumber(Math.floor(viewportWidth / MIN_COLUMN_WIDTH), 1, barCount);
  return { columnWidth: viewportWidth / pageSize, pageSize, maxStartIndex: barCount - pageSize };
}

/** The start index that brings the column at `index` as near to the centre as the ends allow. */
export function getCenteringStartIndex(index: number, layout: ColumnLayout): number {
  return clampNumber(index - Math.floor(layout.pageSize / 2), 0, layout.maxStartIndex);
}

/** The columns whose bars can be in view at `scrollDistance` from the start edge. */
export function getVisibleRange(scrollDistance: number, layout: ColumnLayout): ColumnRange {
  const position = clampNumber(scrollDistance / layout.columnWidth, 0, layout.maxStartIndex);
  return {
    startIndex: Math.floor(position + COLUMN_MARGIN),
    endIndex: Math.ceil(position + layout.pageSize - COLUMN_MARGIN),
  };
}

/** SVG path data with a vertical line for each bar, at the centre of its surah's slot. */
export function buildOverviewPath(bars: readonly Bar[], slotWidth: number, height: number): string {
  const largestValue = Math.max(...bars.map(({ value }) => value));
  return bars
    .map(({ surah, value }) => {
      const barHeight = Math.max(MIN_BAR_HEIGHT, (value / largestValue) * height);
      return `M${(surah - 0.5) * slotWidth} ${height}v${-barHeight}`;
    })
    .join('');
}
