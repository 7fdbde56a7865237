/**
 * A *position* numbers a word: `verseIndex * POSITIONS_PER_VERSE + wordIndex`. A *span* is a run of
 * words in one number, `position * SPAN_RADIX + wordCount`, so spans sort in the Quran's order.
 */
export const POSITIONS_PER_VERSE = 512;
export const SPAN_RADIX = 512;
const LENGTH_MASK = SPAN_RADIX - 1;
export const SPANS_PER_VERSE = POSITIONS_PER_VERSE * SPAN_RADIX;

export function getSpanPosition(span: number): number {
  return (span / SPAN_RADIX) | 0;
}

export function getSpanLength(span: number): number {
  return span & LENGTH_MASK;
}

export function getSpanVerse(span: number): number {
  return (span / SPANS_PER_VERSE) | 0;
}

/** The first index at or after `startIndex` whose value is at least `target`, by galloping search. */
function findLowerBound(values: readonly number[], target: number, startIndex = 0): number {
  let low = startIndex;
  let high = startIndex;
  for (let step = 1; (values[high] ?? Infinity) < target; step *= 2) {
    low = high + 1;
    high += step;
  }
  while (low < high) {
    const middle = (low + high) >> 1;
    if ((values[middle] ?? Infinity) < target) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** The ascending `values` from `start` up to, but not including, `end`. */
export function sliceByValue(values: readonly number[], start: number, end: number): number[] {
  const startIndex = findLowerBound(values, start);
  return values.slice(startIndex, findLowerBound(values, end, startIndex));
}

export function sliceVerseSpans(spans: readonly number[], verseIndex: number): number[] {
  return sliceByValue(spans, verseIndex * SPANS_PER_VERSE, (verseIndex + 1) * SPANS_PER_VERSE);
}

/** Joins each left span to the right span that starts where it ends, and drops the others. */
export function joinAdjacentSpans(
  leftSpans: readonly number[],
  rightSpans: readonly number[],
): number[] {
  const joinedSpans: number[] = [];
  let leftIndex = 0;
  let rightIndex = 0;
  for (let left = leftSpans[0]; left !== undefined; left = leftSpans[leftIndex]) {
    const leftEnd = left + (left & LENGTH_MASK) * (SPAN_RADIX - 1);
    rightIndex = findLowerBound(rightSpans, leftEnd, rightIndex);
    const right = rightSpans[rightIndex];
    if (right === undefined) break;
    const gap = right - leftEnd;
    if (gap < SPAN_RADIX) joinedSpans.push(left + gap);
    leftIndex++;
    if (gap > SPANS_PER_VERSE)
      leftIndex = findLowerBound(leftSpans, right - SPANS_PER_VERSE, leftIndex);
  }
  return joinedSpans;
}
