/** Returns `items[index]`, for callers to which a missing element is a programming error. */
export function getElement<Item>(items: ArrayLike<Item>, index: number): Item {
  const item = items[index];
  if (item === undefined) {
    throw new RangeError(`index ${index} is out of range for length ${items.length}`);
  }
  return item;
}

/** `[1, 2, …, count]`. */
export function listNumbersUpTo(count: number): number[] {
  return Array.from({ length: count }, (_, index) => index + 1);
}
