import { clampNumber } from '@mathani/quran';
import { getValueY, PLOT_BOTTOM, type Point } from './geometry';

/** Keeps the marker of the first and last verse inside the canvas. */
const LINE_INSET = 8;

/** The distance between adjacent verses. Every surah has at least three. */
export function getVerseSpacing(verseCount: number, plotWidth: number): number {
  return (plotWidth - 2 * LINE_INSET) / (verseCount - 1);
}

export function getVerseX(verse: number, spacing: number): number {
  return LINE_INSET + (verse - 1) * spacing;
}

export function findNearestVerse(x: number, spacing: number, verseCount: number): number {
  return clampNumber(Math.round((x - LINE_INSET) / spacing) + 1, 1, verseCount);
}

/** `values[0]` belongs to verse 1. */
export function listLinePoints(
  values: readonly number[],
  spacing: number,
  axisMaximum: number,
): Point[] {
  return values.map((value, index) => ({
    x: getVerseX(index + 1, spacing),
    y: getValueY(value, axisMaximum),
  }));
}

/** SVG path data for the line through `points`, and for the area between it and value 0. */
export function buildLinePaths(points: readonly Point[]): { line: string; area: string } {
  const line = `M${points.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`;
  return { line, area: `${line}V${PLOT_BOTTOM}H${LINE_INSET}Z` };
}
