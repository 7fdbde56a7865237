// Every x is a distance from the start edge. `ChartCanvas` mirrors the drawing in an RTL layout.

export interface Point {
  x: number;
  y: number;
}

export const VALUE_AXIS_WIDTH = 36;
/** The y of the highest tick. The space above it holds the label of a full-height bar. */
export const PLOT_TOP = 22;
/** The y of value 0. */
export const PLOT_BOTTOM = 134;
/** The gap between the plot and the surah or verse numbers below it. */
export const CATEGORY_GAP = 8;

/** A `value` above `axisMaximum` is drawn at the top of the plot. */
export function getValueY(value: number, axisMaximum: number): number {
  return PLOT_BOTTOM - Math.min(value / axisMaximum, 1) * (PLOT_BOTTOM - PLOT_TOP);
}
