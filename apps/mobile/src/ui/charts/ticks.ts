import { listNumbersUpTo } from '@mathani/quran';

const ROUND_MULTIPLIERS = [1, 2, 5];
const MAX_VALUE_INTERVAL_COUNT = 4;

export interface ValueAxis {
  /** Ascending from 0 to `maximum`. */
  ticks: number[];
  maximum: number;
}

/** The smallest of 1, 2, 5, 10, 20, 50, … that covers `span` in `maxIntervalCount` intervals. */
function findRoundStep(span: number, maxIntervalCount: number): number {
  const minimumStep = Math.max(1, span / maxIntervalCount);
  const magnitude = 10 ** Math.floor(Math.log10(minimumStep));
  const multiplier = ROUND_MULTIPLIERS.find((candidate) => candidate * magnitude >= minimumStep);
  return (multiplier ?? 10) * magnitude;
}

/** An axis of round integers that starts at 0 and covers `values`. */
export function createValueAxis(values: readonly number[]): ValueAxis {
  const largestValue = Math.max(1, ...values);
  const step = findRoundStep(largestValue, MAX_VALUE_INTERVAL_COUNT);
  const intervalCount = Math.ceil(largestValue / step);
  return {
    ticks: [0, ...listNumbersUpTo(intervalCount).map((multiple) => multiple * step)],
    maximum: intervalCount * step,
  };
}

/** Verse 1, then round verse numbers up to `verseCount`. */
export function listVerseTicks(verseCount: number, maxIntervalCount: number): number[] {
  const step = findRoundStep(verseCount - 1, maxIntervalCount);
  const multiples = listNumbersUpTo(Math.floor(verseCount / step)).map((count) => count * step);
  // With a step of 2, the label of verse 1 would be only half an interval from the next.
  return step <= 2 ? multiples : [1, ...multiples];
}
