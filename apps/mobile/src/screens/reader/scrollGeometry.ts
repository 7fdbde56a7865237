import { clampNumber } from '@mathani/quran';

/** A vertical extent, in pixels. */
export interface Extent {
  top: number;
  height: number;
}

/**
 * The scroll offset that centres `row`. A row taller than the viewport fills it instead, and
 * `focusOffset`, measured from the row's top, is brought as near to the centre as that allows.
 */
export function getCenteringOffset(row: Extent, viewportHeight: number, focusOffset = 0): number {
  const overflow = row.height - viewportHeight;
  if (overflow <= 0) return row.top + overflow / 2;
  return row.top + clampNumber(focusOffset - viewportHeight / 2, 0, overflow);
}

/** The index of the last row that starts at or before `offset`, or 0 when there is none. */
export function findRowAtOffset(
  offset: number,
  rowCount: number,
  getRowTop: (index: number) => number,
): number {
  let index = 0;
  while (index + 1 < rowCount && getRowTop(index + 1) <= offset) index += 1;
  return index;
}
