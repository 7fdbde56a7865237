export interface Extreme {
  /** The index of the first element with the extreme value. */
  index: number;
  /** How many other elements have the same value. */
  tieCount: number;
}

export function findExtremes(values: readonly number[]): Record<'maximum' | 'minimum', Extreme> {
  const locateValue = (extremeValue: number): Extreme => ({
    index: values.indexOf(extremeValue),
    tieCount: values.filter((value) => value === extremeValue).length - 1,
  });
  return { maximum: locateValue(Math.max(...values)), minimum: locateValue(Math.min(...values)) };
}
